import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenCodeEntry } from '../../hooks/useOpenCodeEntry';
import { Banner } from '../ui';

export function ConfirmEmailBanner() {
  const user = useCurrentUser();
  const openCodeEntry = useOpenCodeEntry('push');
  if (!user || user.isEmailConfirmed) {
    return null;
  }
  return (
    <Banner
      tone="yellow"
      icon={MailWarning}
      message="Your email isn’t confirmed yet."
      action={{
        label: 'Confirm',
        onPress: () => openCodeEntry(user.email, 'confirmEmail'),
      }}
    />
  );
}
