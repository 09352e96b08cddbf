import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useEffectEvent } from 'react';
import { PromptLayout } from '../../components/Auth/PromptLayout';
import { RequestBanner } from '../../components/Auth/RequestBanner';
import { Banner, Button, Column, Text } from '../../components/ui';
import type { User } from '../../domain/documents/types';
import { formatCount } from '../../domain/text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useEmailCodes } from '../../hooks/useEmailCodes';
import { useRequest } from '../../hooks/useRequest';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigators/routeParameters';
import { showFlash } from '../../services/flashMessage';

/** Uses a mailed link. A signed-in user is asked first, since the link may be another account's. */
export function SignInLinkScreen({
  navigation,
  route,
}: ScreenProps<'SignInLink'>) {
  const { token } = route.params;
  const currentUser = useCurrentUser();
  const { waitingCount, rejectedCount } = useSyncStatus();
  const { verifyCode } = useEmailCodes();
  const { run, isPending, error, clearError } = useRequest();
  const unsentCount = waitingCount + rejectedCount;
  const isLinkInvalid = error?.code === 'invalid_code';

  // Another user's sign-in replaces the whole stack.
  function handleVerified(user: User) {
    if (user.id === currentUser?.id) {
      navigation.goBack();
    }
    if (currentUser) {
      showFlash({ message: `Signed in as ${user.email}` });
    }
  }

  const submitToken = () => run(() => verifyCode({ token }, handleVerified));

  const handleNewToken = useEffectEvent(() =>
    currentUser ? clearError() : submitToken(),
  );
  useEffect(() => {
    void handleNewToken();
  }, [token]);

  return (
    <PromptLayout
      headerTitle="Sign-in link"
      isModal
      icon={KeyRound}
      title={currentUser ? 'Use this link?' : 'Signing you in'}
      message={
        currentUser ? (
          <>
            You’re signed in as{' '}
            <Text variant="bodyBold">{currentUser.email}</Text>. If the link was
            sent to another address, this device switches to that account.
          </>
        ) : (
          'A link works once, within 15 minutes of being sent.'
        )
      }
    >
      {unsentCount > 0 && (
        <Banner
          tone="yellow"
          message={`${formatCount(unsentCount, 'change')} not sent yet. After a switch they wait on this device until you sign in again.`}
        />
      )}
      <RequestBanner error={error} />
      <Column gap="sm">
        {!isLinkInvalid && (
          <Button
            label={error ? 'Try again' : 'Continue'}
            isLoading={isPending}
            onPress={submitToken}
          />
        )}
        <Button
          label={currentUser ? 'Stay signed in' : 'Back to sign-in'}
          variant="secondary"
          isDisabled={isPending}
          onPress={navigation.goBack}
        />
      </Column>
    </PromptLayout>
  );
}
