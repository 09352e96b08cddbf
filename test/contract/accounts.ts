import { randomUUID } from 'node:crypto';
import { createApi } from '../../src/api/createApi';
import type { AuthResponse, Tokens } from '../../src/api/types';
import { PASSWORD } from '../SeededClub';
import type { ServerDriver } from './ServerDriver';

export function createEmail(): string {
  return `coach-${randomUUID()}@club.example`;
}

/** The app's API client, signed in with `auth` or anonymous without it. */
export function connectApi(driver: ServerDriver, auth?: AuthResponse) {
  let tokens: Tokens | undefined = auth;
  const session = auth && {
    getTokens: () => tokens!,
    setTokens: (newTokens: Tokens) => (tokens = newTokens),
    onAuthExpired() {},
  };
  return createApi({ ...driver, getAuthSession: () => session });
}

export async function createAccount(driver: ServerDriver) {
  const credentials = { email: createEmail(), password: PASSWORD };
  const auth = await connectApi(driver).auth.signUp(credentials);
  const api = connectApi(driver, auth);
  return { ...credentials, credentials, auth, api };
}

export async function createAdmin(driver: ServerDriver) {
  const account = await createAccount(driver);
  const creation = { id: randomUUID(), name: 'Riverside FC' };
  return { ...account, club: await account.api.clubs.create(creation) };
}

export type Admin = Awaited<ReturnType<typeof createAdmin>>;

export async function createMember(
  driver: ServerDriver,
  { api, club }: Admin,
  role: 'editor' | 'viewer',
) {
  const account = await createAccount(driver);
  await api.invites.create(club.id, { email: account.email, role });
  const token = await driver.readMail(account.email, 'inviteToken');
  return { ...account, membership: await account.api.invites.accept(token) };
}
