import Armchair from 'lucide-react-native/icons/armchair';
import Shirt from 'lucide-react-native/icons/shirt';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserX from 'lucide-react-native/icons/user-x';
import type { Member } from '../../domain/matchDay/squad';
import {
  isBenchFull,
  moveToGroup,
  moveToPosition,
  type Group,
} from '../../domain/matchDay/squadEdits';
import { findByName } from '../../domain/team/roster';
import { MenuSheet } from '../ui';
import { PlayerPickerSheet } from './PlayerPickerSheet';
import type { LineUp } from './useLineUp';

/** What can be done with a player who is not starting. */
function MemberMenu({ lineUp, member }: { lineUp: LineUp; member: Member }) {
  const { squad, players, editSquad, clearSelection } = lineUp;
  const isSub = !!findByName(squad.subs, member.name);
  const isUnavailable = !!findByName(squad.unavailable, member.name);
  const isRostered = players.some(({ id }) => id === member.id);
  const vacancy = squad.positions.find(position => !position.member);
  const moveTo = (group: Group) => () =>
    editSquad(current => moveToGroup(current, member, group));
  return (
    <MenuSheet
      isOpen
      title={member.name}
      onClose={clearSelection}
      items={[
        vacancy &&
          !isUnavailable && {
            label: 'Add to the starting line-up',
            icon: Shirt,
            onPress: () =>
              editSquad(current =>
                moveToPosition(current, member, vacancy.token.id),
              ),
          },
        !isSub &&
          !isUnavailable &&
          !isBenchFull(squad) && {
            label: 'Add to the bench',
            icon: Armchair,
            onPress: moveTo('subs'),
          },
        isUnavailable
          ? {
              label: 'Mark as available',
              icon: UserCheck,
              // A typed name exists only while it is listed, so it returns to the bench.
              onPress: moveTo(isRostered ? 'reserves' : 'subs'),
            }
          : {
              label: 'Mark as unavailable',
              icon: UserX,
              onPress: moveTo('unavailable'),
            },
        isSub && {
          label: 'Leave out',
          icon: UserMinus,
          onPress: moveTo('reserves'),
        },
      ]}
    />
  );
}

/** The sheet for the position, the bench or the player that was tapped. */
export function SelectionSheet({ lineUp }: { lineUp: LineUp }) {
  const { selection, squad, editSquad, clearSelection } = lineUp;
  if (!selection) {
    return null;
  }
  if (selection.kind === 'member') {
    return <MemberMenu lineUp={lineUp} member={selection.member} />;
  }
  return (
    <PlayerPickerSheet
      squad={squad}
      position={selection.kind === 'position' ? selection.position : undefined}
      onEdit={editSquad}
      onClose={clearSelection}
    />
  );
}
