import Move from 'lucide-react-native/icons/move';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { getTypeLabel } from '../../domain/board/describeItem';
import { getToolItem, type Tool } from '../../domain/boardInput/tools';
import type { SurfaceKind } from '../../domain/surfaces/geometry';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles, fonts, radii, spacing } from '../../theme';
import { BoardItemIcon } from '../Board/BoardItemIcon';
import { Icon, Text, Touchable } from '../ui';

const TILE_SIZE = 46;
const TOOL_WIDTH = 52;
/** From this window height, three columns show every tool without scrolling. */
const MIN_WIDE_RAIL_WINDOW_HEIGHT = 600;
const ICON_LABELS: Partial<Record<Tool, string>> = {
  playerA: 'A',
  playerB: 'B',
  goalkeeper: 'GK',
  neutral: 'N',
};

interface ToolButtonProps {
  kind: SurfaceKind;
  tool: Tool;
  isSelected: boolean;
  onSelect: (tool: Tool) => void;
}

const ToolButton = memo(function ToolButton({
  kind,
  tool,
  isSelected,
  onSelect,
}: ToolButtonProps) {
  const styles = useStyles();
  const item = tool === 'move' ? undefined : getToolItem(tool);
  const label = item ? getTypeLabel(kind, item) : 'Move';
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(tool)}
      style={styles.tool}
    >
      <View style={[styles.tile, isSelected && styles.selectedTile]}>
        {item ? (
          <BoardItemIcon kind={kind} {...item} label={ICON_LABELS[tool]} />
        ) : (
          <Icon icon={Move} size={22} />
        )}
      </View>
      <Text
        color={isSelected ? 'accent' : 'onNavySecondary'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

interface ToolbarProps extends Pick<ToolButtonProps, 'kind' | 'onSelect'> {
  tools: readonly Tool[];
  selectedTool: Tool;
  /** `row` scrolls sideways, `wrapped` shows every tool, and `rail` is in columns beside the board. */
  layout: 'row' | 'wrapped' | 'rail';
}

export function Toolbar({
  kind,
  tools,
  selectedTool,
  layout,
  onSelect,
}: ToolbarProps) {
  const styles = useStyles();
  const { height } = useWindowLayout();
  const railColumnCount = height < MIN_WIDE_RAIL_WINDOW_HEIGHT ? 2 : 3;
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Tools"
      horizontal={layout === 'row'}
      showsHorizontalScrollIndicator={false}
      style={[
        styles.scrollView,
        layout === 'rail' && {
          width: railColumnCount * (TOOL_WIDTH + spacing.md),
        },
      ]}
      contentContainerStyle={[styles.content, styles[layout]]}
    >
      {tools.map(tool => (
        <ToolButton
          key={tool}
          kind={kind}
          tool={tool}
          isSelected={tool === selectedTool}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  row: {},
  wrapped: { flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
  rail: {
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: spacing.sm,
  },
  tool: { minWidth: TOOL_WIDTH, alignItems: 'center', gap: 3 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.navyRaised,
    backgroundColor: colors.navyRaised,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.raised },
  label: {
    fontFamily: fonts.body,
    fontSize: 11,
    lineHeight: 14,
    paddingHorizontal: 2,
  },
}));
