import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { View } from 'react-native';
import type { RunBlock } from '../../domain/run/runPlan';
import { useDocument } from '../../hooks/useDocument';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles, radii, spacing } from '../../theme';
import { LoopingBoard } from '../BoardPlayer/LoopingBoard';
import { Icon, Text } from '../ui';

/** Below this height the board needs the room that the objectives would take. */
const SHORT_WINDOW_HEIGHT = 640;

interface RunStageProps {
  block: RunBlock;
  /** The entry's note for this session. */
  note: string | undefined;
}

/** The current exercise, playing in a loop, or the name of a break. */
export const RunStage = memo(function RunStageContent({
  block,
  note,
}: RunStageProps) {
  const styles = useStyles();
  const exercise = useDocument('exercise', block.exerciseId);
  const isShort = useWindowLayout().height < SHORT_WINDOW_HEIGHT;
  const objectives = isShort ? undefined : exercise?.objectives.join(' · ');
  const caption = note || objectives;
  return (
    <View style={styles.stage}>
      {exercise ? (
        <LoopingBoard
          key={block.entryId}
          board={exercise}
          style={styles.board}
        />
      ) : (
        <View style={[styles.board, styles.placeholder]}>
          <Icon icon={Timer} size={48} color="accent" />
          <Text
            variant="display"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
          >
            {block.title}
          </Text>
        </View>
      )}
      {!!caption && (
        <Text
          variant="bodyBold"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </Text>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, gap: spacing.sm },
  board: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.fill,
  },
}));
