import { useConfirm } from '../components/ui';
import { getMemberName } from '../domain/club/staff';
import type { Membership } from '../domain/documents/types';
import { showFlash } from '../services/flashMessage';
import { useApi, useSyncNow } from './useApi';
import { useRequest } from './useRequest';

/** An admin's actions on a member or an invite. Each asks first if it must, and flashes its outcome. */
export function useStaffActions() {
  const api = useApi();
  const syncNow = useSyncNow();
  const confirm = useConfirm();
  const { run, isPending } = useRequest({ isErrorFlashed: true });

  function applyChange(sendChange: () => Promise<unknown>, message: string) {
    return run(async () => {
      await sendChange();
      await syncNow();
      showFlash({ message });
    });
  }

  async function transferAdmin(member: Membership) {
    const name = getMemberName(member);
    const isConfirmed = await confirm({
      title: `Transfer admin to ${name}?`,
      message:
        'They become the club’s owner, and can manage its staff and subscription or delete it. You stay an admin until you change your role or leave.',
      confirmLabel: 'Transfer admin',
    });
    if (isConfirmed) {
      await applyChange(
        () => api.memberships.changeRole(member.id, 'admin'),
        `${name} now owns the club`,
      );
    }
  }

  async function revokeMember(member: Membership) {
    const name = getMemberName(member);
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message:
        'The club disappears from their devices the next time they are online. What they created stays in the club.',
      confirmLabel: 'Remove from staff',
      isDestructive: true,
    });
    if (isConfirmed) {
      await applyChange(
        () => api.memberships.remove(member.id),
        `${name} was removed`,
      );
    }
  }

  return {
    isPending,
    transferAdmin,
    revokeMember,
    resendInvite: (invite: Membership) =>
      applyChange(
        () => api.memberships.resendInvite(invite.id),
        `Invite sent again to ${invite.invitedEmail}`,
      ),
    cancelInvite: (invite: Membership) =>
      applyChange(() => api.memberships.remove(invite.id), 'Invite cancelled'),
  };
}
