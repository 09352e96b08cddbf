import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import {
  advanceRun,
  getRemainingMs,
  isRunning,
  type RunState,
} from '../../domain/run/runState';

const SECOND_MS = 1000;

/** Returns `storedRun` at the present time, and renders again each time its displayed second changes. */
export function useRunClock(storedRun: RunState) {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const now = Date.now();
  const run = advanceRun(storedRun, now);

  useEffect(() => {
    if (!isRunning(run)) {
      return undefined;
    }
    const delayMs = getRemainingMs(run, now) % SECOND_MS || SECOND_MS;
    const timer = setTimeout(renderAgain, now + delayMs - Date.now());
    return () => clearTimeout(timer);
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', renderAgain);
    return () => subscription.remove();
  }, []);

  return { run, now };
}
