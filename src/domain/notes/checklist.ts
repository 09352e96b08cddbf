import type { ChecklistItem } from '../documents/types';
import { parseListText } from '../listText';

const MAX_ITEM_COUNT = 100;
const MAX_ITEM_LENGTH = 200;

/** Returns the limit that `checklist` exceeds, in the coach's words. */
export function findChecklistError(
  checklist: readonly ChecklistItem[],
): string | undefined {
  if (checklist.length > MAX_ITEM_COUNT) {
    return `A checklist can have up to ${MAX_ITEM_COUNT} items.`;
  }
  return checklist.some(item => item.text.length > MAX_ITEM_LENGTH)
    ? `An item can have up to ${MAX_ITEM_LENGTH} characters.`
    : undefined;
}

/** Sets the text of `item`. Each further line of `text` becomes an item, and Return after one line starts an empty one. */
export function splitChecklistItem(
  item: ChecklistItem,
  text: string,
  createId: () => string,
): ChecklistItem[] {
  if (!/[\r\n]/.test(text)) {
    return [{ ...item, text }];
  }
  const [firstLine = '', ...otherLines] = parseListText(text);
  const isStartingItem = firstLine !== '' && otherLines.length === 0;
  return [
    { ...item, text: firstLine },
    ...(isStartingItem ? [''] : otherLines).map(line => ({
      id: createId(),
      text: line,
      isChecked: false,
    })),
  ];
}
