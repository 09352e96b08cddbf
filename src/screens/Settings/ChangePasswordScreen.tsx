import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { PasswordForm } from '../../components/Auth/PasswordForm';
import { PromptLayout } from '../../components/Auth/PromptLayout';
import { TextLink } from '../../components/Auth/TextLink';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenCodeEntry } from '../../hooks/useOpenCodeEntry';
import type { ScreenProps } from '../../navigators/routeParameters';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const user = useCurrentUser();
  const openCodeEntry = useOpenCodeEntry('replace');
  // Saving changes `hasPassword`, which must not redraw the closing screen.
  const [hasPassword] = useState(user?.hasPassword);
  return (
    <PromptLayout
      headerTitle="Password"
      icon={LockKeyhole}
      title={hasPassword ? 'Change your password' : 'Set a password'}
      message={
        hasPassword
          ? 'Saving it signs you out on your other devices.'
          : 'You can then sign in without waiting for a code. Saving it signs you out on your other devices.'
      }
    >
      <PasswordForm
        needsCurrentPassword={hasPassword}
        forgotLink={
          user && (
            <TextLink
              label="Forgot?"
              accessibilityLabel="Forgot your password?"
              onPress={() => openCodeEntry(user.email, 'resetPassword')}
            />
          )
        }
        onSaved={navigation.goBack}
      />
    </PromptLayout>
  );
}
