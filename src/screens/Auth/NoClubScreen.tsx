import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { CreateClubSheet } from '../../components/Club/CreateClubSheet';
import { JoinClubSheet } from '../../components/Club/JoinClubSheet';
import { SettingsButton } from '../../components/Settings/SettingsButton';
import {
  Button,
  EmptyState,
  Screen,
  ScrollContent,
  TabHeader,
} from '../../components/ui';

export function NoClubScreen() {
  const [openSheet, setOpenSheet] = useState<'create' | 'join'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <Screen>
      <TabHeader title="Chalkline" actions={<SettingsButton />} />
      <ScrollContent>
        <EmptyState
          icon={Users}
          title="You’re not in a club"
          message="Exercises and plans belong to a club. Start your own, or join one that has invited you."
          action={{
            label: 'Create a club',
            onPress: () => setOpenSheet('create'),
          }}
        >
          <Button
            label="Join with an invite"
            variant="plain"
            onPress={() => setOpenSheet('join')}
          />
        </EmptyState>
      </ScrollContent>
      <CreateClubSheet isOpen={openSheet === 'create'} onClose={closeSheet} />
      <JoinClubSheet isOpen={openSheet === 'join'} onClose={closeSheet} />
    </Screen>
  );
}
