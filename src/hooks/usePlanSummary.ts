import type {
  Board,
  MatchSetup,
  TrainingSession,
} from '../domain/documents/types';
import { getFormationBoard } from '../domain/matchDay/matchDayEdits';
import { formatSessionTotals } from '../domain/session/entryText';
import { sortByKey } from '../domain/sorting';
import { formatCount } from '../domain/text';
import { useResolvedSession } from './useResolvedSession';

interface PlanSummary {
  /** Such as "68 min · 4 exercises". */
  description: string;
  /** A session's most demanding exercise, or a match day's formation. */
  board?: Board;
  isRunnable: boolean;
}

/** What a card shows of `plan`. It reads only that plan's exercises. */
export function usePlanSummary(
  plan: TrainingSession | MatchSetup | undefined,
): PlanSummary {
  const resolved = useResolvedSession(
    plan?.documentType === 'session' ? plan : undefined,
  );
  if (plan?.documentType === 'matchSetup') {
    const starters = formatCount(plan.starters.length, 'starter');
    return {
      description: [plan.formationName, starters].filter(Boolean).join(' · '),
      board: getFormationBoard(plan),
      isRunnable: false,
    };
  }
  const [mainEntry] = sortByKey(
    resolved.entries.filter(entry => entry.exercise),
    entry => -entry.plannedLoad,
  );
  return {
    description: formatSessionTotals(resolved),
    board: mainEntry?.exercise,
    isRunnable: resolved.exerciseCount > 0,
  };
}
