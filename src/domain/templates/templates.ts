import type { DocumentContent, Sport } from '../documents/types';
import { BASKETBALL_TEMPLATES } from './basketball';
import { buildTemplateExercise } from './buildTemplate';
import { FOOTBALL_TEMPLATES } from './football';
import { FUTSAL_TEMPLATES } from './futsal';
import { HANDBALL_TEMPLATES } from './handball';
import { HOCKEY_TEMPLATES } from './hockey';
import type { ExerciseTemplate } from './types';

export const TEMPLATES: readonly ExerciseTemplate[] = [
  ...FOOTBALL_TEMPLATES,
  ...FUTSAL_TEMPLATES,
  ...BASKETBALL_TEMPLATES,
  ...HANDBALL_TEMPLATES,
  ...HOCKEY_TEMPLATES,
];

export function listTemplates(sport: Sport): ExerciseTemplate[] {
  return TEMPLATES.filter(template => template.sport === sport);
}

/** The exercise of the template with `templateId`, or undefined for an unknown id. */
export function createExerciseFromTemplate(
  templateId: string | undefined,
): DocumentContent<'exercise'> | undefined {
  const template = TEMPLATES.find(({ id }) => id === templateId);
  return template && buildTemplateExercise(template);
}
