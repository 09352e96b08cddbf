import { randomUUID } from 'node:crypto';
import {
  connectApi,
  createAccount,
  createAdmin,
  createEmail,
  createMember,
} from './accounts';
import type { ServerDriver } from './ServerDriver';

const DAY_MS = 24 * 60 * 60 * 1000;

export function describeAccountContract(driver: ServerDriver) {
  const { auth } = connectApi(driver);

  describe('accounts', () => {
    test('login ignores the case and the padding of the address', async () => {
      const { email, password } = await createAccount(driver);
      const { user } = await auth.logIn({
        email: ` ${email.toUpperCase()} `,
        password,
      });
      expect(user).toMatchObject({ email, displayName: '', hasPassword: true });
    });

    test('a wrong password gives invalid_credentials', async () => {
      const { email } = await createAccount(driver);
      await expect(
        auth.logIn({ email, password: 'wrong-password' }),
      ).rejects.toMatchObject({
        status: 401,
        code: 'invalid_credentials',
      });
    });

    test('a second sign-up gives email_taken', async () => {
      const { credentials } = await createAccount(driver);
      await expect(auth.signUp(credentials)).rejects.toMatchObject({
        code: 'email_taken',
      });
    });

    test('a mailed code signs in once', async () => {
      const email = createEmail();
      await auth.requestSignInCode(email);
      const request = { email, code: await driver.readMail(email, 'code') };
      expect((await auth.verify(request)).user.isEmailConfirmed).toBe(true);
      await expect(auth.verify(request)).rejects.toMatchObject({
        code: 'invalid_code',
      });
    });

    test('verifying without the bearer token clears an unconfirmed password', async () => {
      const { email } = await createAccount(driver);
      const code = await driver.readMail(email, 'code');
      expect((await auth.verify({ email, code })).passwordCleared).toBe(true);
    });

    test('verifying with the bearer token keeps the password', async () => {
      const { api, email } = await createAccount(driver);
      const code = await driver.readMail(email, 'code');
      expect((await api.auth.verify({ email, code })).user.hasPassword).toBe(
        true,
      );
    });

    test('logout ends both tokens', async () => {
      const { api } = await createAccount(driver);
      await api.auth.logOut();
      await expect(api.account.get()).rejects.toMatchObject({
        code: 'invalid_refresh_token',
      });
    });

    test('a password change needs the current password', async () => {
      const { api } = await createAccount(driver);
      await expect(
        api.account.changePassword({
          currentPassword: 'wrong-password',
          newPassword: 'new-password',
        }),
      ).rejects.toMatchObject({ code: 'wrong_password' });
    });

    test('the only admin of a club cannot delete their account', async () => {
      const { api, club } = await createAdmin(driver);
      await expect(api.account.delete()).rejects.toMatchObject({
        code: 'sole_admin',
        clubs: [{ id: club.id, name: club.name }],
      });
    });

    test('a repeated support message is stored once', async () => {
      const { api } = await createAccount(driver);
      const message = { id: randomUUID(), body: 'How do I export?' };
      expect(await api.support.send(message)).toMatchObject(message);
      expect(
        await api.support.send({ ...message, body: 'Other' }),
      ).toMatchObject(message);
    });
  });

  describe('clubs', () => {
    afterEach(() => driver.setClock(null));

    test('a repeated creation returns the same club', async () => {
      const { api, club } = await createAdmin(driver);
      expect(await api.clubs.create({ id: club.id, name: club.name })).toEqual(
        club,
      );
    });

    test.each([
      [29, 'trial'],
      [31, 'expired'],
    ])('after %d days a club is in status %s', async (dayCount, status) => {
      const { api } = await createAdmin(driver);
      await driver.setClock(new Date(Date.now() + dayCount * DAY_MS));
      const { clubs } = await api.documents.pull();
      expect(clubs).toMatchObject([{ subscriptionStatus: status }]);
    });

    test('inviting a member gives membership_exists', async () => {
      const { api, club, email } = await createAdmin(driver);
      await expect(
        api.invites.create(club.id, { email, role: 'viewer' }),
      ).rejects.toMatchObject({
        status: 409,
        code: 'membership_exists',
      });
    });

    test('another address cannot accept an invite', async () => {
      const { api, club } = await createAdmin(driver);
      const email = createEmail();
      await api.invites.create(club.id, { email, role: 'viewer' });
      const token = await driver.readMail(email, 'inviteToken');
      const stranger = await createAccount(driver);
      await expect(stranger.api.invites.accept(token)).rejects.toMatchObject({
        code: 'invite_email_mismatch',
      });
    });

    test('an invite expires after 14 days', async () => {
      const { api, club } = await createAdmin(driver);
      const email = createEmail();
      await api.invites.create(club.id, { email, role: 'viewer' });
      const token = await driver.readMail(email, 'inviteToken');
      await driver.setClock(new Date(Date.now() + 15 * DAY_MS));
      await expect(api.invites.get(token)).rejects.toMatchObject({
        status: 410,
      });
    });

    test('an editor cannot manage staff', async () => {
      const admin = await createAdmin(driver);
      const { api } = await createMember(driver, admin, 'editor');
      await expect(
        api.invites.create(admin.club.id, {
          email: createEmail(),
          role: 'viewer',
        }),
      ).rejects.toMatchObject({ code: 'role_forbidden' });
    });

    test('the only admin cannot leave', async () => {
      const { api } = await createAdmin(driver);
      const { memberships } = await api.documents.pull();
      await expect(
        api.memberships.remove(memberships[0]!.id),
      ).rejects.toMatchObject({
        code: 'sole_admin',
      });
    });

    test('a transfer of admin moves the ownership', async () => {
      const admin = await createAdmin(driver);
      const { membership } = await createMember(driver, admin, 'editor');
      await admin.api.memberships.changeRole(membership.id, 'admin');
      const { clubs } = await admin.api.documents.pull();
      expect(clubs).toMatchObject([{ ownerId: membership.userId }]);
    });
  });
}
