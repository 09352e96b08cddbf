import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState } from 'react';
import type { RunState } from '../../domain/run/runState';
import { formatBlockTiming } from '../../domain/run/runText';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import { Icon, MenuSheet, Text, Touchable } from '../ui';

interface UpNextRowProps {
  run: RunState;
  onJump: (blockIndex: number) => void;
}

/** Names the next exercise, and opens the running order to go to any of them. */
export function UpNextRow({ run, onJump }: UpNextRowProps) {
  const styles = useStyles();
  const [isOrderOpen, setIsOrderOpen] = useState(false);
  const currentIndex = run.interval.blockIndex;
  const nextTitle = run.blocks[currentIndex + 1]?.title ?? 'End of the session';
  return (
    <>
      <Touchable
        label={`Up next: ${nextTitle}. Show the running order`}
        onPress={() => setIsOrderOpen(true)}
        style={styles.row}
      >
        <Text variant="overline" color="accent" maxFontSizeMultiplier={1.3}>
          Up next
        </Text>
        <Text
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {nextTitle}
        </Text>
        <Icon icon={ListOrdered} />
      </Touchable>
      <MenuSheet
        isOpen={isOrderOpen}
        onClose={() => setIsOrderOpen(false)}
        title="Go to"
        items={run.blocks.map((block, index) => ({
          label: block.title,
          description: formatBlockTiming(block),
          isSelected: index === currentIndex,
          onPress: () => onJump(index),
        }))}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  title: { flex: 1 },
}));
