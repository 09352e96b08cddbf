import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { PasswordForm } from '../../components/Auth/PasswordForm';
import { PromptLayout } from '../../components/Auth/PromptLayout';
import { Button } from '../../components/ui';
import { useClearOnClose } from '../../hooks/useClearOnClose';
import type { ScreenProps } from '../../navigators/routeParameters';
import {
  PASSWORD_PROMPT,
  type PasswordPrompt,
} from '../../store/pendingActions';

const MESSAGES: Record<PasswordPrompt, string> = {
  forgotten:
    'You’re signed in. Saving a new password signs you out on your other devices.',
  cleared:
    'Your address is now confirmed. The earlier password was set before that, so we removed it to keep your account yours alone.',
};

export function NewPasswordScreen({
  navigation,
  route,
}: ScreenProps<'NewPassword'>) {
  useClearOnClose(PASSWORD_PROMPT);
  return (
    <PromptLayout
      headerTitle="Password"
      isModal
      icon={LockKeyhole}
      title="Choose a new password"
      message={MESSAGES[route.params.reason]}
    >
      <PasswordForm onSaved={navigation.goBack} />
      <Button label="Not now" variant="plain" onPress={navigation.goBack} />
    </PromptLayout>
  );
}
