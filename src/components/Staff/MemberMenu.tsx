import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { getMemberName, isSoleAdmin } from '../../domain/club/staff';
import type { Membership } from '../../domain/documents/types';
import { useActiveClub } from '../../hooks/useActiveClub';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useLeaveClub } from '../../hooks/useLeaveClub';
import { useMemberships } from '../../hooks/useMemberships';
import type { useStaffActions } from '../../hooks/useStaffActions';
import { MenuSheet, type MenuItem } from '../ui';
import { ChangeRoleSheet } from './ChangeRoleSheet';

interface MemberMenuProps {
  /** The menu is open while it is defined. */
  membership: Membership | undefined;
  actions: ReturnType<typeof useStaffActions>;
  onClose: () => void;
}

/** What the user can do with a member, an invite, or their own membership. */
export function MemberMenu({ membership, actions, onClose }: MemberMenuProps) {
  const userId = useCurrentUser()?.id;
  const ownerId = useActiveClub()?.ownerId;
  const { isAdmin } = useClubAccess();
  const isOnlyAdmin = isSoleAdmin(useMemberships(), userId);

  const leaveClub = useLeaveClub();
  const guardEdit = useEditGuard();
  const [roleMembership, setRoleMembership] = useState<Membership>();

  function listItems(member: Membership): (MenuItem | false)[] {
    const changeRole = {
      label: 'Change role',
      icon: UserCog,
      onPress: () => setRoleMembership(member),
    };
    if (member.status === 'invited') {
      return [
        {
          label: 'Resend invite',
          description: 'The earlier link stops working.',
          icon: Send,
          onPress: () => guardEdit(() => actions.resendInvite(member)),
        },
        changeRole,
        {
          label: 'Cancel invite',
          icon: MailX,
          isDestructive: true,
          onPress: () => actions.cancelInvite(member),
        },
      ];
    }
    if (member.userId === userId) {
      return [
        isAdmin && !isOnlyAdmin && changeRole,
        {
          label: 'Leave club',
          description: isOnlyAdmin ? 'Transfer admin to someone first.' : '',
          icon: LogOut,
          isDestructive: true,
          onPress: leaveClub,
        },
      ];
    }
    return [
      changeRole,
      member.userId !== ownerId && {
        label: 'Transfer admin',
        icon: Crown,
        onPress: () => actions.transferAdmin(member),
      },
      {
        label: 'Remove from staff',
        icon: UserMinus,
        isDestructive: true,
        onPress: () => actions.revokeMember(member),
      },
    ];
  }

  return (
    <>
      <MenuSheet
        isOpen={membership !== undefined}
        onClose={onClose}
        title={membership ? getMemberName(membership) : ''}
        items={membership ? listItems(membership) : []}
      />
      {roleMembership && (
        <ChangeRoleSheet
          membership={roleMembership}
          onClose={() => setRoleMembership(undefined)}
        />
      )}
    </>
  );
}
