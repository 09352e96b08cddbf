import Trash from 'lucide-react-native/icons/trash';
import { ConflictCopies } from '../../components/Sync/ConflictCopies';
import { RefusedChanges } from '../../components/Sync/RefusedChanges';
import { SyncSummaryCard } from '../../components/Sync/SyncSummaryCard';
import { WaitingChanges } from '../../components/Sync/WaitingChanges';
import {
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../components/ui';
import type { ScreenProps } from '../../navigators/routeParameters';

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>) {
  return (
    <Screen>
      <ScreenHeader title="Sync" />
      <ScrollContent>
        <SyncSummaryCard />
        <RefusedChanges />
        <ConflictCopies />
        <WaitingChanges />
        <ListCard>
          <ListRow
            icon={Trash}
            title="Recently deleted"
            subtitle="Bring back an exercise, a plan or an event"
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </ListCard>
        <Text variant="caption" color="textSecondary" align="center">
          Everything is saved on this device first, so Chalkline works without a
          signal. When two edits cross, both are kept.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
