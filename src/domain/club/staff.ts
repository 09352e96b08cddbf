import type { Membership, Role } from '../documents/types';

export const INVITE_ROLES = ['editor', 'viewer'] as const;

export type InviteRole = (typeof INVITE_ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  editor: 'Editor',
  viewer: 'Viewer',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: 'Edits everything, and manages the staff and the subscription.',
  editor: 'Creates and edits exercises, plans, events and teams.',
  viewer: 'Opens, runs and exports everything, but changes nothing.',
};

/** From the most rights to the fewest. */
export const ROLES: Role[] = ['admin', 'editor', 'viewer'];

/** Returns the display name, or the address of someone who has not given one. */
export function getMemberName(membership: Membership): string {
  return membership.displayName || membership.invitedEmail;
}

/** Returns the active members, ordered by role and then by name. */
export function listMembers(memberships: readonly Membership[]): Membership[] {
  return memberships
    .filter(({ status }) => status === 'active')
    .sort(
      (first, second) =>
        ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
        getMemberName(first).localeCompare(getMemberName(second)),
    );
}

export function listInvites(memberships: readonly Membership[]): Membership[] {
  return memberships
    .filter(({ status }) => status === 'invited')
    .sort((first, second) =>
      first.invitedEmail.localeCompare(second.invitedEmail),
    );
}

export function listAdmins(memberships: readonly Membership[]): Membership[] {
  return listMembers(memberships).filter(({ role }) => role === 'admin');
}

/** True when the club of `memberships` would have no admin without `userId`. */
export function isSoleAdmin(
  memberships: readonly Membership[],
  userId: string | undefined,
): boolean {
  const admins = listAdmins(memberships);
  return admins.length === 1 && admins[0]?.userId === userId;
}
