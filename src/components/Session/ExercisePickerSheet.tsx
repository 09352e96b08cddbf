import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { KIND_LABELS } from '../../domain/exercise/createExercise';
import { formatCount } from '../../domain/text';
import { formatMinutes } from '../../domain/time';
import { useDocuments } from '../../hooks/useDocument';
import { Banner, Button, Sheet } from '../ui';
import {
  ExercisePickerList,
  type ExercisePickerListProps,
} from './ExercisePickerList';
import { useNewPlanExercise } from './useNewPlanExercise';

interface ExercisePickerSheetProps extends Pick<
  ExercisePickerListProps,
  'sport' | 'kind' | 'addedIds'
> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** How many more may be picked. */
  maxCount: number;
  /** Receives the ids in the order in which they were picked. */
  onPick: (exerciseIds: string[]) => void;
}

/** Picks several exercises from the library, with search and filters, or draws a new one. */
export function ExercisePickerSheet({
  isOpen,
  onClose,
  title,
  maxCount,
  onPick,
  ...listProps
}: ExercisePickerSheetProps) {
  const openNewExercise = useNewPlanExercise(id => onPick([id]));
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const [outcome, setOutcome] = useState<'pick' | 'create'>();
  const pickedExercises = [...useDocuments('exercise', pickedIds).values()];
  const totalMin = pickedExercises.reduce(
    (sum, { durationMin }) => sum + durationMin,
    0,
  );
  const { kind, sport } = listProps;
  const noun = KIND_LABELS[kind ?? 'exercise'].toLowerCase();
  const addLabel = `Add ${formatCount(pickedIds.length, noun)}`;

  function togglePick(exerciseId: string) {
    if (pickedIds.includes(exerciseId)) {
      setPickedIds(pickedIds.filter(id => id !== exerciseId));
    } else if (pickedIds.length < maxCount) {
      setPickedIds([...pickedIds, exerciseId]);
    }
  }

  function handleClose() {
    setPickedIds([]);
    setOutcome(undefined);
    onClose();
    if (outcome === 'pick') {
      onPick(pickedIds);
    } else if (outcome === 'create') {
      openNewExercise(sport, kind);
    }
  }

  const footer =
    pickedIds.length === 0 ? (
      <Button
        label={`New ${noun}`}
        icon={Plus}
        variant="secondary"
        onPress={() => setOutcome('create')}
      />
    ) : (
      <>
        {pickedIds.length === maxCount && (
          <Banner
            tone="yellow"
            message="That’s as many as there is room for."
          />
        )}
        <Button
          label={
            kind === 'setPiece'
              ? addLabel
              : `${addLabel} · ${formatMinutes(totalMin)}`
          }
          onPress={() => setOutcome('pick')}
        />
      </>
    );
  return (
    <Sheet
      isOpen={isOpen && !outcome}
      onClose={handleClose}
      title={title}
      footer={footer}
      isTall
    >
      <ExercisePickerList
        {...listProps}
        pickedIds={pickedIds}
        onToggle={togglePick}
      />
    </Sheet>
  );
}
