import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';

/** FlashList's default on a phone. Stating it gives every platform the same number of mounted rows. */
const DRAW_DISTANCE = 250;

/** A FlashList that does not follow a row when its data changes, and whose rows take a tap while the keyboard is open. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
