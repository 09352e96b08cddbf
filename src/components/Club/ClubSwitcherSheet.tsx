import Check from 'lucide-react-native/icons/check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { ROLE_LABELS } from '../../domain/club/staff';
import type { Club } from '../../domain/documents/types';
import { useActiveClub, useSetActiveClub } from '../../hooks/useActiveClub';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useClubs } from '../../hooks/useClubs';
import {
  Icon,
  ListRow,
  Sheet,
  type IconComponent,
  type SheetProps,
} from '../ui';
import { ClubCrest } from './ClubCrest';
import { CreateClubSheet } from './CreateClubSheet';
import { JoinClubSheet } from './JoinClubSheet';

const CREST_SIZE = 40;

function ActionIcon({ icon }: { icon: IconComponent }) {
  return (
    <View style={{ width: CREST_SIZE, alignItems: 'center' }}>
      <Icon icon={icon} />
    </View>
  );
}

function ClubRow({ club, onPress }: { club: Club; onPress: () => void }) {
  const { role, isExpired } = useClubAccess(club.id);
  const isActive = useActiveClub()?.id === club.id;
  return (
    <ListRow
      role="radio"
      aria-checked={isActive}
      title={club.name}
      subtitle={ROLE_LABELS[role] + (isExpired ? ' · Read-only' : '')}
      leading={<ClubCrest club={club} size={CREST_SIZE} />}
      trailing={isActive ? <Icon icon={Check} /> : null}
      onPress={onPress}
    />
  );
}

type Choice = 'switch' | 'create' | 'join';

/** Lists the user's clubs, and leads to creating or joining another. */
export function ClubSwitcherSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const clubs = useClubs();
  const setActiveClub = useSetActiveClub();
  const [choice, setChoice] = useState<Choice>();
  const [followingSheet, setFollowingSheet] = useState<Choice>();

  function handleClose() {
    setFollowingSheet(choice);
    setChoice(undefined);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !choice}
        onClose={handleClose}
        title="Your clubs"
        isFlush
      >
        {clubs.map(club => (
          <ClubRow
            key={club.id}
            club={club}
            onPress={() => {
              setActiveClub(club.id);
              setChoice('switch');
            }}
          />
        ))}
        <ListRow
          leading={<ActionIcon icon={Plus} />}
          title="Create another club"
          onPress={() => setChoice('create')}
        />
        <ListRow
          leading={<ActionIcon icon={MailOpen} />}
          title="Join with an invite"
          onPress={() => setChoice('join')}
        />
      </Sheet>
      <CreateClubSheet
        isOpen={followingSheet === 'create'}
        onClose={() => setFollowingSheet(undefined)}
      />
      <JoinClubSheet
        isOpen={followingSheet === 'join'}
        onClose={() => setFollowingSheet(undefined)}
      />
    </>
  );
}
