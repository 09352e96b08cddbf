import { foldText } from './text';

const DIGIT_RUN_WIDTH = 6;

/** Sorts ascending by a key that is computed once per item. Equal keys keep their order. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number | string,
): Item[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/**
 * A key that sorts titles as people do: without regard to case or accents, and "Drill 2"
 * before "Drill 10". `Intl.Collator` would cost Hermes on Android a Java call per comparison.
 */
export function getTitleSortKey(title: string): string {
  return foldText(title).replace(/\d+/g, digits =>
    digits.padStart(DIGIT_RUN_WIDTH, '0'),
  );
}
