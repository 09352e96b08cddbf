import { mixed, number, object, string, type InferType } from 'yup';
import type { Exercise } from '../documents/types';
import { parseListText } from '../listText';
import { createTitleSchema } from '../titleSchema';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH, parseTags } from './tags';

const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_OBJECTIVE_COUNT = 20;
const MAX_OBJECTIVE_LENGTH = 200;
export const MAX_PLAYER_COUNT = 99;

interface ListLimits {
  noun: string;
  maxCount: number;
  maxLength: number;
}

function findListError(
  items: string[],
  { noun, maxCount, maxLength }: ListLimits,
): string | undefined {
  if (items.length > maxCount) {
    return `Use up to ${maxCount} ${noun}s. There are ${items.length}.`;
  }
  const longItem = items.find(item => item.length > maxLength);
  return (
    longItem &&
    `Each ${noun} can have up to ${maxLength} characters. Shorten “${longItem.slice(0, 20)}…”.`
  );
}

function createListTextSchema(
  parseItems: (text: string) => string[],
  limits: ListLimits,
) {
  return string()
    .defined()
    .test('list-limits', (text, context) => {
      const message = findListError(parseItems(text), limits);
      // A function keeps yup from expanding "${...}" in the coach's own text.
      return !message || context.createError({ message: () => message });
    });
}

export const detailsFormSchema = object({
  title: createTitleSchema('Give the exercise a title.'),
  kind: mixed<Exercise['kind']>().required(),
  description: string()
    .trim()
    .defined()
    .max(
      MAX_DESCRIPTION_LENGTH,
      ({ value }) =>
        `Use up to ${MAX_DESCRIPTION_LENGTH} characters. There are ${value.length}.`,
    ),
  objectivesText: createListTextSchema(parseListText, {
    noun: 'objective',
    maxCount: MAX_OBJECTIVE_COUNT,
    maxLength: MAX_OBJECTIVE_LENGTH,
  }),
  tagsText: createListTextSchema(parseTags, {
    noun: 'tag',
    maxCount: MAX_TAG_COUNT,
    maxLength: MAX_TAG_LENGTH,
  }),
  playerCount: number().required(),
});

export type DetailsFormValues = InferType<typeof detailsFormSchema>;

type ExerciseDetails = Pick<
  Exercise,
  'title' | 'kind' | 'description' | 'objectives' | 'tags' | 'playerCount'
>;

export function toDetailsFormValues(
  details: ExerciseDetails,
): DetailsFormValues {
  return {
    title: details.title,
    kind: details.kind,
    description: details.description,
    objectivesText: details.objectives.join('\n'),
    tagsText: details.tags.join(', '),
    playerCount: details.playerCount,
  };
}

export function parseDetailsFormValues({
  objectivesText,
  tagsText,
  ...values
}: DetailsFormValues): ExerciseDetails {
  return {
    ...values,
    objectives: parseListText(objectivesText),
    tags: parseTags(tagsText),
  };
}
