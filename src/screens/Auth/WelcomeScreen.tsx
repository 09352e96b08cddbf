import MailOpen from 'lucide-react-native/icons/mail-open';
import { CredentialsForm } from '../../components/Auth/CredentialsForm';
import { HeroLayout } from '../../components/Auth/HeroLayout';
import { Banner } from '../../components/ui';
import { useInviteSummary } from '../../hooks/useInviteSummary';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import {
  PENDING_DOCUMENT_LINK,
  PENDING_INVITE_TOKEN,
} from '../../store/pendingActions';

export function WelcomeScreen() {
  const [inviteToken, setInviteToken] = usePersistedValue(PENDING_INVITE_TOKEN);
  const [documentLink] = usePersistedValue(PENDING_DOCUMENT_LINK);
  const { invite, error } = useInviteSummary(inviteToken);

  function renderLinkNotice() {
    if (error?.code === 'invite_expired') {
      return (
        <Banner
          tone="yellow"
          message={error.message}
          action={{ label: 'OK', onPress: () => setInviteToken(undefined) }}
        />
      );
    }
    if (inviteToken) {
      return (
        <Banner
          tone="green"
          icon={MailOpen}
          message={`You’re invited to ${invite?.clubName ?? 'a club'}. Create an account or sign in to join.`}
        />
      );
    }
    return (
      documentLink && (
        <Banner
          tone="blue"
          message="Sign in to open what was shared with you."
        />
      )
    );
  }

  return (
    <HeroLayout subtitle="Draw it. Plan it. Take it to training.">
      {renderLinkNotice()}
      <CredentialsForm invitedEmail={invite?.invitedEmail} />
    </HeroLayout>
  );
}
