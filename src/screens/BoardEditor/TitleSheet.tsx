import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useSheetExit } from '../../components/BoardEditor/useSheetExit';
import {
  Button,
  FormTextField,
  SegmentedControl,
  Sheet,
} from '../../components/ui';
import type { Exercise } from '../../domain/documents/types';
import { KIND_LABELS } from '../../domain/exercise/createExercise';
import { createTitleSchema } from '../../domain/titleSchema';

const schema = object({ title: createTitleSchema('Enter a title.') });

const KIND_OPTIONS = (['exercise', 'setPiece'] as const).map(value => ({
  value,
  label: KIND_LABELS[value],
}));

export type ExerciseName = Pick<Exercise, 'title' | 'kind'>;

interface TitleSheetProps {
  heading: string;
  submitLabel: string;
  initialName: ExerciseName;
  /** Runs once the sheet has left the screen. */
  onSubmit: (name: ExerciseName) => void;
  /** Receives the fields as they were left, so that they can be offered again. */
  onDismiss: (name: ExerciseName) => void;
  onClose: () => void;
}

export function TitleSheet({
  heading,
  submitLabel,
  initialName,
  onSubmit,
  onDismiss,
  onClose,
}: TitleSheetProps) {
  const [kind, setKind] = useState(initialName.kind);
  const { control, handleSubmit, getValues } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { title: initialName.title },
  });
  const { close, sheetProps } = useSheetExit(onClose, () =>
    onDismiss({ title: getValues('title'), kind }),
  );
  const submit = handleSubmit(({ title }) =>
    close(() => onSubmit({ title, kind })),
  );
  return (
    <Sheet
      {...sheetProps}
      title={heading}
      footer={<Button label={submitLabel} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <SegmentedControl
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
    </Sheet>
  );
}
