import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TrainingSession } from '../../domain/documents/types';
import { advanceRun, type RunState } from '../../domain/run/runState';
import { getEntries } from '../../domain/session/entries';
import { useServices } from '../../hooks/useServices';
import { useConfirm } from '../ui';
import { RunSummary } from './RunSummary';
import { RunTimer, type RunAction } from './RunTimer';
import { useRunClock } from './useRunClock';
import { useBackgroundSignals, useIntervalVibration } from './useRunSignals';

interface ActiveRunProps {
  session: TrainingSession;
  storedRun: RunState;
  onChange: (run: RunState) => void;
  /** Runs as the screen is left. */
  onEnd: () => void;
}

/** A run from its start to its summary: the clock, the signals, and the question before leaving. */
export function ActiveRun({
  session,
  storedRun,
  onChange,
  onEnd,
}: ActiveRunProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { keepAwake } = useServices();
  const [isLocked, setIsLocked] = useState(false);
  const { run, now } = useRunClock(storedRun);
  const isFinished = run.finishedAt !== undefined;

  useIntervalVibration(run);
  useBackgroundSignals(storedRun);
  useEffect(
    () => (isFinished ? undefined : keepAwake.acquire()),
    [isFinished, keepAwake],
  );

  async function confirmEnd(): Promise<boolean> {
    return (
      !isLocked &&
      confirm({
        title: 'End this session?',
        message: 'The timer stops, and starts from the beginning next time.',
        confirmLabel: 'End session',
        cancelLabel: 'Keep going',
        isDestructive: true,
      })
    );
  }

  usePreventRemove(true, async ({ data }) => {
    if (isFinished || (await confirmEnd())) {
      onEnd();
      navigation.dispatch(data.action);
    }
  });

  function applyAction(action: RunAction) {
    const time = Date.now();
    onChange(action(advanceRun(storedRun, time), time));
  }

  if (run.finishedAt !== undefined) {
    return (
      <RunSummary
        title={session.title}
        elapsedMs={run.finishedAt - run.startedAt}
      />
    );
  }
  return (
    <RunTimer
      run={run}
      now={now}
      entries={getEntries(session)}
      isLocked={isLocked}
      onLockChange={setIsLocked}
      onAction={applyAction}
    />
  );
}
