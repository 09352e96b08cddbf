import Eye from 'lucide-react-native/icons/eye';
import { useEffect, useState } from 'react';
import { BoardSkeleton } from '../../components/BoardPlayer/BoardSkeleton';
import {
  EmptyState,
  MissingDocument,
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
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useDraft, useResumableDrafts } from '../../hooks/useDraft';
import { useEditGuard } from '../../hooks/useEditGuard';
import { usePreference } from '../../hooks/usePreference';
import type { ScreenProps } from '../../navigators/routeParameters';
import { showFlash } from '../../services/flashMessage';
import { ExerciseBoardEditor } from './ExerciseBoardEditor';

/** The id of the new exercise that was being drawn when the app was killed, looked up once. */
function useInterruptedExerciseId(isEnabled: boolean): string | undefined {
  const drafts = useResumableDrafts('exercise');
  const { getDocument } = useDocumentActions();
  const [exerciseId] = useState(() =>
    isEnabled
      ? drafts.find(
          ({ id, version }) => version === 0 && !getDocument('exercise', id),
        )?.id
      : undefined,
  );
  useEffect(() => {
    if (exerciseId) {
      showFlash({
        type: 'info',
        message: 'Your unsaved drawing is back. Close it to discard it.',
      });
    }
  }, [exerciseId]);
  return exerciseId;
}

export function BoardEditorScreen({
  navigation,
  route,
}: ScreenProps<'BoardEditor'>) {
  const [activeSport] = useActiveSport();
  const [hockeyVariant] = usePreference('hockeyVariant');
  const { exerciseId, sport = activeSport, templateId } = route.params ?? {};
  const interruptedId = useInterruptedExerciseId(!exerciseId && !templateId);
  const draft = useDraft('exercise', exerciseId ?? interruptedId, {
    createContent: () =>
      createExerciseFromTemplate(templateId) ??
      createExercise(
        createEmptyBoard(sport, createDefaultSurface(sport, hockeyVariant)),
      ),
  });
  const { document: exercise, status, isDirty } = draft;
  const { isViewer } = useClubAccess(exercise?.clubId);
  const { restore } = useDocumentActions();
  const guardEdit = useEditGuard();

  if (status === 'loading') {
    return <BoardSkeleton />;
  }
  if (!exercise || (status === 'deleted' && !isDirty)) {
    const onRestore =
      exercise && !isViewer
        ? () => guardEdit(() => restore(exercise))
        : undefined;
    return (
      <MissingDocument
        title="Exercise"
        isDeleted={status === 'deleted'}
        onRestore={onRestore}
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
