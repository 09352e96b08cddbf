import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, AppState, Platform, Vibration } from 'react-native';
import { listRunSignals } from '../../domain/run/runSignals';
import type { RunState } from '../../domain/run/runState';
import { describeInterval } from '../../domain/run/runText';
import { useServices } from '../../hooks/useServices';
import { showFlash } from '../../services/flashMessage';
import { MAX_PENDING_COUNTS } from '../../services/notifications/selectSchedulable';

const PULSE_MS = 400;
const PULSE_GAP_MS = 200;

/** Android's pattern alternates gaps and pulses. On iOS it lists the times between pulses of a fixed length. */
function vibratePulses(pulseCount: number) {
  const laterPulse =
    Platform.OS === 'ios'
      ? [PULSE_MS + PULSE_GAP_MS]
      : [PULSE_GAP_MS, PULSE_MS];
  const firstPulse = Platform.OS === 'ios' ? [0] : [0, PULSE_MS];
  const laterPulses = Array.from({ length: pulseCount - 1 }, () => laterPulse);
  Vibration.vibrate([...firstPulse, ...laterPulses.flat()]);
}

/** One pulse for work, two for rest, and three for the next exercise or the finish. */
function countPulses({ interval, finishedAt }: RunState): number {
  if (interval.isRest) {
    return 2;
  }
  return finishedAt !== undefined || interval.repIndex === 0 ? 3 : 1;
}

/** Vibrates, and tells a screen reader, each time `run` enters another interval. */
export function useIntervalVibration(run: RunState): void {
  const { blockIndex, repIndex, isRest } = run.interval;
  const intervalKey = [blockIndex, repIndex, isRest, run.finishedAt].join();
  const signalledKeyRef = useRef(intervalKey);
  useEffect(() => {
    if (signalledKeyRef.current !== intervalKey) {
      signalledKeyRef.current = intervalKey;
      vibratePulses(countPulses(run));
      const { title, body } = describeInterval(run);
      AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    }
  }, [intervalKey, run]);
}

/** Timers stop outside the foreground, so notifications signal the changes for that time only. */
export function useBackgroundSignals(run: RunState): void {
  const { notifications } = useServices();

  const replaceSignals = useEffectEvent((isInForeground: boolean) => {
    const signals = isInForeground
      ? []
      : listRunSignals(run, Date.now(), MAX_PENDING_COUNTS.runTimer);
    const scheduled = signals.map((signal, index) => ({
      ...signal,
      id: String(index),
      data: { sessionId: run.sessionId },
    }));
    notifications.replaceScheduled('runTimer', scheduled).catch(() =>
      showFlash({
        message: 'Notifications aren’t working. Keep the timer on screen.',
        type: 'danger',
      }),
    );
  });

  useEffect(() => {
    replaceSignals(true);
    const subscription = AppState.addEventListener('change', state =>
      replaceSignals(state === 'active'),
    );
    return () => {
      subscription.remove();
      // Android unmounts a backgrounded app that is swiped away, and its run goes on.
      replaceSignals(AppState.currentState !== 'background');
    };
  }, []);
}
