import type { ClubDocument } from '../../domain/documents/types';
import { useClubs } from '../../hooks/useClubs';
import { useFormatInstant } from './useFormatInstant';

function getChangeVerb({ deleted, version }: ClubDocument): string {
  if (deleted) {
    return 'Deleted';
  }
  return version === 0 ? 'Created' : 'Edited';
}

/** Returns a function that gives "Edited today, 18:04" for a queued document. */
export function useDescribeChange(): (document: ClubDocument) => string {
  const clubs = useClubs();
  const formatInstant = useFormatInstant();
  return document => {
    const change = `${getChangeVerb(document)} ${formatInstant(document.updatedAt)}`;
    const club = clubs.find(({ id }) => id === document.clubId);
    return club && clubs.length > 1 ? `${change} · ${club.name}` : change;
  };
}
