import type { TrainingSession } from '../documents/types';
import { createSearchMatcher, foldText } from '../text';

type Titled = { title: string };

const sessionTexts = new WeakMap<TrainingSession, string>();
const exerciseTexts = new WeakMap<Titled, string>();

function getFoldedText<Key extends object>(
  cache: WeakMap<Key, string>,
  key: Key,
  getText: (key: Key) => string,
): string {
  const foldedText = cache.get(key) ?? foldText(getText(key));
  cache.set(key, foldedText);
  return foldedText;
}

const getSessionText = ({ title, team, notes }: TrainingSession) =>
  [title, team, notes].join('\n');
const getExerciseText = ({ title }: Titled) => title;

/** Searches each session's title, team and notes, and the titles of its exercises. */
export function searchSessions(
  sessions: readonly TrainingSession[],
  query: string,
  exercisesById: ReadonlyMap<string, Titled>,
): readonly TrainingSession[] {
  if (query.trim() === '') {
    return sessions;
  }
  const matchesQuery = createSearchMatcher(query);
  return sessions.filter(session => {
    let text = getFoldedText(sessionTexts, session, getSessionText);
    for (const exerciseId of session.exerciseIds) {
      const exercise = exercisesById.get(exerciseId);
      if (exercise) {
        text += `\n${getFoldedText(exerciseTexts, exercise, getExerciseText)}`;
      }
    }
    return matchesQuery(text);
  });
}
