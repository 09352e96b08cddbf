import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { BoardLegend } from '../../components/Board/BoardLegend';
import { BoardPlayer } from '../../components/BoardPlayer/BoardPlayer';
import { CoachingNotesCard } from '../../components/Exercise/CoachingNotesCard';
import { ExerciseBadges } from '../../components/Exercise/ExerciseBadges';
import { ExerciseMenu } from '../../components/Exercise/ExerciseMenu';
import { ExerciseShareMenu } from '../../components/Exercise/ExerciseShareMenu';
import { IntensityCard } from '../../components/Exercise/IntensityCard';
import { TrainingLoadCard } from '../../components/Exercise/TrainingLoadCard';
import { AddToSessionSheet } from '../../components/Session/AddToSessionSheet';
import { ConflictBanner } from '../../components/Sync/ConflictBadge';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import {
  BottomBar,
  Button,
  Column,
  Columns,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../components/ui';
import { KIND_LABELS } from '../../domain/exercise/createExercise';
import { updateTiming } from '../../domain/exercise/timing';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useOpenedDocument } from '../../hooks/useOpenedDocument';
import type { ScreenProps } from '../../navigators/routeParameters';

export function ExerciseDetailsScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseDetails'>) {
  const { exerciseId } = route.params;
  const { document: exercise, status } = useOpenedDocument(
    'exercise',
    exerciseId,
  );
  const { isViewer, canEdit } = useClubAccess();
  const { save } = useDocumentActions();
  const guardEdit = useEditGuard();
  const [isSessionSheetOpen, setIsSessionSheetOpen] = useState(false);

  if (!exercise || status !== 'ready') {
    return (
      <UnavailableDocument
        title="Exercise"
        status={status}
        document={exercise}
      />
    );
  }

  const editDetails = () =>
    guardEdit(() => navigation.navigate('ExerciseForm', { exerciseId }));
  const editBoard = () =>
    guardEdit(() => navigation.navigate('BoardEditor', { exerciseId }));

  const overview = (
    <>
      <Column gap="sm">
        <BoardPlayer
          board={exercise}
          onFullScreen={() =>
            navigation.navigate('Presentation', { exerciseId })
          }
        />
        <BoardLegend board={exercise} />
      </Column>
      <Column gap="sm">
        <Row>
          <Text role="heading" variant="title" style={{ flex: 1 }}>
            {exercise.title}
          </Text>
          {!isViewer && (
            <IconButton
              label="Edit details"
              icon={Pencil}
              variant="outlined"
              onPress={editDetails}
            />
          )}
        </Row>
        <ExerciseBadges exercise={exercise} />
      </Column>
    </>
  );
  const cards = (
    <>
      <TrainingLoadCard
        timing={exercise}
        isReadOnly={!canEdit}
        onChange={changes =>
          save(exercise, current => updateTiming(current, changes))
        }
      />
      <CoachingNotesCard
        exercise={exercise}
        onEdit={isViewer ? undefined : editDetails}
      />
      <IntensityCard
        intensity={exercise.intensity}
        durationMin={exercise.durationMin}
        isReadOnly={!canEdit}
        onChange={intensity => save(exercise, { intensity })}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={KIND_LABELS[exercise.kind]}
        actions={
          <>
            <ExerciseShareMenu exercise={exercise} />
            {!isViewer && <ExerciseMenu exercise={exercise} />}
          </>
        }
      />
      <ScrollContent isFullWidth>
        <ConflictBanner document={exercise} />
        <Columns first={overview} second={cards} />
      </ScrollContent>
      {!isViewer && (
        <BottomBar>
          <Button
            label="Add to session"
            variant="secondary"
            onPress={() => guardEdit(() => setIsSessionSheetOpen(true))}
          />
          <Button label="Edit board" icon={Pencil} onPress={editBoard} />
        </BottomBar>
      )}
      <AddToSessionSheet
        isOpen={isSessionSheetOpen}
        onClose={() => setIsSessionSheetOpen(false)}
        exercise={exercise}
      />
    </Screen>
  );
}
