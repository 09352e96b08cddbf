import { describeSubscription } from '../domain/club/subscription';
import type { Club } from '../domain/documents/types';
import { useClubAccess } from './useClubAccess';
import { useLocale } from './useLocale';

export function useSubscriptionDescription(club: Club) {
  const access = useClubAccess(club.id);
  const { formatDate } = useLocale();
  return describeSubscription(club, access, date => formatDate(date, 'full'));
}
