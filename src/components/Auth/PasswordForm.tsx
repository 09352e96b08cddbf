import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
} from '../../domain/account/schemas';
import { useApi, useSyncNow } from '../../hooks/useApi';
import { useRequest } from '../../hooks/useRequest';
import { showFlash } from '../../services/flashMessage';
import { Button, FormTextField } from '../ui';
import { RequestBanner } from './RequestBanner';

const CODE_TOO_OLD_MESSAGE =
  'Your code was used more than 15 minutes ago. Ask for a new one in Settings, under Password.';

interface PasswordFormProps {
  needsCurrentPassword?: boolean;
  /** Shown beside the label of the current password. */
  forgotLink?: ReactNode;
  onSaved: () => void;
}

export function PasswordForm({
  needsCurrentPassword,
  forgotLink,
  onSaved,
}: PasswordFormProps) {
  const api = useApi();
  const syncNow = useSyncNow();
  const { run, isPending, error } = useRequest();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: yupResolver(passwordChangeSchema),
    context: { needsCurrentPassword },
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const wrongPasswordError =
    error?.code === 'wrong_password' ? error : undefined;

  useEffect(() => {
    if (wrongPasswordError && needsCurrentPassword) {
      const { message } = wrongPasswordError;
      setError('currentPassword', { message }, { shouldFocus: true });
    } else if (wrongPasswordError) {
      setError('newPassword', { message: CODE_TOO_OLD_MESSAGE });
    }
  }, [wrongPasswordError, needsCurrentPassword, setError]);

  const submitPassword = handleSubmit(({ currentPassword, newPassword }) =>
    run(async () => {
      await api.account.changePassword({
        currentPassword: currentPassword || undefined,
        newPassword,
      });
      await syncNow();
      showFlash({ message: 'Password saved' });
      onSaved();
    }),
  );

  return (
    <>
      {needsCurrentPassword && (
        <FormTextField
          control={control}
          name="currentPassword"
          label="Current password"
          labelAccessory={forgotLink}
          isPassword
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <FormTextField
        control={control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => submitPassword()}
      />
      {!wrongPasswordError && <RequestBanner error={error} />}
      <Button
        label="Save password"
        isLoading={isPending}
        onPress={submitPassword}
      />
    </>
  );
}
