import Mail from 'lucide-react-native/icons/mail';
import { getMemberName, listAdmins } from '../../domain/club/staff';
import { useMemberships } from '../../hooks/useMemberships';
import { useServices } from '../../hooks/useServices';
import { showFlash } from '../../services/flashMessage';
import { Avatar, Icon, ListCard, ListRow, Section, Text } from '../ui';

/** Tells a member who is not an admin whom to ask. */
export function AskAdminSection() {
  const { links } = useServices();
  const admins = listAdmins(useMemberships());

  function writeTo(email: string) {
    const address = email.split('@').map(encodeURIComponent).join('@');
    links
      .openUrl(`mailto:${address}`)
      .catch(() =>
        showFlash({ type: 'info', message: 'This device has no mail app.' }),
      );
  }

  return (
    <Section title="Ask your admin">
      <Text color="textSecondary">
        Only an admin can buy or change the club’s subscription.
      </Text>
      <ListCard>
        {admins.map(admin => (
          <ListRow
            key={admin.id}
            title={getMemberName(admin)}
            subtitle={admin.invitedEmail}
            leading={<Avatar name={getMemberName(admin)} />}
            trailing={<Icon icon={Mail} color="textSecondary" />}
            onPress={() => writeTo(admin.invitedEmail)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
