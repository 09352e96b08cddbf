import { useState, type ReactElement } from 'react';
import { Button, Column, ListCard } from '../ui';

const PAGE_SIZE = 10;

interface CappedListProps<Item> {
  items: readonly Item[];
  /** The element needs a key. */
  renderItem: (item: Item) => ReactElement;
}

/** A card of rows that is usually short, and shows a long list ten at a time. */
export function CappedList<Item>({ items, renderItem }: CappedListProps<Item>) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Column gap="xs">
      <ListCard>{items.slice(0, shownCount).map(renderItem)}</ListCard>
      {items.length > shownCount && (
        <Button
          label={`Show more (${items.length - shownCount})`}
          variant="plain"
          isCompact
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
