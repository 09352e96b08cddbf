import { useNavigation, StackActions } from '@react-navigation/native';
import { getErrorMessage } from '../api/describeError';
import { useConfirm } from '../components/ui';
import { isSoleAdmin } from '../domain/club/staff';
import { showFlash } from '../services/flashMessage';
import { useActiveClub } from './useActiveClub';
import { useSyncNow } from './useApi';
import { useAuthActions } from './useAuthActions';
import { useCurrentUser } from './useCurrentUser';
import { useMemberships } from './useMemberships';
import { useRequest } from './useRequest';

/** Returns a function that leaves the active club after a question, and returns to the tabs. */
export function useLeaveClub(): () => Promise<void> {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const syncNow = useSyncNow();
  const { leaveClub } = useAuthActions();
  const { run } = useRequest({ isErrorFlashed: true });
  const clubName = useActiveClub()?.name;
  const userId = useCurrentUser()?.id;
  const memberships = useMemberships();
  const membership = memberships.find(item => item.userId === userId);

  return async () => {
    if (isSoleAdmin(memberships, userId)) {
      return showFlash({
        type: 'info',
        message: getErrorMessage('sole_admin'),
      });
    }
    const isConfirmed = await confirm({
      title: `Leave ${clubName}?`,
      message:
        'The club and your unsaved drafts in it disappear from your devices. What you saved stays in the club. To come back, you need a new invite.',
      confirmLabel: 'Leave club',
      isDestructive: true,
    });
    if (isConfirmed && membership) {
      await run(async () => {
        // Waiting changes can only be sent by a member.
        await syncNow();
        await leaveClub(membership);
        navigation.dispatch(StackActions.popTo('Tabs'));
        showFlash({ message: `You left ${clubName}` });
      });
    }
  };
}
