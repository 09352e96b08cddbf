import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_GAP, useGridLayout } from '../../hooks/useGridLayout';
import { spacing } from '../../theme';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { RecyclingList } from './RecyclingList';

interface CardGridProps<Item> {
  items: readonly Item[];
  /** While it keeps its identity, only the cards whose item changed render again. */
  renderCard: (item: Item, width: number) => ReactElement;
  /** The grid scrolls to its top when this changes, as after a new search. */
  resetKey: unknown;
  header?: ReactElement;
  empty?: ReactElement;
  /** Lets each card keep its own height. */
  isMasonry?: boolean;
}

/** A recycling grid of cards for a tab, with as many columns as fit. */
export function CardGrid<Item extends { id: string }>({
  items,
  renderCard,
  resetKey,
  header,
  empty,
  isMasonry,
}: CardGridProps<Item>) {
  const { columnCount, cellWidth } = useGridLayout();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <View style={styles.cell}>{renderCard(item, cellWidth)}</View>
    ),
    [renderCard, cellWidth],
  );

  return (
    <RecyclingList
      ref={listRef}
      data={items}
      numColumns={columnCount}
      masonry={isMasonry}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - GRID_GAP / 2,
    paddingTop: GRID_GAP / 2,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  header: { padding: GRID_GAP / 2 },
  cell: { flexGrow: 1, padding: GRID_GAP / 2 },
});
