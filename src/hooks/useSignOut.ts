import { useConfirm } from '../components/ui/ConfirmProvider';
import { formatCount } from '../domain/text';
import { selectSyncStatus } from '../store/selectors/syncStatus';
import { SUPPORT_OUTBOX } from '../store/thunks/supportOutbox';
import { useAuthActions } from './useAuthActions';
import { useDataLayer } from './useDataLayer';

/** Returns a function that signs out, after a warning if anything is unsent. */
export function useSignOut(): () => Promise<void> {
  const { store, persistence } = useDataLayer();
  const { signOut } = useAuthActions();
  const confirm = useConfirm();

  return async () => {
    const { waitingCount, rejectedCount } = selectSyncStatus(store.getState());
    const messages = persistence.user?.values.get(SUPPORT_OUTBOX) ?? [];
    const unsentCount = waitingCount + rejectedCount + messages.length;
    const isConfirmed =
      unsentCount === 0 ||
      (await confirm({
        title: `${formatCount(unsentCount, 'change')} not sent yet`,
        message:
          'Unsent changes exist only on this device. If you sign out now, nobody else sees them until you sign in here again with the same account.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) {
      signOut();
    }
  };
}
