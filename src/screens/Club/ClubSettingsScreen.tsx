import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useState } from 'react';
import { ClubNameSheet } from '../../components/Club/ClubNameSheet';
import { CrestCard } from '../../components/Club/CrestCard';
import { DeleteClubSheet } from '../../components/Club/DeleteClubSheet';
import { ExportRow } from '../../components/Club/ExportRow';
import { OfflineBanner } from '../../components/Club/OfflineBanner';
import {
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/ui';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../domain/club/staff';
import type { Club } from '../../domain/documents/types';
import { useActiveClub } from '../../hooks/useActiveClub';
import { useApi, useSyncNow } from '../../hooks/useApi';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useLeaveClub } from '../../hooks/useLeaveClub';
import type { ScreenProps } from '../../navigators/routeParameters';

function AdminSettings({ club }: { club: Club }) {
  const api = useApi();
  const syncNow = useSyncNow();
  const [isRenaming, setIsRenaming] = useState(false);

  async function renameClub(name: string) {
    await api.clubs.rename(club.id, name);
    await syncNow();
  }

  return (
    <>
      <CrestCard club={club} />
      <ListCard>
        <ListRow
          icon={Pencil}
          title="Rename club"
          subtitle={club.name}
          onPress={() => setIsRenaming(true)}
        />
        <ExportRow club={club} />
      </ListCard>
      <ClubNameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Rename club"
        hint="Your staff see it, and it is printed on your PDFs."
        initialName={club.name}
        submitLabel="Save name"
        onSubmit={renameClub}
      />
    </>
  );
}

export function ClubSettingsScreen({
  navigation,
}: ScreenProps<'ClubSettings'>) {
  const club = useActiveClub();
  const { role, isAdmin } = useClubAccess();
  const leaveClub = useLeaveClub();
  // Held apart from the active club, which changes when this one is deleted.
  const [clubToDelete, setClubToDelete] = useState<Club>();

  function handleDeletionClose(isDeleted: boolean) {
    setClubToDelete(undefined);
    if (isDeleted) {
      navigation.popTo('Tabs');
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Club settings" />
      <ScrollContent>
        <OfflineBanner consequence="Changing the club needs a connection." />
        {club && isAdmin && <AdminSettings key={club.id} club={club} />}
        <ListCard>
          <ListRow
            icon={UserCog}
            title={`Your role: ${ROLE_LABELS[role]}`}
            subtitle={ROLE_DESCRIPTIONS[role]}
          />
          <ListRow
            icon={LogOut}
            title="Leave club"
            isDestructive
            onPress={leaveClub}
          />
          {isAdmin && (
            <ListRow
              icon={Trash2}
              title="Delete club"
              isDestructive
              onPress={() => setClubToDelete(club)}
            />
          )}
        </ListCard>
      </ScrollContent>
      {clubToDelete && (
        <DeleteClubSheet club={clubToDelete} onClose={handleDeletionClose} />
      )}
    </Screen>
  );
}
