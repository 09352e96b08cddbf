import CopyPlus from 'lucide-react-native/icons/copy-plus';
import SquareArrowOutUpRight from 'lucide-react-native/icons/square-arrow-out-up-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { EntryFields } from '../../domain/session/entries';
import type { ResolvedEntry } from '../../domain/session/resolveSession';
import { Banner, Button, ListCard, ListRow, Sheet } from '../ui';
import { EntryForm } from './EntryForm';

interface EntrySheetProps {
  resolvedEntry: ResolvedEntry;
  /** Runs on each change, so that closing the sheet loses nothing. */
  onChange: (changes: EntryFields) => void;
  onOpenExercise: (exerciseId: string) => void;
  onRepeat: () => void;
  onRemove: () => void;
  onClose: () => void;
}

/** One entry's own minutes, note and actions. It opens when it is mounted. */
export function EntrySheet({
  resolvedEntry,
  onChange,
  onOpenExercise,
  onRepeat,
  onRemove,
  onClose,
}: EntrySheetProps) {
  const { kind, exercise, title } = resolvedEntry;
  const [closing, setClosing] = useState<{ runAction?: () => void }>();

  function handleClose() {
    onClose();
    closing?.runAction?.();
  }

  return (
    <Sheet
      isOpen={!closing}
      onClose={handleClose}
      title={kind === 'text' ? 'Break or talk' : title}
      footer={<Button label="Done" onPress={() => setClosing({})} />}
    >
      {kind === 'removed' ? (
        <Banner message="This exercise was deleted from the library, so it counts 0 min. Restore it from Recently deleted to bring it back." />
      ) : (
        <EntryForm resolvedEntry={resolvedEntry} onChange={onChange} />
      )}
      <ListCard>
        {exercise && (
          <ListRow
            title="Open exercise"
            icon={SquareArrowOutUpRight}
            onPress={() =>
              setClosing({ runAction: () => onOpenExercise(exercise.id) })
            }
          />
        )}
        {kind !== 'removed' && (
          <ListRow
            title="Add it again"
            icon={CopyPlus}
            trailing={null}
            onPress={() => setClosing({ runAction: onRepeat })}
          />
        )}
        <ListRow
          title="Remove from session"
          icon={Trash}
          trailing={null}
          isDestructive
          onPress={() => setClosing({ runAction: onRemove })}
        />
      </ListCard>
    </Sheet>
  );
}
