import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { TrainingSession } from '../../domain/documents/types';
import {
  addExercises,
  countFreeEntries,
  getEntries,
  insertEntries,
  moveEntry,
  removeEntry,
  SESSION_FULL_MESSAGE,
  updateEntry,
  type EntryFields,
} from '../../domain/session/entries';
import type { ResolvedEntry } from '../../domain/session/resolveSession';
import type { DraftActions } from '../../hooks/useDraft';
import { showFlash } from '../../services/flashMessage';
import { Button, Column, Row, Text } from '../ui';
import { EntrySheet } from './EntrySheet';
import { ExercisePickerSheet } from './ExercisePickerSheet';
import type { SessionScrollRef } from './SessionLayout';
import { SortableEntries } from './SortableEntries';

const NEW_TEXT_ENTRY: EntryFields = { title: 'Water break', durationMin: 3 };

interface EntryEditorProps {
  session: TrainingSession;
  entries: ResolvedEntry[];
  scrollRef: SessionScrollRef;
  update: DraftActions<'session'>['update'];
}

/** The running order of a session, with everything that adds to it or changes it. */
export function EntryEditor({
  session,
  entries,
  scrollRef,
  update,
}: EntryEditorProps) {
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [openEntryId, setOpenEntryId] = useState<string>();
  const openEntry = entries.find(({ entry }) => entry.id === openEntryId);
  const freeCount = countFreeEntries(session);

  const moveRow = useCallback(
    (fromIndex: number, toIndex: number) =>
      update(current => moveEntry(current, fromIndex, toIndex)),
    [update],
  );

  function runIfNotFull(action: () => void) {
    if (freeCount > 0) {
      action();
    } else {
      showFlash({ message: SESSION_FULL_MESSAGE, type: 'info' });
    }
  }

  function insertEntry(fields: EntryFields, index: number) {
    update(current =>
      countFreeEntries(current) > 0
        ? insertEntries(current, [fields], index)
        : current,
    );
  }

  function addTextEntry() {
    const updated = insertEntries(session, [NEW_TEXT_ENTRY]);
    update(updated);
    setOpenEntryId(getEntries(updated).at(-1)?.id);
  }

  function removeWithUndo(resolvedEntry: ResolvedEntry) {
    const { entry, title } = resolvedEntry;
    const index = entries.indexOf(resolvedEntry);
    update(current => removeEntry(current, entry.id));
    showFlash({
      message: `Removed ${title}`,
      type: 'info',
      action: { label: 'Undo', onPress: () => insertEntry(entry, index) },
    });
  }

  return (
    <Column gap="sm">
      {entries.length === 0 ? (
        <Text color="textSecondary" align="center" style={styles.hint}>
          Pick exercises from your library. Hold one and drag it to change the
          order.
        </Text>
      ) : (
        <SortableEntries
          entries={entries}
          scrollRef={scrollRef}
          onOpen={setOpenEntryId}
          onMove={moveRow}
        />
      )}
      <Row isWrapping>
        <Button
          label="Add exercise"
          icon={Plus}
          variant="dashed"
          onPress={() => runIfNotFull(() => setIsPickerOpen(true))}
          style={styles.addButton}
        />
        <Button
          label="Break or talk"
          accessibilityLabel="Add a break or talk"
          icon={Timer}
          variant="dashed"
          onPress={() => runIfNotFull(addTextEntry)}
          style={styles.addButton}
        />
      </Row>
      <ExercisePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Add exercises"
        sport={session.sport}
        addedIds={session.exerciseIds}
        maxCount={freeCount}
        onPick={ids =>
          update(current =>
            addExercises(current, ids.slice(0, countFreeEntries(current))),
          )
        }
      />
      {openEntry && (
        <EntrySheet
          resolvedEntry={openEntry}
          onChange={changes =>
            update(current => updateEntry(current, openEntry.entry.id, changes))
          }
          onOpenExercise={exerciseId =>
            navigation.navigate('ExerciseDetails', { exerciseId })
          }
          onRepeat={() =>
            runIfNotFull(() =>
              insertEntry(openEntry.entry, entries.indexOf(openEntry) + 1),
            )
          }
          onRemove={() => removeWithUndo(openEntry)}
          onClose={() => setOpenEntryId(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center', maxWidth: 300, marginVertical: 12 },
  addButton: { flexGrow: 1 },
});
