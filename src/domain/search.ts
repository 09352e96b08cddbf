import { createSearchMatcher, foldText } from './text';

/**
 * Returns a function that keeps the items whose texts hold every word of a query. It folds
 * each item's texts once, so the items must be immutable.
 */
export function createItemSearch<Searched extends object>(
  listTexts: (item: Searched) => string[],
) {
  const foldedTexts = new WeakMap<Searched, string>();

  function getFoldedText(item: Searched): string {
    let foldedText = foldedTexts.get(item);
    if (foldedText === undefined) {
      foldedText = foldText(listTexts(item).join('\n'));
      foldedTexts.set(item, foldedText);
    }
    return foldedText;
  }

  return function searchItems<Item extends Searched>(
    items: readonly Item[],
    query: string,
  ): Item[] {
    const matchesQuery = createSearchMatcher(query);
    return query === ''
      ? [...items]
      : items.filter(item => matchesQuery(getFoldedText(item)));
  };
}
