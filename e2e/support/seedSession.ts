import { CLUB_DRILLS } from '../../dev/demo/clubDrills';
import type { DocumentContent } from '../../src/domain/documents/types';
import { buildTemplateExercise } from '../../src/domain/templates/buildTemplate';
import { TEMPLATES } from '../../src/domain/templates/templates';
import type { Coach } from './Coach';

/** Creates one drawn exercise for each of `titles`, and a session that lists them in order. */
export async function seedSession(
  coach: Coach,
  titles: string[],
  content: Partial<DocumentContent<'session'>> = {},
) {
  const templates = [...TEMPLATES, ...CLUB_DRILLS];
  const exercises = await Promise.all(
    titles.map((title, index) =>
      coach.createDocument('exercise', {
        ...buildTemplateExercise(templates[index]!),
        title,
        series: 3,
        reps: 4,
        workSec: 30,
        restSec: 15,
        manualDurationMin: undefined,
        durationMin: 9,
      }),
    ),
  );
  const exerciseIds = exercises.map(({ id }) => id);
  const session = await coach.createDocument('session', {
    exerciseIds,
    ...content,
  });
  return { session, exercises, link: `chalkline://session/${session.id}` };
}
