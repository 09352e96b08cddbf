import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Role, Sport } from '../../src/domain/documents/types';
import { Account, type AuthResponse } from './Account';
import { Coach } from './Coach';

const PASSWORD = 'correct-horse-battery';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

interface CoachOptions {
  displayName?: string;
  defaultSport?: Sport;
  clubName?: string;
}

export function createEmail(): string {
  return `coach-${randomUUID().slice(0, 8)}@club.example`;
}

/** Sets up test data through the real server's API. */
export class TestServer {
  constructor(readonly url: string) {}

  /** Resolves with the response body, and rejects unless the status is 2xx. */
  async request<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Body> {
    const response = await fetch(this.url + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  /** Creates an account that has not been through onboarding. */
  async createAccount(email = createEmail()): Promise<Account> {
    const credentials = { email, password: PASSWORD };
    const auth = await this.request<AuthResponse>(
      'POST',
      '/auth/signup',
      credentials,
    );
    return new Account(this, credentials, auth);
  }

  /** Creates an onboarded account that is the admin of a new club. */
  async createCoach({
    displayName = 'Alex Morgan',
    defaultSport = 'football',
    clubName = 'Riverside FC',
  }: CoachOptions = {}): Promise<Coach> {
    const account = await this.createAccount();
    await account.request('PATCH', '/account', { displayName, defaultSport });
    return new Coach(account, await account.createClub(clubName));
  }

  /** Creates an onboarded account that has accepted an invite from `admin`. */
  async createStaffMember(
    admin: Coach,
    role: Exclude<Role, 'admin'>,
    displayName = 'Sam Rivera',
  ): Promise<Coach> {
    const account = await this.createAccount();
    const { email } = account;
    await account.request('PATCH', '/account', {
      displayName,
      defaultSport: 'football',
    });
    await admin.request('POST', `/clubs/${admin.club.id}/invites`, {
      email,
      role,
    });
    const token = await this.waitForMail(email, /\/open\/invite\/([\w-]+)/);
    await account.request('POST', `/invites/${token}/accept`);
    return new Coach(account, admin.club);
  }

  private listMails(email: string): Promise<Mail[]> {
    return this.request(
      'GET',
      `/dev/mailbox?${new URLSearchParams({ to: email })}`,
    );
  }

  /** Returns the first capture group of `pattern` in the latest mail that matches. */
  async waitForMail(email: string, pattern: RegExp): Promise<string> {
    let capture = '';
    await expect(async () => {
      const mails = await this.listMails(email);
      const mail = mails.findLast(({ text }) => pattern.test(text));
      capture = mail?.text.match(pattern)?.[1] ?? '';
      expect(capture, `a mail to ${email} that matches ${pattern}`).not.toBe(
        '',
      );
    }).toPass({ timeout: 30_000, intervals: [100] });
    return capture;
  }

  waitForInviteLink(email: string): Promise<string> {
    return this.followMailedLink(email, /(\/open\/invite\/[\w-]+)/);
  }

  waitForSignInLink(email: string): Promise<string> {
    return this.followMailedLink(email, /(\/open\/sign-in\/[\w-]+)/);
  }

  /** Loads the page that a mail links to, and returns the deep link on it. */
  private async followMailedLink(email: string, pathPattern: RegExp) {
    const path = await this.waitForMail(email, pathPattern);
    const html = await (await fetch(this.url + path)).text();
    return /chalkline:\/\/[\w/-]+/.exec(html)![0];
  }

  /** Sets the server's clock; null restores the real time. */
  async setClock(now: Date | null) {
    await this.request('PUT', '/dev/clock', { now });
  }
}
