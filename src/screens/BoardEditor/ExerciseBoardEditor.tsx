import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardWorkspace } from '../../components/BoardEditor/BoardWorkspace';
import { DuplicateAsSportSheet } from '../../components/BoardEditor/DuplicateAsSportSheet';
import { useBoardEditor } from '../../components/BoardEditor/useBoardEditor';
import { Banner, useDiscardGuard } from '../../components/ui';
import { prepareBoard } from '../../domain/board/frameEdits';
import { countPlayers, suggestTitle } from '../../domain/board/suggestTitle';
import { getContent } from '../../domain/documents/content';
import type { Board, Exercise } from '../../domain/documents/types';
import { KIND_LABELS } from '../../domain/exercise/createExercise';
import { SPORT_LABELS } from '../../domain/sports';
import { createExerciseFromTemplate } from '../../domain/templates/templates';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import type { DocumentDraft } from '../../hooks/useDraft';
import { useEditGuard } from '../../hooks/useEditGuard';
import type { ScreenProps } from '../../navigators/routeParameters';
import { showFlash } from '../../services/flashMessage';
import { spacing } from '../../theme';
import { TitleSheet, type ExerciseName } from './TitleSheet';

interface ExerciseBoardEditorProps {
  draft: DocumentDraft<'exercise'>;
  exercise: Exercise;
}

/** Connects the board workspace to an exercise's draft: saving, naming, templates and duplication. */
export function ExerciseBoardEditor({
  draft,
  exercise,
}: ExerciseBoardEditorProps) {
  const navigation = useNavigation<ScreenProps<'BoardEditor'>['navigation']>();
  const { params } = useRoute<ScreenProps<'BoardEditor'>['route']>();
  const { create } = useDocumentActions();
  const guardEdit = useEditGuard();
  const allowLeaving = useDiscardGuard(draft.isDirty, draft.discard);
  const [sheetName, setSheetName] = useState<'save' | 'rename' | 'duplicate'>();
  const [typedName, setTypedName] = useState<ExerciseName>();
  const { sport, surface, frames, title, kind } = exercise;
  const board = useMemo(
    () => prepareBoard({ sport, surface, frames }),
    [frames, sport, surface],
  );
  const editor = useBoardEditor(board, draft.update);
  const closeSheet = () => setSheetName(undefined);

  function save(name?: ExerciseName) {
    const { isNew } = draft;
    const playerCount = exercise.playerCount || countPlayers(board);
    const savedExercise = draft.save(isNew ? { ...name, playerCount } : name);
    if (!savedExercise) {
      return;
    }
    allowLeaving();
    const message = `${KIND_LABELS[savedExercise.kind]} saved`;
    if (params?.returnTo) {
      const result = { createdExerciseId: savedExercise.id };
      navigation.popTo(params.returnTo, result, { merge: true });
      showFlash({ message });
    } else if (isNew) {
      const openDetails = () =>
        navigation.navigate('ExerciseDetails', {
          exerciseId: savedExercise.id,
        });
      navigation.popTo('Tabs', { screen: 'Library' });
      showFlash({
        message,
        action: { label: 'Add details', onPress: openDetails },
      });
    } else {
      navigation.goBack();
      showFlash({ message });
    }
  }

  function applyTemplate(templateId: string) {
    if (draft.isNew && title === '') {
      draft.discard();
      allowLeaving();
      navigation.replace('BoardEditor', { ...params, templateId });
      return;
    }
    const template = createExerciseFromTemplate(templateId);
    if (template) {
      editor.applyEdit(
        {
          board: { sport, surface: template.surface, frames: template.frames },
        },
        0,
      );
    }
  }

  function duplicateAsSport(convertedBoard: Board) {
    const copy = create('exercise', {
      ...getContent(exercise),
      ...convertedBoard,
    });
    if (copy) {
      showFlash({
        message: `Copied to ${SPORT_LABELS[copy.sport].toLowerCase()}`,
        action: {
          label: 'Open',
          onPress: () =>
            navigation.push('BoardEditor', { exerciseId: copy.id }),
        },
      });
    }
  }

  const titleSheetProps = {
    initialName: typedName ?? { title: title || suggestTitle(board), kind },
    onDismiss: setTypedName,
    onClose: closeSheet,
  };
  return (
    <BoardWorkspace
      editor={editor}
      title={title || `New ${KIND_LABELS[kind].toLowerCase()}`}
      primaryAction={{
        label: 'Save',
        onPress: () => guardEdit(title ? save : () => setSheetName('save')),
      }}
      features={{
        isAnimated: true,
        canChangeSport: draft.isNew,
        canChangeSurface: true,
        hasFormations: true,
        onSelectTemplate: applyTemplate,
        onRename: () => setSheetName('rename'),
        onDuplicateAsSport: draft.isNew
          ? undefined
          : () => guardEdit(() => setSheetName('duplicate')),
      }}
      banner={
        draft.status === 'deleted' && (
          <View style={styles.banner}>
            <Banner
              tone="yellow"
              message="Someone deleted this exercise. Saving brings it back with your changes."
            />
          </View>
        )
      }
    >
      {sheetName === 'save' && (
        <TitleSheet
          {...titleSheetProps}
          heading={`Name this ${KIND_LABELS[kind].toLowerCase()}`}
          submitLabel="Save to library"
          onSubmit={save}
        />
      )}
      {sheetName === 'rename' && (
        <TitleSheet
          {...titleSheetProps}
          heading="Rename"
          submitLabel="Done"
          onSubmit={name => {
            setTypedName(undefined);
            draft.update(name);
          }}
        />
      )}
      {sheetName === 'duplicate' && (
        <DuplicateAsSportSheet
          board={board}
          onDuplicate={duplicateAsSport}
          onClose={closeSheet}
        />
      )}
    </BoardWorkspace>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.sm } });
