import { setTimeout as sleep } from 'node:timers/promises';
import { v4 as createUuid, v5 as createNamedUuid } from 'uuid';
import { createApi, type Api } from '../../src/api/createApi';
import { RequestError } from '../../src/api/RequestError';
import type { Club, User } from '../../src/domain/documents/types';
import { buildDemoDocuments } from './buildDemoDocuments';
import { ADMIN_LOGIN, STAFF_LOGINS, type TestLogin } from './testLogins';

const CLUB_NAME = 'Riverside FC';
const MAIL_POLL_INTERVAL_MS = 100;
const MAIL_TIMEOUT_MS = 30_000;

interface SignedInUser {
  api: Api;
  user: User;
}

/** Signs in as `login`, and first creates the account if the server does not have it. */
async function signIn(
  serverUrl: string,
  login: TestLogin,
): Promise<SignedInUser> {
  const { email, password, displayName } = login;
  const { auth } = createApi({ serverUrl, getAuthSession: () => undefined });
  const tokens = await auth.logIn({ email, password }).catch(error => {
    if (error instanceof RequestError && error.code === 'invalid_credentials') {
      return auth.signUp({ email, password });
    }
    throw error;
  });
  // Seeding ends long before the access token does.
  const session = {
    getTokens: () => tokens,
    setTokens() {},
    onAuthExpired() {},
  };
  const api = createApi({ serverUrl, getAuthSession: () => session });
  const user = tokens.user.displayName
    ? tokens.user
    : await api.account.update({ displayName, defaultSport: 'football' });
  return { api, user };
}

async function listMailedTokens(
  serverUrl: string,
  email: string,
  pattern: RegExp,
) {
  const response = await fetch(
    `${serverUrl}/dev/mailbox?${new URLSearchParams({ to: email })}`,
  );
  const mails = (await response.json()) as { text: string }[];
  return mails.flatMap(mail => pattern.exec(mail.text)?.[1] ?? []);
}

/** Runs `sendMail`, and resolves with the first capture group of `pattern` in the mail that it causes. */
async function receiveToken(
  serverUrl: string,
  email: string,
  pattern: RegExp,
  sendMail: () => Promise<unknown>,
): Promise<string> {
  const earlierCount = (await listMailedTokens(serverUrl, email, pattern))
    .length;
  await sendMail();
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const token = (await listMailedTokens(serverUrl, email, pattern))[
      earlierCount
    ];
    if (token) {
      return token;
    }
    await sleep(MAIL_POLL_INTERVAL_MS);
  }
  throw new Error(
    `no mail to ${email} matched ${pattern} within ${MAIL_TIMEOUT_MS} ms`,
  );
}

async function confirmEmail(serverUrl: string, { api, user }: SignedInUser) {
  const { email } = user;
  const token = await receiveToken(
    serverUrl,
    email,
    /\/open\/sign-in\/([\w-]+)/,
    () => api.auth.requestSignInCode(email),
  );
  await api.auth.verify({ token });
}

async function addStaffMember(
  serverUrl: string,
  admin: Api,
  club: Club,
  login: TestLogin,
) {
  const { email, role } = login;
  const { memberships } = await admin.documents.pull(new Date().toISOString());
  const membership = memberships.find(
    ({ clubId, invitedEmail, status }) =>
      clubId === club.id && invitedEmail === email && status !== 'revoked',
  );
  if (membership?.status === 'active') {
    return;
  }
  const { api } = await signIn(serverUrl, login);
  const token = await receiveToken(
    serverUrl,
    email,
    /\/open\/invite\/([\w-]+)/,
    () =>
      membership
        ? admin.memberships.resendInvite(membership.id)
        : admin.invites.create(club.id, {
            email,
            role: role === 'viewer' ? role : 'editor',
          }),
  );
  await api.invites.accept(token);
}

async function listDocumentIds(api: Api): Promise<Set<string>> {
  const ids = new Set<string>();
  let page;
  do {
    page = await api.documents.pull(page?.cursor);
    page.documents.forEach(document => ids.add(document.id));
  } while (page.hasMore);
  return ids;
}

/**
 * Creates the test logins and their club through the dev server's HTTP API. It adds only
 * what is missing, so a second run keeps every edit.
 */
export async function seedDemoClub(serverUrl: string): Promise<void> {
  const admin = await signIn(serverUrl, ADMIN_LOGIN);
  const { api, user } = admin;
  if (!user.isEmailConfirmed) {
    await confirmEmail(serverUrl, admin);
  }
  const clubId = createNamedUuid('club', user.id);
  const club = await api.clubs.create({ id: clubId, name: CLUB_NAME });
  if (club.subscriptionStatus === 'expired') {
    return;
  }
  const existingIds = await listDocumentIds(api);
  for (const document of buildDemoDocuments(clubId, new Date(user.createdAt))) {
    if (!existingIds.has(document.id)) {
      await api.documents.put(document, createUuid());
    }
  }
  await Promise.all(
    STAFF_LOGINS.map(login => addStaffMember(serverUrl, api, club, login)),
  );
}
