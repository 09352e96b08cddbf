import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { TRIAL_DAY_COUNT } from '../../domain/access/clubAccess';
import { useAuthActions } from '../../hooks/useAuthActions';
import type { SheetProps } from '../ui';
import { ClubNameSheet } from './ClubNameSheet';

export function CreateClubSheet(
  sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>,
) {
  const { createClub } = useAuthActions();
  // A retry repeats the id, so that a lost response does not create two clubs.
  const [clubId, setClubId] = useState(() => createUuid());

  async function submitName(name: string) {
    await createClub({ id: clubId, name });
    setClubId(createUuid());
  }

  return (
    <ClubNameSheet
      {...sheetProps}
      title="New club"
      hint={`It has its own staff and library, and its own free ${TRIAL_DAY_COUNT} days.`}
      initialName=""
      submitLabel="Create club"
      onSubmit={submitName}
    />
  );
}
