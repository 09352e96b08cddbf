import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { PromptLayout } from '../../components/Auth/PromptLayout';
import { RequestBanner } from '../../components/Auth/RequestBanner';
import { DeleteClubSheet } from '../../components/Club/DeleteClubSheet';
import { SoleAdminCard } from '../../components/Settings/SoleAdminCard';
import { Banner, Button, useConfirm } from '../../components/ui';
import type { Club } from '../../domain/documents/types';
import { useAdminClubs, useSoleAdminClubs } from '../../hooks/useAdminClubs';
import { useSyncNow } from '../../hooks/useApi';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequest } from '../../hooks/useRequest';
import { showFlash } from '../../services/flashMessage';

export function DeleteAccountScreen() {
  const user = useCurrentUser();
  const confirm = useConfirm();
  const syncNow = useSyncNow();
  const { deleteAccount } = useAuthActions();
  const { run, isPending, error } = useRequest();
  const soleAdminClubs = useSoleAdminClubs();
  const hasSubscription = useAdminClubs().some(
    club => club.subscriptionStatus === 'active',
  );
  const [clubToDelete, setClubToDelete] = useState<Club>();
  const isBlocked = soleAdminClubs.length > 0;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `The account ${user?.email} is deleted at once. This can’t be undone.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) {
      await run(async () => {
        // Sends waiting changes, and shows any club that has just lost its other admin.
        await syncNow();
        await deleteAccount();
        showFlash({ message: 'Your account was deleted' });
      });
    }
  }

  return (
    <PromptLayout
      headerTitle="Delete account"
      icon={UserX}
      title="Before you go"
      message="Your name, email, password and messages to support are deleted, and you leave all your clubs. The exercises and plans that you made stay with their clubs."
    >
      {isBlocked && (
        <Banner
          tone="yellow"
          message="A club needs an admin. Where you’re the only one, transfer admin or delete the club first."
        />
      )}
      {soleAdminClubs.map(club => (
        <SoleAdminCard
          key={club.id}
          club={club}
          onDelete={() => setClubToDelete(club)}
        />
      ))}
      {hasSubscription && (
        <Banner message="If you pay for a subscription, cancel it in the store too. Deleting your account doesn’t." />
      )}
      {error?.code !== 'sole_admin' && <RequestBanner error={error} />}
      <Button
        label="Delete my account"
        variant="danger"
        isDisabled={isBlocked}
        isLoading={isPending}
        onPress={confirmDeletion}
      />
      {clubToDelete && (
        <DeleteClubSheet
          club={clubToDelete}
          onClose={() => setClubToDelete(undefined)}
        />
      )}
    </PromptLayout>
  );
}
