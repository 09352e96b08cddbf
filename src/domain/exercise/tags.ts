import { collapseWhitespace } from '../text';

export const MAX_TAG_COUNT = 20;
export const MAX_TAG_LENGTH = 30;

/** Returns the tags of `exercises`, the most used first. Letter case does not tell tags apart. */
export function listTags(exercises: readonly { tags: string[] }[]): string[] {
  const usages = new Map<string, { tag: string; count: number }>();
  for (const tag of exercises.flatMap(exercise => exercise.tags)) {
    const key = tag.toLowerCase();
    const usage = usages.get(key) ?? { tag, count: 0 };
    usage.count += 1;
    usages.set(key, usage);
  }
  return [...usages.values()]
    .sort((a, b) => b.count - a.count || a.tag.localeCompare(b.tag))
    .map(usage => usage.tag);
}

/** Returns the tags in typed or pasted `text`, such as "Passing, #warm-up", without repeats. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[,;\r\n\t]|(?:^|\s)#/).map(collapseWhitespace);
  const keys = tags.map(tag => tag.toLowerCase());
  return tags.filter(
    (tag, index) => tag !== '' && keys.indexOf(tag.toLowerCase()) === index,
  );
}
