import LockOpen from 'lucide-react-native/icons/lock-open';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MS_PER_MINUTE } from '../../domain/calendar/dates';
import type { SessionEntry } from '../../domain/documents/types';
import { getBlock } from '../../domain/run/runPlan';
import {
  addMinute,
  getSessionRemainingMs,
  jumpToBlock,
  pauseRun,
  resumeRun,
  skipInterval,
  type RunState,
} from '../../domain/run/runState';
import { formatMinutes } from '../../domain/time';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { Column, IconButton, ScreenHeader, Text } from '../ui';
import { RunControls } from './RunControls';
import { RunProgress } from './RunProgress';
import { RunStage } from './RunStage';
import { TimerPanel } from './TimerPanel';
import { UnlockButton } from './UnlockButton';
import { UpNextRow } from './UpNextRow';

export type RunAction = (run: RunState, now: number) => RunState;

interface RunTimerProps {
  run: RunState;
  now: number;
  /** The session's entries, for their notes. */
  entries: readonly SessionEntry[];
  isLocked: boolean;
  onLockChange: (isLocked: boolean) => void;
  onAction: (action: RunAction) => void;
}

/** The board above the timer, or beside it in landscape. While locked, only the unlock button responds. */
export function RunTimer({
  run,
  now,
  entries,
  isLocked,
  onLockChange,
  onAction,
}: RunTimerProps) {
  const insets = useSafeAreaInsets();
  const { isLandscape } = useWindowLayout();
  const { blockIndex } = run.interval;
  const block = getBlock(run.blocks, blockIndex);
  const remainingMin = Math.ceil(
    getSessionRemainingMs(run, now) / MS_PER_MINUTE,
  );
  const lockStyle = isLocked && styles.locked;
  const upNext = (
    <View style={lockStyle}>
      <UpNextRow
        run={run}
        onJump={index =>
          onAction((current, time) => jumpToBlock(current, index, time))
        }
      />
    </View>
  );
  return (
    <>
      <View style={lockStyle}>
        <ScreenHeader
          isModal
          title={block.title}
          actions={
            <>
              <Text
                variant="captionBold"
                color="textSecondary"
                align="right"
                maxFontSizeMultiplier={1}
                style={styles.position}
              >
                {`${blockIndex + 1} of ${run.blocks.length}\n${formatMinutes(remainingMin)} left`}
              </Text>
              <IconButton
                label="Lock the screen"
                icon={LockOpen}
                variant="outlined"
                isDisabled={isLocked}
                onPress={() => onLockChange(true)}
              />
            </>
          }
        />
      </View>
      <View
        style={[
          styles.body,
          isLandscape && styles.sideBySide,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <Column gap="sm" isFlexible>
          <RunProgress run={run} now={now} />
          <RunStage
            block={block}
            note={entries.find(({ id }) => id === block.entryId)?.note}
          />
          {isLandscape && upNext}
        </Column>
        <Column gap="sm" style={isLandscape && styles.timerColumn}>
          <TimerPanel run={run} now={now} />
          {!isLandscape && upNext}
          {isLocked ? (
            <UnlockButton onUnlock={() => onLockChange(false)} />
          ) : (
            <RunControls
              isPaused={run.pausedAt !== undefined}
              onAddMinute={() => onAction(addMinute)}
              onPause={() => onAction(pauseRun)}
              onResume={() => onAction(resumeRun)}
              onSkip={() => onAction(skipInterval)}
            />
          )}
        </Column>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
  position: { marginHorizontal: spacing.sm },
  body: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.md },
  sideBySide: { flexDirection: 'row' },
  timerColumn: { width: '44%' },
});
