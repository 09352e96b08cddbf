import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import { ClubCard } from '../../components/Club/ClubCard';
import { ConfirmEmailBanner } from '../../components/Settings/ConfirmEmailBanner';
import { SettingsButton } from '../../components/Settings/SettingsButton';
import { StaffCard } from '../../components/Staff/StaffCard';
import { SyncStatusBadge } from '../../components/Sync/SyncStatusBadge';
import {
  Columns,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  TabHeader,
} from '../../components/ui';
import type { Club } from '../../domain/documents/types';
import { useActiveClub } from '../../hooks/useActiveClub';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useSubscriptionDescription } from '../../hooks/useSubscriptionDescription';
import { useTeams } from '../../hooks/useTeams';

const MAX_LISTED_TEAM_COUNT = 3;

function formatTeamNames(names: string[]): string {
  if (names.length === 0) {
    return 'Squads for line-ups and team sheets';
  }
  const listedNames = names.slice(0, MAX_LISTED_TEAM_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_TEAM_COUNT;
  return otherCount > 0 ? `${listedNames} and ${otherCount} more` : listedNames;
}

function ClubMenu({ club }: { club: Club }) {
  const navigation = useNavigation();
  const { isAdmin, isExpired } = useClubAccess();
  const subscription = useSubscriptionDescription(club);
  const teams = useTeams();
  return (
    <ListCard>
      <ListRow
        icon={Shirt}
        title="Teams"
        subtitle={formatTeamNames(teams.map(team => team.name))}
        onPress={() => navigation.navigate('Teams')}
      />
      <ListRow
        icon={CreditCard}
        title="Subscription"
        subtitle={`${subscription.label} · ${subscription.title}`}
        isDestructive={isExpired}
        onPress={() => navigation.navigate('Subscription')}
      />
      <ListRow
        icon={Shield}
        title="Club settings"
        subtitle={isAdmin ? 'Name, crest and data' : 'Your role, or leaving'}
        onPress={() => navigation.navigate('ClubSettings')}
      />
      <ListRow
        icon={ArchiveRestore}
        title="Recently deleted"
        subtitle="Bring back exercises, plans and events"
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </ListCard>
  );
}

export function ClubScreen() {
  const club = useActiveClub();
  return (
    <Screen>
      <TabHeader
        title="Club"
        actions={
          <>
            <SyncStatusBadge />
            <SettingsButton />
          </>
        }
      />
      {club && (
        <ScrollContent isFullWidth>
          <Columns
            first={
              <>
                <ClubCard club={club} />
                <StaffCard />
              </>
            }
            second={
              <>
                <ClubMenu club={club} />
                <ConfirmEmailBanner />
              </>
            }
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
