import moment from 'moment';
import type { Club, Role } from '../documents/types';

export const TRIAL_DAY_COUNT = 30;

export interface ClubAccess {
  role: Role;
  isAdmin: boolean;
  /** Edit controls are hidden from a viewer. */
  isViewer: boolean;
  /** Content stays readable and exportable; editing opens Subscription. */
  isExpired: boolean;
  canEdit: boolean;
  subscriptionStatus: Club['subscriptionStatus'];
  /** Whole days, rounded up. Undefined unless the club is on trial. */
  trialDaysLeft: number | undefined;
}

/** The instant at which the last known status runs out, if it has an end. */
export function getAccessEndMs(club: Club): number | undefined {
  const end =
    club.subscriptionStatus === 'trial'
      ? club.trialEndsAt
      : club.subscriptionExpiresAt;
  return end === undefined ? undefined : Date.parse(end);
}

/** Applies the passage of time to the status that the server last reported. */
export function isClubExpired(club: Club, nowMs: number): boolean {
  const endMs = getAccessEndMs(club);
  return (
    club.subscriptionStatus === 'expired' ||
    (endMs !== undefined && endMs <= nowMs)
  );
}

function calculateTrialDaysLeft(club: Club, nowMs: number): number {
  const dayCount = moment
    .utc(Date.parse(club.trialEndsAt))
    .diff(nowMs, 'days', true);
  // A clock that is a second behind the server's must not show 31 days.
  return Math.min(TRIAL_DAY_COUNT, Math.ceil(dayCount));
}

/** Without a club or a role, access is that of a viewer. */
export function getClubAccess(
  club: Club | undefined,
  role: Role | undefined,
  nowMs: number,
): ClubAccess {
  const isViewer = role === undefined || role === 'viewer';
  const isExpired = club !== undefined && isClubExpired(club, nowMs);
  const subscriptionStatus =
    club === undefined || isExpired ? 'expired' : club.subscriptionStatus;
  return {
    role: role ?? 'viewer',
    isAdmin: role === 'admin',
    isViewer,
    isExpired,
    canEdit: !isViewer && !isExpired,
    subscriptionStatus,
    trialDaysLeft:
      club !== undefined && subscriptionStatus === 'trial'
        ? calculateTrialDaysLeft(club, nowMs)
        : undefined,
  };
}
