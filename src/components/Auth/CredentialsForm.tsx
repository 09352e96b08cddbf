import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  credentialsSchema,
  emailSchema,
  MIN_PASSWORD_LENGTH,
} from '../../domain/account/schemas';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useEmailCodes, type CodePurpose } from '../../hooks/useEmailCodes';
import { useRequest } from '../../hooks/useRequest';
import { Button, Column, FormTextField, SegmentedControl } from '../ui';
import { emailInputProps } from './emailInputProps';
import { RequestBanner } from './RequestBanner';
import { TextLink } from './TextLink';

const MODES = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'signUp', label: 'Create account' },
] as const;

type Mode = (typeof MODES)[number]['value'];

/** Signs in or signs up with a password, or asks for a mailed code. */
export function CredentialsForm({ invitedEmail }: { invitedEmail?: string }) {
  const navigation = useNavigation();
  const authActions = useAuthActions();
  const { requestCode } = useEmailCodes();
  const passwordRequest = useRequest();
  const codeRequest = useRequest();
  const [mode, setMode] = useState<Mode>('signIn');
  const { control, handleSubmit, trigger, getValues, setValue, setFocus } =
    useForm({
      resolver: yupResolver(credentialsSchema),
      defaultValues: { email: '', password: '' },
    });
  const isSignUp = mode === 'signUp';

  useEffect(() => {
    if (invitedEmail) {
      setValue('email', invitedEmail);
      setMode('signUp');
    }
  }, [invitedEmail, setValue]);

  function clearRequestErrors() {
    passwordRequest.clearError();
    codeRequest.clearError();
  }

  const submitCredentials = handleSubmit(credentials => {
    clearRequestErrors();
    return passwordRequest.run(() => authActions[mode](credentials));
  });

  async function sendCode(purpose: CodePurpose) {
    clearRequestErrors();
    if (await trigger('email', { shouldFocus: true })) {
      const email = emailSchema.cast(getValues('email'));
      await codeRequest.run(async () => {
        await requestCode(email, purpose);
        navigation.navigate('EnterCode', { email, purpose });
      });
    }
  }

  return (
    <>
      <SegmentedControl
        options={MODES}
        value={mode}
        onChange={chosenMode => {
          clearRequestErrors();
          setMode(chosenMode);
        }}
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@club.example"
        {...emailInputProps}
        autoComplete="email"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        placeholder={
          isSignUp
            ? `At least ${MIN_PASSWORD_LENGTH} characters`
            : 'Your password'
        }
        labelAccessory={
          !isSignUp && (
            <TextLink
              label="Forgot?"
              accessibilityLabel="Forgot your password?"
              onPress={() => sendCode('resetPassword')}
            />
          )
        }
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={() => submitCredentials()}
      />
      <RequestBanner
        error={passwordRequest.error}
        onRetry={submitCredentials}
      />
      <RequestBanner error={codeRequest.error} />
      <Column gap="sm">
        <Button
          label={isSignUp ? 'Create account' : 'Sign in'}
          isLoading={passwordRequest.isPending}
          onPress={submitCredentials}
        />
        <Button
          label="Email me a sign-in link"
          variant="secondary"
          icon={Mail}
          isLoading={codeRequest.isPending}
          onPress={() => sendCode('signIn')}
        />
      </Column>
    </>
  );
}
