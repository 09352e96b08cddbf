import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { isDeepEqual } from '../../domain/documents/content';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocument } from '../../hooks/useDocument';
import { useResumableDrafts } from '../../hooks/useDraft';
import { Banner } from '../ui';

/** Offers the newest exercise draft that the app was closed on. It renders nothing without one. */
export function ResumeDraftBanner() {
  const navigation = useNavigation();
  const { canEdit } = useClubAccess();
  const [draft] = useResumableDrafts('exercise');
  const savedExercise = useDocument('exercise', draft?.id);
  if (!draft || !canEdit) {
    return null;
  }
  const subject = draft.title ? `“${draft.title}”` : 'a new drawing';
  const routeName = isDeepEqual(draft.frames, savedExercise?.frames)
    ? 'ExerciseForm'
    : 'BoardEditor';
  return (
    <Banner
      tone="yellow"
      icon={PencilLine}
      message={`You have unsaved work on ${subject}.`}
      action={{
        label: 'Resume',
        onPress: () => navigation.navigate(routeName, { exerciseId: draft.id }),
      }}
    />
  );
}
