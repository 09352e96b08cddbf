import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { RequestBanner } from '../../components/Auth/RequestBanner';
import {
  Button,
  Field,
  FormTextField,
  PickerField,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
  useDiscardGuard,
} from '../../components/ui';
import {
  profileSchema,
  type ProfileFormValues,
} from '../../domain/account/schemas';
import { SPORT_LABELS, SPORTS } from '../../domain/sports';
import { useActiveSport } from '../../hooks/useActiveSport';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequest } from '../../hooks/useRequest';
import type { ScreenProps } from '../../navigators/routeParameters';
import { showFlash } from '../../services/flashMessage';

const SPORT_OPTIONS = SPORTS.map(value => ({
  value,
  label: SPORT_LABELS[value],
}));

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const user = useCurrentUser();
  const { updateProfile } = useAuthActions();
  const [, setActiveSport] = useActiveSport();
  const { run, isPending, error } = useRequest();
  const { control, handleSubmit, formState } = useForm<ProfileFormValues>({
    resolver: yupResolver(profileSchema),
    defaultValues: {
      displayName: user?.displayName,
      defaultSport: user?.defaultSport,
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitProfile = handleSubmit(profile =>
    run(async () => {
      await updateProfile(profile);
      if (profile.defaultSport !== user?.defaultSport) {
        setActiveSport(profile.defaultSport);
      }
      showFlash({ message: 'Profile saved' });
      allowLeaving();
      navigation.goBack();
    }),
  );

  return (
    <Screen>
      <ScreenHeader
        title="Profile"
        actions={
          <Button
            label="Save"
            isCompact
            isLoading={isPending}
            onPress={submitProfile}
          />
        }
      />
      <ScrollContent>
        <RequestBanner error={error} onRetry={submitProfile} />
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          hint="The staff of your clubs see it."
          autoComplete="name"
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="defaultSport"
          render={({ field }) => (
            <PickerField
              label="Default sport"
              hint="Home and new exercises start with it."
              options={SPORT_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Field label="Email" hint="Sign-in codes and invites go to it.">
          <Text variant="bodyBold" selectable>
            {user?.email}
          </Text>
        </Field>
      </ScrollContent>
    </Screen>
  );
}
