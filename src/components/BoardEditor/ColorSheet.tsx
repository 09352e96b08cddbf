import { View } from 'react-native';
import type { BoardItem, ItemColor } from '../../domain/documents/types';
import type { SurfaceKind } from '../../domain/surfaces/geometry';
import { createThemedStyles, radii, spacing } from '../../theme';
import { BoardItemIcon } from '../Board/BoardItemIcon';
import { Sheet, Text, Touchable } from '../ui';
import { useSheetExit } from './useSheetExit';

const OPTIONS: readonly { color?: ItemColor; label: string }[] = [
  { label: 'Standard' },
  { color: 'blue', label: 'Blue' },
  { color: 'red', label: 'Red' },
  { color: 'yellow', label: 'Yellow' },
  { color: 'orange', label: 'Orange' },
  { color: 'green', label: 'Green' },
  { color: 'purple', label: 'Purple' },
  { color: 'white', label: 'White' },
  { color: 'black', label: 'Black' },
];

interface ColorSheetProps {
  kind: SurfaceKind;
  item: BoardItem;
  onChange: (color: ItemColor | undefined) => void;
  onClose: () => void;
}

/** Shows the item in each color that it can take. */
export function ColorSheet({ kind, item, onChange, onClose }: ColorSheetProps) {
  const styles = useStyles();
  const { close, sheetProps } = useSheetExit(onClose);

  function selectColor(color: ItemColor | undefined) {
    if (color !== item.color) {
      onChange(color);
    }
    close();
  }

  return (
    <Sheet {...sheetProps} title="Colour">
      <View role="radiogroup" style={styles.grid}>
        {OPTIONS.map(({ color, label }) => (
          <Touchable
            key={label}
            label={label}
            role="radio"
            aria-checked={color === item.color}
            onPress={() => selectColor(color)}
            style={[styles.option, color === item.color && styles.selected]}
          >
            <BoardItemIcon
              kind={kind}
              type={item.type}
              lineStyle={item.lineStyle}
              color={color}
              size={34}
            />
            <Text variant="caption">{label}</Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: colors.accent },
}));
