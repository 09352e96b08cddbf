import MailCheck from 'lucide-react-native/icons/mail-check';
import { useRef, useState } from 'react';
import { CodeInput, type CodeInputRef } from '../../components/Auth/CodeInput';
import { PromptLayout } from '../../components/Auth/PromptLayout';
import { RequestBanner } from '../../components/Auth/RequestBanner';
import { Button, Column, Text } from '../../components/ui';
import { CODE_LENGTH } from '../../domain/account/schemas';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useEmailCodes, type CodePurpose } from '../../hooks/useEmailCodes';
import { useRequest } from '../../hooks/useRequest';
import type { ScreenProps } from '../../navigators/routeParameters';
import { showFlash } from '../../services/flashMessage';

const HEADER_TITLES: Record<CodePurpose, string> = {
  signIn: 'Sign in',
  resetPassword: 'Reset password',
  confirmEmail: 'Confirm your email',
};

export function EnterCodeScreen({
  navigation,
  route,
}: ScreenProps<'EnterCode'>) {
  const { email, purpose } = route.params;
  const isSignedIn = useCurrentUser() !== undefined;
  const { requestCode, verifyCode } = useEmailCodes();
  const verification = useRequest();
  const resending = useRequest();
  const [code, setCode] = useState('');
  const codeInputRef = useRef<CodeInputRef>(null);

  // A new sign-in replaces the whole stack, so only a signed-in user goes back.
  function handleVerified() {
    if (isSignedIn) {
      navigation.goBack();
    }
    if (purpose === 'confirmEmail') {
      showFlash({ message: 'Email confirmed' });
    }
  }

  function submitCode(filledCode: string) {
    return verification.run(() =>
      verifyCode({ email, code: filledCode }, handleVerified),
    );
  }

  function handleCodeChange(typedCode: string) {
    setCode(typedCode);
    verification.clearError();
    if (typedCode.length === CODE_LENGTH) {
      void submitCode(typedCode);
    }
  }

  function resendCode() {
    return resending.run(async () => {
      await requestCode(email, purpose);
      codeInputRef.current?.setValue('');
      showFlash({ message: 'A new code is on its way' });
    });
  }

  return (
    <PromptLayout
      headerTitle={HEADER_TITLES[purpose]}
      icon={MailCheck}
      title="Check your inbox"
      message={
        <>
          Enter the {CODE_LENGTH}-digit code that we sent to{' '}
          <Text variant="bodyBold">{email}</Text>
          {purpose === 'confirmEmail'
            ? '. It lasts 15 minutes.'
            : ', or open the link in that mail on this device. Both last 15 minutes.'}
        </>
      }
    >
      <CodeInput
        ref={codeInputRef}
        isInvalid={verification.error?.code === 'invalid_code'}
        onChange={handleCodeChange}
      />
      <RequestBanner error={verification.error ?? resending.error} />
      <Column gap="xs">
        <Button
          label="Continue"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
        <Button
          label="Send a new code"
          variant="plain"
          isLoading={resending.isPending}
          onPress={resendCode}
        />
      </Column>
    </PromptLayout>
  );
}
