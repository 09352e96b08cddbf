import { v4 as createUuid } from 'uuid';
import type { AuthResponse, Schemas } from '../../src/api/types';
import {
  isClubExpired,
  TRIAL_DAY_COUNT,
} from '../../src/domain/access/clubAccess';
import type {
  Club,
  ClubDocument,
  Membership,
  Role,
  User,
} from '../../src/domain/documents/types';
import { HttpError, type HttpRequest, type HttpResponse } from './http';

export const DAY_MS = 24 * 60 * 60 * 1000;

export interface Mail {
  to: string;
  kind: 'signIn' | 'invite';
  code: string;
  token: string;
  expiresMs: number;
  membershipId?: string;
  isUsed: boolean;
}

export interface SignIn {
  userId: string;
  accessToken: string;
  refreshToken: string;
  isByCode: boolean;
}

/** The in-memory server's records, and the rules that several routes share. */
export class Database {
  readonly users = new Map<string, User>();
  readonly passwords = new Map<string, string>();
  readonly signIns = new Set<SignIn>();
  readonly clubs = new Map<string, Club>();
  readonly crests = new Map<string, Schemas['Crest']>();
  readonly memberships = new Map<string, Membership>();
  readonly documents = new Map<string, ClubDocument>();
  readonly outcomes = new Map<string, HttpResponse>();
  readonly supportMessages = new Map<string, Schemas['SupportMessage']>();
  readonly mails: Mail[] = [];
  clockOffsetMs = 0;

  getTimeMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  getTimestamp(afterMs = 0): string {
    return new Date(this.getTimeMs() + afterMs).toISOString();
  }

  findUser(email: string): User | undefined {
    return [...this.users.values()].find(user => user.email === email);
  }

  addUser(email: string, password?: string): User {
    const user: User = {
      id: createUuid(),
      email,
      displayName: '',
      defaultSport: 'football',
      isEmailConfirmed: false,
      hasPassword: false,
      createdAt: this.getTimestamp(),
    };
    this.users.set(user.id, user);
    this.setPassword(user, password);
    return user;
  }

  setPassword(user: User, password: string | undefined): void {
    user.hasPassword = password !== undefined;
    if (password === undefined) {
      this.passwords.delete(user.id);
    } else {
      this.passwords.set(user.id, password);
    }
  }

  addSignIn(user: User, isByCode = false): AuthResponse {
    const tokens = { accessToken: createUuid(), refreshToken: createUuid() };
    this.signIns.add({ ...tokens, userId: user.id, isByCode });
    return { ...tokens, user: { ...user } };
  }

  findSignIn(accessToken: string | undefined): SignIn | undefined {
    return [...this.signIns].find(item => item.accessToken === accessToken);
  }

  endSignIns(userId: string, keptSignIn?: SignIn): void {
    this.signIns.forEach(signIn => {
      if (signIn.userId === userId && signIn !== keptSignIn) {
        this.signIns.delete(signIn);
      }
    });
  }

  requireUser({ accessToken }: HttpRequest): User {
    const user = this.users.get(this.findSignIn(accessToken)?.userId ?? '');
    if (!user) {
      throw new HttpError(401, 'unauthorized');
    }
    return user;
  }

  addMail(mail: Pick<Mail, 'to' | 'kind' | 'expiresMs' | 'membershipId'>) {
    const code = String(100_000 + this.mails.length);
    this.mails.push({ ...mail, code, token: createUuid(), isUsed: false });
  }

  /** The latest matching mail, if it is neither used nor expired. */
  findUsableMail(isMatch: (mail: Mail) => boolean): Mail | undefined {
    const mail = this.mails.filter(isMatch).pop();
    const isUsable = mail && !mail.isUsed && mail.expiresMs > this.getTimeMs();
    return isUsable ? mail : undefined;
  }

  addClub(owner: User, id: string, name: string): Club {
    const club: Club = {
      id,
      name,
      ownerId: owner.id,
      trialEndsAt: this.getTimestamp(TRIAL_DAY_COUNT * DAY_MS),
      subscriptionStatus: 'trial',
    };
    this.clubs.set(id, club);
    this.addMember(id, owner, 'admin');
    return club;
  }

  addMember(clubId: string, user: User, role: Role): Membership {
    const membership: Membership = {
      id: createUuid(),
      clubId,
      userId: user.id,
      role,
      status: 'active',
      invitedEmail: user.email,
    };
    this.memberships.set(membership.id, membership);
    return membership;
  }

  /** Active members and pending invites. */
  listMemberships(clubId: string): Membership[] {
    return [...this.memberships.values()].filter(
      membership => membership.clubId === clubId,
    );
  }

  findMember(clubId: string, userId: string): Membership | undefined {
    return this.listMemberships(clubId).find(item => item.userId === userId);
  }

  requireMember(request: HttpRequest, clubId: string) {
    const membership = this.findMember(clubId, this.requireUser(request).id);
    const club = this.clubs.get(clubId);
    if (!membership || !club) {
      throw new HttpError(403, 'membership_revoked');
    }
    return { membership, club };
  }

  requireAdmin(request: HttpRequest, clubId: string): Club {
    const { membership, club } = this.requireMember(request, clubId);
    if (membership.role !== 'admin') {
      throw new HttpError(403, 'role_forbidden');
    }
    return club;
  }

  requireSubscription(club: Club): void {
    if (isClubExpired(club, this.getTimeMs())) {
      throw new HttpError(402, 'subscription_expired');
    }
  }

  /** Throws when one of `memberships` is its club's only admin. */
  requireOtherAdmins(memberships: Membership[]): void {
    const clubs = memberships
      .filter(({ id, clubId }) =>
        this.listMemberships(clubId).every(
          other => other.id === id || other.role !== 'admin',
        ),
      )
      .map(({ clubId }) => ({
        id: clubId,
        name: this.clubs.get(clubId)?.name ?? '',
      }));
    if (clubs.length > 0) {
      throw new HttpError(409, 'sole_admin', { clubs });
    }
  }

  /** The club with its status by the server's clock. */
  presentClub(club: Club): Club {
    return isClubExpired(club, this.getTimeMs())
      ? { ...club, subscriptionStatus: 'expired' }
      : club;
  }

  presentMembership(membership: Membership): Membership {
    const user = this.users.get(membership.userId ?? '');
    return { ...membership, displayName: user?.displayName };
  }
}
