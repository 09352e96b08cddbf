import { yupResolver } from '@hookform/resolvers/yup';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { emailInputProps } from '../../components/Auth/emailInputProps';
import { PromptLayout } from '../../components/Auth/PromptLayout';
import { RequestBanner } from '../../components/Auth/RequestBanner';
import { RolePicker } from '../../components/Staff/RolePicker';
import { Button, FormTextField, useDiscardGuard } from '../../components/ui';
import { inviteSchema } from '../../domain/club/schemas';
import type { InviteRole } from '../../domain/club/staff';
import { useActiveClub } from '../../hooks/useActiveClub';
import { useApi, useSyncNow } from '../../hooks/useApi';
import { useRequest } from '../../hooks/useRequest';
import type { ScreenProps } from '../../navigators/routeParameters';
import { showFlash } from '../../services/flashMessage';

export function InviteStaffScreen({ navigation }: ScreenProps<'InviteStaff'>) {
  const api = useApi();
  const syncNow = useSyncNow();
  const club = useActiveClub();
  const { run, isPending, error } = useRequest();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(inviteSchema),
    defaultValues: { email: '', role: 'editor' as InviteRole },
  });
  const allowLeaving = useDiscardGuard(!!formState.dirtyFields.email);
  const duplicateError =
    error?.code === 'membership_exists' ? error : undefined;

  useEffect(() => {
    if (duplicateError) {
      showFlash({ type: 'danger', message: duplicateError.message });
      setError('email', {
        message: 'This address is a member, or has a pending invite.',
      });
    }
  }, [duplicateError, setError]);

  if (!club) {
    return null;
  }

  const submitInvite = handleSubmit(invite =>
    run(async () => {
      await api.invites.create(club.id, invite);
      await syncNow();
      showFlash({ message: `Invite sent to ${invite.email}` });
      allowLeaving();
      navigation.popTo('Staff');
    }),
  );

  return (
    <PromptLayout
      headerTitle="Invite staff"
      isModal
      icon={UserPlus}
      title="Plan together"
      message={`Staff see the whole club: every exercise, plan, note, event and team of ${club.name}. The invite lasts 14 days.`}
    >
      <FormTextField
        control={control}
        name="email"
        label="Their email"
        placeholder="coach@club.example"
        {...emailInputProps}
        autoComplete="off"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <RolePicker value={field.value} onChange={field.onChange} />
        )}
      />
      {!duplicateError && (
        <RequestBanner error={error} onRetry={submitInvite} />
      )}
      <Button
        label="Send invite"
        icon={Send}
        isLoading={isPending}
        onPress={submitInvite}
      />
    </PromptLayout>
  );
}
