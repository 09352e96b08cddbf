import type { Plan } from '../domain/calendar/planLinks';
import type {
  Board,
  MatchSetup,
  TrainingSession,
} from '../domain/documents/types';
import { resolveSession } from '../domain/session/resolveSession';
import { formatCount } from '../domain/text';
import { formatMinutes } from '../domain/time';
import { useDocuments } from './useDocument';

interface PlanSummary {
  /** Such as "4 exercises" and "68 min". */
  facts: string[];
  /** A session's longest exercise, or a match day's formation. */
  board?: Board;
  isRunnable: boolean;
}

function listExerciseIds(plan: Plan | undefined): string[] {
  return plan?.documentType === 'session' ? plan.exerciseIds : [];
}

/** What a card shows of `plan`. It reads only that plan's exercises. */
export function usePlanSummary(
  plan: TrainingSession | MatchSetup | undefined,
): PlanSummary {
  const exercises = useDocuments('exercise', listExerciseIds(plan));
  if (!plan) {
    return { facts: [], isRunnable: false };
  }
  if (plan.documentType === 'matchSetup') {
    const { sport, surface, formationFrame, formationName, starters } = plan;
    return {
      facts: [
        formationName ?? '',
        formatCount(starters.length, 'starter'),
      ].filter(Boolean),
      board: { sport, surface, frames: [formationFrame] },
      isRunnable: false,
    };
  }
  const { entries, exerciseCount, totalMin } = resolveSession(plan, id =>
    exercises.get(id),
  );
  const [longest] = entries
    .filter(entry => entry.exercise)
    .sort((first, second) => second.durationMin - first.durationMin);
  return {
    facts: [formatCount(exerciseCount, 'exercise'), formatMinutes(totalMin)],
    board: longest?.exercise,
    isRunnable: exerciseCount > 0,
  };
}
