import { createEmail } from '../support/TestServer';
import { test } from './support/fixtures';

const LONG_CLUB_NAME =
  'Sportverein Blau-Weiß Oberunterhinterwaldbach 1893 Jugendförderung Leistungszent';

test('welcome', async ({ device, page, capture }) => {
  await device.launch();
  await page.getByLabel('Email', { exact: true }).waitFor();
  await capture('welcome');
  await capture('welcome-landscape', ['landscape']);

  await page.getByRole('tab', { name: 'Create account' }).tap();
  await page.getByLabel('Email', { exact: true }).fill('sam@club');
  await device.tapButton('Create account');
  await capture('welcome-invalid', ['light', 'small']);

  await page.getByRole('tab', { name: 'Sign in' }).tap();
  await device.setOffline(true);
  await device.signIn({ email: createEmail(), password: 'long-enough' });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('welcome-offline', ['light', 'dark', 'small']);
});

test('sign-in code', async ({ device, page, server, coach, capture }) => {
  await device.launch();
  await page.getByLabel('Email', { exact: true }).fill(coach.email);
  await device.tapButton('Forgot your password?');
  await page.getByLabel('Code', { exact: true }).fill('481');
  await capture('enter-code');

  await page.getByLabel('Code', { exact: true }).fill('000000');
  await page.getByText('That code or link is wrong').waitFor();
  await capture('enter-code-wrong', ['light', 'dark']);

  await device.openLink(await server.waitForSignInLink(coach.email));
  await page.getByText('Choose a new password').waitFor();
  await capture('new-password');

  await device.tapButton('Not now');
  await device.openLink('chalkline://sign-in/another');
  await page.getByText('Use this link?').waitFor();
  await capture('sign-in-link', ['light', 'dark', 'largeText']);
});

test('onboarding', async ({ device, page, server, capture }) => {
  await device.launch();
  await device.signIn(await server.createAccount());
  await page.getByLabel('Your name').waitFor();
  await capture('onboarding');

  await page.getByRole('radio', { name: 'Basketball' }).tap();
  await device.tapButton('Start free trial');
  await capture('onboarding-invalid', ['light', 'landscape']);

  await device.tapButton('I have an invite');
  await page.getByLabel('Invite link').waitFor();
  await capture('join-club', ['light', 'dark', 'largeText']);
});

test('invite', async ({ device, page, server, capture }) => {
  const admin = await server.createCoach({ clubName: LONG_CLUB_NAME });
  const email = createEmail();
  await device.launch(await admin.invite(email, 'editor'));
  await page.getByText(`You’re invited to ${LONG_CLUB_NAME}`).waitFor();
  await capture('welcome-invited', ['light', 'small']);

  await page.getByLabel('Password', { exact: true }).fill('long-enough');
  await device.tapButton('Create account');
  await page.getByRole('button', { name: 'Join the staff' }).waitFor();
  await capture('invite');

  await device.openLink(await admin.invite(createEmail(), 'viewer'));
  await page.getByText('This invite was sent to').waitFor();
  await capture('invite-other-address', ['light', 'dark']);

  await device.openLink('chalkline://invite/expired');
  await page.getByText('This invite has expired').waitFor();
  await capture('invite-expired', ['light', 'dark']);
});

test('no club', async ({ device, page, coach, capture }) => {
  await coach.request('DELETE', `/clubs/${coach.club.id}`);
  await device.launch();
  await device.signIn(coach);
  await page.getByText('You’re not in a club').waitFor();
  await capture('no-club');

  await device.tapButton('Create a club');
  await page.getByLabel('Club name').waitFor();
  await capture('create-club', ['light', 'dark']);
});
