import { memo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Sortable from 'react-native-sortables';
import type { ResolvedEntry } from '../../domain/session/resolveSession';
import { spacing } from '../../theme';
import { EntryRow } from './EntryRow';
import type { SessionScrollRef } from './SessionLayout';
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', offset: -1 },
  { name: 'moveDown', label: 'Move down', offset: 1 },
];

interface SortableEntriesProps {
  entries: ResolvedEntry[];
  /** The scroll view that follows a row dragged to its edge. */
  scrollRef: SessionScrollRef;
  onOpen: (entryId: string) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

function EntryGrid({
  entries,
  scrollRef,
  onOpen,
  onMove,
}: SortableEntriesProps) {
  function renderRow(resolvedEntry: ResolvedEntry, index: number) {
    const actions = MOVE_ACTIONS.filter(
      ({ offset }) => entries[index + offset],
    );

    function runAction(actionName: string) {
      const action = actions.find(({ name }) => name === actionName);
      if (action) {
        const toIndex = index + action.offset;
        onMove(index, toIndex);
        AccessibilityInfo.announceForAccessibility(
          `Moved to position ${toIndex + 1} of ${entries.length}`,
        );
      }
    }

    return (
      <EntryRow
        isMovable
        resolvedEntry={resolvedEntry}
        onPress={() => onOpen(resolvedEntry.entry.id)}
        accessibilityActions={actions.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={event => runAction(event.nativeEvent.actionName)}
      />
    );
  }

  return (
    <Sortable.Grid
      data={entries}
      keyExtractor={({ entry }) => entry.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      onDragEnd={({ fromIndex, toIndex }) =>
        fromIndex !== toIndex && onMove(fromIndex, toIndex)
      }
      scrollableRef={scrollRef}
      rowGap={spacing.sm}
      overDrag="vertical"
      enableActiveItemSnap={false}
      activeItemScale={1.03}
      inactiveItemOpacity={1}
      hapticsEnabled
    />
  );
}

/**
 * The rows of a session, reordered by holding and dragging or by accessibility actions.
 * Memoized, so that typing a title or notes renders no rows.
 */
export const SortableEntries = memo(EntryGrid);
