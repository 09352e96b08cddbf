export const MAX_TITLE_LENGTH = 80;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  '’': "'",
};

/** Trims `text` and replaces each run of white space, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Lower-cases `text` and removes its accents, for comparing and searching. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđıßæ’]/g, letter => BASE_LETTERS[letter] ?? letter);
}

/** Returns a test for folded text that passes when it contains every word of `query`. */
export function createSearchMatcher(
  query: string,
): (foldedText: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return foldedText => words.every(word => foldedText.includes(word));
}

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Returns the title for a duplicate, within `MAX_TITLE_LENGTH`. */
export function getCopyTitle(title: string): string {
  const suffix = ' (copy)';
  return truncateText(title, MAX_TITLE_LENGTH - suffix.length) + suffix;
}

/** Formats "1 frame" or "4 frames". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** The capital letters that start the first two words of `name`. */
export function formatInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}
