import { useNavigation } from '@react-navigation/native';
import { isDeepEqual } from '../../domain/documents/content';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocument } from '../../hooks/useDocument';
import { useResumableDrafts } from '../../hooks/useDraft';
import { DraftBanner } from '../Sync/DraftBanner';

/** Offers the newest exercise draft that the app was closed on. It renders nothing without one. */
export function ResumeDraftBanner() {
  const navigation = useNavigation();
  const { canEdit } = useClubAccess();
  const [draft] = useResumableDrafts('exercise');
  const savedExercise = useDocument('exercise', draft?.id);
  if (!draft || !canEdit) {
    return null;
  }
  const routeName = isDeepEqual(draft.frames, savedExercise?.frames)
    ? 'ExerciseForm'
    : 'BoardEditor';
  return (
    <DraftBanner
      title={draft.title}
      untitledName="a new drawing"
      onResume={() => navigation.navigate(routeName, { exerciseId: draft.id })}
    />
  );
}
