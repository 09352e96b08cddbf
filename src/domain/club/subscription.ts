import { getAccessEndMs, type ClubAccess } from '../access/clubAccess';
import type { Club } from '../documents/types';
import { formatCount } from '../text';

export interface SubscriptionDescription {
  /** One or two words, for a badge. */
  label: string;
  title: string;
  detail: string;
}

export function describeSubscription(
  club: Club,
  { subscriptionStatus, trialDaysLeft = 0 }: ClubAccess,
  formatDate: (date: Date) => string,
): SubscriptionDescription {
  const endMs = getAccessEndMs(club);
  const until = endMs ? ` until ${formatDate(new Date(endMs))}` : '';
  switch (subscriptionStatus) {
    case 'trial':
      return {
        label: 'Free trial',
        title: `${formatCount(trialDaysLeft, 'day')} left`,
        detail: `Everything is included${until}. Nothing is charged unless you subscribe.`,
      };
    case 'active':
      return {
        label: 'Active',
        title: 'Subscribed',
        detail: `Your whole staff is covered${until}.`,
      };
    case 'canceled':
      return {
        label: 'Cancelled',
        title: 'Won’t renew',
        detail: `You can keep editing${until}. After that, everything stays readable.`,
      };
    case 'expired':
      return {
        label: 'Read-only',
        title: club.subscriptionExpiresAt
          ? 'Your subscription has ended'
          : 'Your free trial has ended',
        detail:
          'Nothing is deleted: you can still open, run and export everything. Creating and editing need a subscription.',
      };
  }
}

/**
 * The clubs that a receipt from the store may belong to, most likely first. A receipt
 * serves the first club that it is sent for, so no choice is made between unpaid clubs.
 */
export function listReceiptClubs(
  adminClubs: readonly Club[],
  lastPurchaseClubId: string | undefined,
): Club[] {
  if (adminClubs.length === 1) {
    return [...adminClubs];
  }
  return [
    ...adminClubs.filter(({ id }) => id === lastPurchaseClubId),
    ...adminClubs.filter(
      club => club.id !== lastPurchaseClubId && club.subscriptionExpiresAt,
    ),
  ];
}
