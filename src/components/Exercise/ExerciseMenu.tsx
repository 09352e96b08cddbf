import { StackActions, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { Board, Exercise } from '../../domain/documents/types';
import { getCopyTitle } from '../../domain/text';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useEditGuard } from '../../hooks/useEditGuard';
import { showFlash } from '../../services/flashMessage';
import { DuplicateAsSportSheet } from '../BoardEditor/DuplicateAsSportSheet';
import { IconButton, MenuSheet } from '../ui';

/** The header button with the actions that change the library. */
export function ExerciseMenu({ exercise }: { exercise: Exercise }) {
  const navigation = useNavigation();
  const { create, remove } = useDocumentActions();
  const guardEdit = useEditGuard();
  const [isOpen, setIsOpen] = useState(false);
  const [isSportSheetOpen, setIsSportSheetOpen] = useState(false);

  function duplicateExercise(board?: Board) {
    const title = getCopyTitle(exercise.title);
    const copy = create('exercise', { ...exercise, title, ...board });
    if (copy) {
      navigation.dispatch(
        StackActions.replace('ExerciseDetails', { exerciseId: copy.id }),
      );
      showFlash({ message: 'Duplicated. This is the copy.' });
    }
  }

  function deleteExercise() {
    if (remove(exercise, 'Exercise deleted')) {
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton
        label="More actions"
        icon={Ellipsis}
        onPress={() => guardEdit(() => setIsOpen(true))}
      />
      <MenuSheet
        title={exercise.title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={[
          {
            label: 'Edit details',
            icon: Pencil,
            onPress: () =>
              navigation.navigate('ExerciseForm', { exerciseId: exercise.id }),
          },
          { label: 'Duplicate', icon: Copy, onPress: duplicateExercise },
          {
            label: 'Duplicate as another sport',
            icon: CopyPlus,
            onPress: () => setIsSportSheetOpen(true),
          },
          {
            label: 'Delete',
            icon: Trash2,
            isDestructive: true,
            onPress: deleteExercise,
          },
        ]}
      />
      {isSportSheetOpen && (
        <DuplicateAsSportSheet
          board={exercise}
          onDuplicate={duplicateExercise}
          onClose={() => setIsSportSheetOpen(false)}
        />
      )}
    </>
  );
}
