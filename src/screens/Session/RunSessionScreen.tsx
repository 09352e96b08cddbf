import { useEffect, useState } from 'react';
import { ActiveRun } from '../../components/RunSession/ActiveRun';
import { RunOverview } from '../../components/RunSession/RunOverview';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import { Screen } from '../../components/ui';
import { isResumable, type RunState } from '../../domain/run/runState';
import { useOpenedDocument } from '../../hooks/useOpenedDocument';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import type { ScreenProps } from '../../navigators/routeParameters';
import { ACTIVE_RUN } from '../../store/activeRun';
import { ThemeProvider } from '../../theme';

export function RunSessionScreen({ route }: ScreenProps<'RunSession'>) {
  const { sessionId } = route.params;
  const { document: session, status } = useOpenedDocument('session', sessionId);
  const [storedRun, setStoredRun] = usePersistedValue(ACTIVE_RUN);
  const isStoredHere = storedRun?.sessionId === sessionId;
  // The screen keeps its own copy, so the timer goes on if storage fails and stays drawn as it closes.
  const [run, setRun] = useState(() =>
    isStoredHere && isResumable(storedRun, Date.now()) ? storedRun : undefined,
  );

  useEffect(() => {
    if (isStoredHere && status === 'missing') {
      setStoredRun(undefined);
    }
  }, [isStoredHere, status, setStoredRun]);

  function changeRun(changedRun: RunState) {
    setRun(changedRun);
    setStoredRun(changedRun);
  }

  // A delete on another device does not stop a run in progress.
  if (!session || (status === 'deleted' && !run)) {
    return (
      <UnavailableDocument title="Session" status={status} document={session} />
    );
  }
  return (
    <ThemeProvider name="navy">
      <Screen>
        {run ? (
          <ActiveRun
            session={session}
            storedRun={run}
            onChange={changeRun}
            onEnd={() => setStoredRun(undefined)}
          />
        ) : (
          <RunOverview session={session} onStart={changeRun} />
        )}
      </Screen>
    </ThemeProvider>
  );
}
