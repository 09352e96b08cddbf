import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { profileSchema } from '../../domain/account/schemas';
import type { User } from '../../domain/documents/types';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useClubs } from '../../hooks/useClubs';
import type { InviteSummary } from '../../hooks/useInviteSummary';
import { useRequest } from '../../hooks/useRequest';
import { showFlash } from '../../services/flashMessage';
import { Button } from '../ui';
import { ProfileFields } from './ProfileFields';
import { RequestBanner } from './RequestBanner';

interface AcceptInviteFormProps {
  token: string;
  invite: InviteSummary;
  user: User;
  onJoined: () => void;
}

/** Joins a club. A newcomer also gives a name and a sport, in place of onboarding. */
export function AcceptInviteForm({
  token,
  invite,
  user,
  onJoined,
}: AcceptInviteFormProps) {
  const { acceptInvite, updateProfile } = useAuthActions();
  const { run, isPending, error } = useRequest();
  const isMember = useClubs().some(club => club.id === invite.clubId);
  const [isNewcomer] = useState(user.displayName === '');
  const form = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: {
      displayName: user.displayName,
      defaultSport: user.defaultSport,
    },
  });

  const submitForm = form.handleSubmit(profile =>
    run(async () => {
      // The name goes first, so that the staff never see a nameless member.
      if (isNewcomer) {
        await updateProfile(profile);
      }
      // A token works once, and an attempt whose response was lost has used it.
      if (!isMember) {
        await acceptInvite(token);
      }
      showFlash({ message: `Welcome to ${invite.clubName}` });
      onJoined();
    }),
  );

  return (
    <FormProvider {...form}>
      {isNewcomer && <ProfileFields />}
      <RequestBanner error={error} />
      <Button
        label="Join the staff"
        isLoading={isPending}
        onPress={submitForm}
      />
    </FormProvider>
  );
}
