import { StyleSheet, View } from 'react-native';
import { getBlock, getRepetitionNumbers } from '../../domain/run/runPlan';
import { getRemainingMs, type RunState } from '../../domain/run/runState';
import { formatNextInterval } from '../../domain/run/runText';
import { formatClock } from '../../domain/time';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { fonts, radii, spacing, useTheme, type ColorName } from '../../theme';
import { Row, Text } from '../ui';

/** A digit's width, as a share of its font size. */
const DIGIT_WIDTH_RATIO = 0.62;
/** The digits' largest font size, as a share of the window's height. */
const DIGIT_HEIGHT_RATIOS = { portrait: 0.14, landscape: 0.28 };

/** Navy on a bright fill stays readable in sunlight, and the fill shows the phase from afar. */
function getPhase(run: RunState): { label: string; color: ColorName } {
  const block = getBlock(run.blocks, run.interval.blockIndex);
  if (run.pausedAt !== undefined) {
    return { label: 'Paused', color: 'intensityModerate' };
  }
  if (!block.exerciseId) {
    return { label: 'Time left', color: 'white' };
  }
  if (run.interval.isRest) {
    return { label: 'Rest', color: 'white' };
  }
  return { label: block.isCountdown ? 'Time left' : 'Work', color: 'accent' };
}

function Counter(props: { label: string; number: number; count: number }) {
  return (
    <Text
      aria-label={`${props.label} ${props.number} of ${props.count}`}
      variant="heading"
      color="navy"
      maxFontSizeMultiplier={1}
    >
      {`${props.label} ${props.number}/${props.count}`}
    </Text>
  );
}

export function TimerPanel({ run, now }: { run: RunState; now: number }) {
  const { colors } = useTheme();
  const { height, isLandscape } = useWindowLayout();
  const { size, onLayout } = useLayoutSize();
  const block = getBlock(run.blocks, run.interval.blockIndex);
  const numbers = getRepetitionNumbers(block, run.interval.repIndex);
  const phase = getPhase(run);
  const remainingMs = getRemainingMs(run, now);
  const clock = formatClock(Math.ceil(remainingMs / 1000));
  const fontSize = Math.min(
    (size?.width ?? Infinity) / (clock.length * DIGIT_WIDTH_RATIO),
    height * DIGIT_HEIGHT_RATIOS[isLandscape ? 'landscape' : 'portrait'],
  );
  return (
    <View style={[styles.panel, { backgroundColor: colors[phase.color] }]}>
      <Row gap="md">
        <Text
          variant="heading"
          color="navy"
          maxFontSizeMultiplier={1}
          style={styles.phase}
        >
          {phase.label}
        </Text>
        {!block.isCountdown && (
          <>
            <Counter
              label="Series"
              number={numbers.seriesNumber}
              count={block.series}
            />
            <Counter
              label="Rep"
              number={numbers.repNumber}
              count={block.reps}
            />
          </>
        )}
      </Row>
      <View onLayout={onLayout} style={styles.clockArea}>
        <Text
          role="timer"
          color="navy"
          align="center"
          maxFontSizeMultiplier={1}
          style={[styles.clock, { fontSize, lineHeight: fontSize * 1.08 }]}
        >
          {clock}
        </Text>
      </View>
      <View style={[styles.track, { borderColor: colors.navy }]}>
        <View
          style={{
            width: `${(100 * remainingMs) / run.intervalMs}%`,
            backgroundColor: colors.navy,
          }}
        />
      </View>
      <Text
        variant="subheading"
        color="navy"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {`Then: ${formatNextInterval(run)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
  },
  phase: {
    flex: 1,
    fontFamily: fonts.headingBold,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  clockArea: { flexGrow: 1, justifyContent: 'center' },
  clock: { fontFamily: fonts.headingBold, fontVariant: ['tabular-nums'] },
  track: {
    height: 10,
    flexDirection: 'row',
    marginBottom: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
