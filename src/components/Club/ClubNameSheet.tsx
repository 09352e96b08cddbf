import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { clubSchema } from '../../domain/club/schemas';
import { useRequest } from '../../hooks/useRequest';
import { RequestBanner } from '../Auth/RequestBanner';
import { Button, FormTextField, Sheet, type SheetProps } from '../ui';

interface ClubNameSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title'
> {
  hint: string;
  initialName: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<unknown>;
}

/** Asks for a club's name. What was typed stays until it is submitted. */
export function ClubNameSheet({
  isOpen,
  onClose,
  title,
  hint,
  initialName,
  submitLabel,
  onSubmit,
}: ClubNameSheetProps) {
  const { run, isPending, error, clearError } = useRequest();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(clubSchema),
    values: { clubName: initialName },
  });

  const submitName = handleSubmit(({ clubName }) =>
    run(async () => {
      await onSubmit(clubName);
      setIsSubmitted(true);
    }),
  );

  function handleClose() {
    if (isSubmitted) {
      reset();
    }
    setIsSubmitted(false);
    clearError();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen && !isSubmitted}
      onClose={handleClose}
      title={title}
      footer={
        <Button
          label={submitLabel}
          isLoading={isPending}
          onPress={submitName}
        />
      }
    >
      <FormTextField
        control={control}
        name="clubName"
        label="Club name"
        hint={hint}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
      <RequestBanner error={error} />
    </Sheet>
  );
}
