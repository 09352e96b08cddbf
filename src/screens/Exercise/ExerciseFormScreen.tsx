import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { ExerciseFormFields } from '../../components/Exercise/ExerciseFormFields';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import {
  Banner,
  Button,
  Screen,
  ScreenHeader,
  ScrollContent,
  useDiscardGuard,
} from '../../components/ui';
import type { Exercise } from '../../domain/documents/types';
import {
  detailsFormSchema,
  parseDetailsFormValues,
  toDetailsFormValues,
} from '../../domain/exercise/detailsForm';
import { useDraft, type DocumentDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../navigators/routeParameters';

interface ExerciseFormProps {
  exercise: Exercise;
  draft: DocumentDraft<'exercise'>;
}

function ExerciseForm({ exercise, draft }: ExerciseFormProps) {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(draft.isDirty, draft.discard);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: yupResolver(detailsFormSchema),
    defaultValues: toDetailsFormValues(exercise),
  });

  const { update } = draft;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => update(parseDetailsFormValues(values)),
      }),
    [subscribe, update],
  );

  const saveDetails = handleSubmit(values => {
    if (draft.save(parseDetailsFormValues(values))) {
      allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <Screen>
      <ScreenHeader
        title="Edit details"
        isModal
        actions={<Button label="Save" isCompact onPress={saveDetails} />}
      />
      <ScrollContent>
        {draft.status === 'deleted' && (
          <Banner
            tone="yellow"
            message="This exercise was deleted on another device. Saving your changes brings it back."
          />
        )}
        <ExerciseFormFields control={control} />
      </ScrollContent>
    </Screen>
  );
}

export function ExerciseFormScreen({ route }: ScreenProps<'ExerciseForm'>) {
  const draft = useDraft('exercise', route.params.exerciseId);
  return draft.document ? (
    <ExerciseForm exercise={draft.document} draft={draft} />
  ) : (
    <UnavailableDocument
      title="Exercise"
      status={draft.status}
      document={undefined}
    />
  );
}
