import { useNavigation } from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import moment from 'moment';
import type { User } from '../../domain/documents/types';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenCodeEntry } from '../../hooks/useOpenCodeEntry';
import { Banner } from '../ui';

/** Sign-up mails a code that lasts 15 minutes. The rest is time to fetch it. */
const SIGN_UP_CODE_REUSE_MINUTES = 10;

export function ConfirmEmailBanner() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const openCodeEntry = useOpenCodeEntry('push');

  function startConfirmation({ email, createdAt }: User) {
    if (moment().diff(createdAt, 'minutes') < SIGN_UP_CODE_REUSE_MINUTES) {
      navigation.navigate('EnterCode', { email, purpose: 'confirmEmail' });
    } else {
      void openCodeEntry(email, 'confirmEmail');
    }
  }

  if (!user || user.isEmailConfirmed) {
    return null;
  }
  return (
    <Banner
      tone="yellow"
      icon={MailWarning}
      message="Your email isn’t confirmed yet."
      action={{ label: 'Confirm', onPress: () => startConfirmation(user) }}
    />
  );
}
