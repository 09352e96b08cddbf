import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import Volleyball from 'lucide-react-native/icons/volleyball';
import { ReminderSettingsRow } from '../../components/Calendar/ReminderSettingsRow';
import { ExportRow } from '../../components/Club/ExportRow';
import { ConfirmEmailBanner } from '../../components/Settings/ConfirmEmailBanner';
import { ThemeRow } from '../../components/Settings/ThemeRow';
import { MyTeamsRow } from '../../components/Teams/MyTeamsRow';
import {
  Avatar,
  Columns,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
} from '../../components/ui';
import { SPORT_LABELS } from '../../domain/sports';
import { useActiveClub } from '../../hooks/useActiveClub';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignOut } from '../../hooks/useSignOut';
import type { ScreenProps } from '../../navigators/routeParameters';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const user = useCurrentUser();
  const club = useActiveClub();
  const { isAdmin } = useClubAccess();
  const signOut = useSignOut();
  if (!user) {
    return null;
  }

  const preferences = (
    <>
      <ListCard>
        <ListRow
          title={user.displayName}
          subtitle={user.email}
          leading={<Avatar name={user.displayName} size={48} />}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListCard>
      <ConfirmEmailBanner />
      <Section title="Preferences">
        <ListCard>
          <ListRow
            icon={Volleyball}
            title="Default sport"
            value={SPORT_LABELS[user.defaultSport]}
            onPress={() => navigation.navigate('Profile')}
          />
          {club && <MyTeamsRow />}
          <ReminderSettingsRow />
          <ThemeRow />
        </ListCard>
      </Section>
    </>
  );

  const account = (
    <>
      <Section title="Help and data">
        <ListCard>
          <ListRow
            icon={LifeBuoy}
            title="Contact support"
            onPress={() => navigation.navigate('Support')}
          />
          {club && isAdmin && <ExportRow key={club.id} club={club} />}
        </ListCard>
      </Section>
      <Section title="Account">
        <ListCard>
          <ListRow
            icon={KeyRound}
            title="Password"
            value={user.hasPassword ? undefined : 'Not set'}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon={LogOut}
            title="Sign out"
            trailing={null}
            onPress={signOut}
          />
          <ListRow
            icon={UserX}
            title="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </Section>
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent isFullWidth>
        <Columns first={preferences} second={account} />
      </ScrollContent>
    </Screen>
  );
}
