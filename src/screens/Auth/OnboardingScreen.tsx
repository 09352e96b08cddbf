import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { HeroLayout } from '../../components/Auth/HeroLayout';
import { ProfileFields } from '../../components/Auth/ProfileFields';
import { RequestBanner } from '../../components/Auth/RequestBanner';
import { JoinClubSheet } from '../../components/Club/JoinClubSheet';
import { Button, Column, FormTextField, Row } from '../../components/ui';
import { TRIAL_DAY_COUNT } from '../../domain/access/clubAccess';
import { onboardingSchema } from '../../domain/club/schemas';
import type { Sport } from '../../domain/documents/types';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useClubs } from '../../hooks/useClubs';
import { useRequest } from '../../hooks/useRequest';

export function OnboardingScreen() {
  const { createClub, updateProfile, signOut } = useAuthActions();
  const { run, isPending, error } = useRequest();
  const [clubId] = useState(() => createUuid());
  const [isJoinSheetOpen, setIsJoinSheetOpen] = useState(false);
  // An earlier attempt may have created or joined a club before it was interrupted.
  const needsClub = useClubs().every(club => club.id === clubId);
  const form = useForm({
    resolver: yupResolver(onboardingSchema),
    context: { needsClub },
    defaultValues: {
      displayName: '',
      clubName: '',
      defaultSport: 'football' as Sport,
    },
  });
  const sport = useWatch({ control: form.control, name: 'defaultSport' });

  const submitForm = form.handleSubmit(({ clubName, ...profile }) =>
    run(async () => {
      if (needsClub) {
        await createClub({ id: clubId, name: clubName });
      }
      await updateProfile(profile);
    }),
  );

  return (
    <HeroLayout
      sport={sport}
      title={needsClub ? 'Set up your club' : 'One last step'}
      subtitle={
        needsClub
          ? `Free for ${TRIAL_DAY_COUNT} days. No card, no commitment.`
          : 'Tell your staff who you are.'
      }
    >
      <FormProvider {...form}>
        <ProfileFields>
          {needsClub && (
            <FormTextField
              control={form.control}
              name="clubName"
              label="Club name"
              placeholder="Your club or team"
              autoCapitalize="words"
            />
          )}
        </ProfileFields>
      </FormProvider>
      <RequestBanner error={error} onRetry={submitForm} />
      <Column gap="xs">
        <Button
          label={needsClub ? 'Start free trial' : 'Continue'}
          isLoading={isPending}
          onPress={submitForm}
        />
        <Row isWrapping style={{ justifyContent: 'space-around' }}>
          <Button
            label="I have an invite"
            variant="plain"
            isCompact
            onPress={() => setIsJoinSheetOpen(true)}
          />
          <Button
            label="Sign out"
            variant="plain"
            isCompact
            onPress={signOut}
          />
        </Row>
      </Column>
      <JoinClubSheet
        isOpen={isJoinSheetOpen}
        onClose={() => setIsJoinSheetOpen(false)}
      />
    </HeroLayout>
  );
}
