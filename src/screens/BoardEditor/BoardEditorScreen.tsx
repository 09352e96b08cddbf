import Eye from 'lucide-react-native/icons/eye';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/ui';
import { createDefaultSurface } from '../../domain/board/convertBoard';
import { createEmptyBoard } from '../../domain/board/frameEdits';
import { createExercise } from '../../domain/exercise/createExercise';
import { createExerciseFromTemplate } from '../../domain/templates/templates';
import { useActiveSport } from '../../hooks/useActiveSport';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDraft } from '../../hooks/useDraft';
import { usePreference } from '../../hooks/usePreference';
import type { ScreenProps } from '../../navigators/routeParameters';
import { ExerciseBoardEditor } from './ExerciseBoardEditor';

export function BoardEditorScreen({
  navigation,
  route,
}: ScreenProps<'BoardEditor'>) {
  const [activeSport] = useActiveSport();
  const [hockeyVariant] = usePreference('hockeyVariant');
  const {
    exerciseId,
    sport = activeSport,
    templateId,
    kind,
  } = route.params ?? {};
  const draft = useDraft('exercise', exerciseId, {
    createContent() {
      const content =
        createExerciseFromTemplate(templateId) ??
        createExercise(
          createEmptyBoard(sport, createDefaultSurface(sport, hockeyVariant)),
        );
      return { ...content, kind: kind ?? content.kind };
    },
  });
  const { document: exercise, status, isDirty } = draft;
  const { isViewer } = useClubAccess(exercise?.clubId);

  if (!exercise || (status === 'deleted' && !isDirty)) {
    return (
      <UnavailableDocument
        title="Exercise"
        status={status}
        document={exercise}
      />
    );
  }
  if (isViewer) {
    return (
      <Screen>
        <ScreenHeader title="Board" />
        <ScrollContent>
          <EmptyState
            icon={Eye}
            title="You can view, but not edit"
            message="Ask a club admin to make you an editor to draw on the board."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <ExerciseBoardEditor key={exercise.id} draft={draft} exercise={exercise} />
  );
}
