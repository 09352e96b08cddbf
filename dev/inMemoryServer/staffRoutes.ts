import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../src/api/types';
import type { Membership } from '../../src/domain/documents/types';
import { readEmail } from './accountRoutes';
import { DAY_MS, type Database } from './Database';
import { HttpError, NO_CONTENT, respond, type Routes } from './http';

const INVITE_LIFETIME_MS = 14 * DAY_MS;

/** Mails a new link for a pending invite. The earlier link stops working. */
function mailInvite(database: Database, membership: Membership): void {
  database.mails
    .filter(mail => mail.membershipId === membership.id)
    .forEach(mail => (mail.isUsed = true));
  membership.inviteExpiresAt = database.getTimestamp(INVITE_LIFETIME_MS);
  database.addMail({
    to: membership.invitedEmail,
    kind: 'invite',
    expiresMs: Date.parse(membership.inviteExpiresAt),
    membershipId: membership.id,
  });
}

export function addInvite(
  database: Database,
  clubId: string,
  { email, role }: Schemas['InviteCreation'],
): Membership {
  const membership: Membership = {
    id: createUuid(),
    clubId,
    role,
    status: 'invited',
    invitedEmail: email,
  };
  database.memberships.set(membership.id, membership);
  mailInvite(database, membership);
  return membership;
}

export function createStaffRoutes(database: Database): Routes {
  function requireMembership(id: string): Membership {
    const membership = database.memberships.get(id);
    if (!membership) {
      throw new HttpError(404, 'not_found');
    }
    return membership;
  }

  function requireInvite(token: string) {
    const mail = database.findUsableMail(item => item.token === token);
    const membership = database.memberships.get(mail?.membershipId ?? '');
    if (!mail || !membership) {
      throw new HttpError(410, 'invite_expired');
    }
    return { mail, membership };
  }

  return {
    'POST /clubs/:id/invites': (request, clubId) => {
      database.requireSubscription(database.requireAdmin(request, clubId));
      const email = readEmail(request);
      const { role } = request.body as Schemas['InviteCreation'];
      const memberships = database.listMemberships(clubId);
      if (memberships.some(item => item.invitedEmail === email)) {
        const message = 'Already on staff';
        throw new HttpError(409, 'membership_exists', { message });
      }
      return respond(addInvite(database, clubId, { email, role }));
    },

    'GET /invites/:token': (_request, token) => {
      const { clubId, invitedEmail, role, inviteExpiresAt } =
        requireInvite(token).membership;
      const club = database.clubs.get(clubId)!;
      return respond({
        clubId,
        clubName: club.name,
        inviterName: database.users.get(club.ownerId)?.displayName ?? '',
        invitedEmail,
        role,
        expiresAt: inviteExpiresAt,
      });
    },

    'POST /invites/:token/accept': (request, token) => {
      const user = database.requireUser(request);
      const { mail, membership } = requireInvite(token);
      if (membership.invitedEmail !== user.email) {
        throw new HttpError(403, 'invite_email_mismatch');
      }
      mail.isUsed = true;
      user.isEmailConfirmed = true;
      membership.userId = user.id;
      membership.status = 'active';
      membership.inviteExpiresAt = undefined;
      return respond(database.presentMembership(membership));
    },

    'POST /memberships/:id/resend': (request, id) => {
      const membership = requireMembership(id);
      database.requireAdmin(request, membership.clubId);
      if (membership.status !== 'invited') {
        throw new HttpError(409, 'membership_exists');
      }
      mailInvite(database, membership);
      return respond(membership);
    },

    'PATCH /memberships/:id': (request, id) => {
      const membership = requireMembership(id);
      const club = database.requireAdmin(request, membership.clubId);
      const { role } = request.body as Schemas['MembershipUpdate'];
      if (role === 'admin') {
        club.ownerId = membership.userId ?? club.ownerId;
      } else {
        database.requireOtherAdmins([membership]);
      }
      membership.role = role;
      return respond(database.presentMembership(membership));
    },

    'DELETE /memberships/:id': (request, id) => {
      const membership = requireMembership(id);
      if (membership.userId !== database.requireUser(request).id) {
        database.requireAdmin(request, membership.clubId);
      }
      database.requireOtherAdmins([membership]);
      database.memberships.delete(id);
      return NO_CONTENT;
    },
  };
}
