import { useState } from 'react';
import { getMemberName, type InviteRole } from '../../domain/club/staff';
import type { Membership } from '../../domain/documents/types';
import { useApi, useSyncNow } from '../../hooks/useApi';
import { useRequest } from '../../hooks/useRequest';
import { RequestBanner } from '../Auth/RequestBanner';
import { Button, Sheet } from '../ui';
import { RolePicker } from './RolePicker';

interface ChangeRoleSheetProps {
  membership: Membership;
  onClose: () => void;
}

/** Opens when it is mounted. Unmount it in `onClose`. */
export function ChangeRoleSheet({ membership, onClose }: ChangeRoleSheetProps) {
  const api = useApi();
  const syncNow = useSyncNow();
  const { run, isPending, error } = useRequest();
  const [isOpen, setIsOpen] = useState(true);
  const [role, setRole] = useState<InviteRole>(
    membership.role === 'viewer' ? 'viewer' : 'editor',
  );

  function saveRole() {
    return run(async () => {
      await api.memberships.changeRole(membership.id, role);
      await syncNow();
      setIsOpen(false);
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={getMemberName(membership)}
      footer={
        <Button label="Save role" isLoading={isPending} onPress={saveRole} />
      }
    >
      <RolePicker value={role} onChange={setRole} />
      <RequestBanner error={error} />
    </Sheet>
  );
}
