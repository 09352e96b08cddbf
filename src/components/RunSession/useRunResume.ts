import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { advanceRun, isResumable } from '../../domain/run/runState';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import { ACTIVE_RUN } from '../../store/activeRun';

/** Reopens a run that the app was killed in, at launch and on a press on its notification. Call it once. */
export function useRunResume(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const [run, setRun] = usePersistedValue(ACTIVE_RUN);

  const openRun = useEffectEvent(() => {
    if (run) {
      navigation.navigate(
        'RunSession',
        { sessionId: run.sessionId },
        { pop: true },
      );
    }
  });
  const resumeAtLaunch = useEffectEvent(() => {
    const now = Date.now();
    if (run && !isResumable(run, now)) {
      setRun(undefined);
    } else if (run && advanceRun(run, now).finishedAt === undefined) {
      openRun();
    }
  });

  useEffect(() => {
    resumeAtLaunch();
    return notifications.onPress('runTimer', () => openRun());
  }, [notifications]);
}
