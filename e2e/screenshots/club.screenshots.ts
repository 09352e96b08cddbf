import type { Page } from '@playwright/test';
import type { Coach } from '../support/Coach';
import { uploadCrest } from '../support/crest';
import { createEmail } from '../support/TestServer';
import { test } from './support/fixtures';

const LONG_NAME =
  'Maria Magdalena Fernández-Oyelaran de la Cruz y Wolfeschlegelsteinhausenbergerdo';

async function seedStaff(admin: Coach) {
  await admin.server.createStaffMember(admin, 'editor', 'Priya Nair');
  await admin.invite(createEmail(), 'viewer');
  return admin.server.createStaffMember(admin, 'viewer', LONG_NAME);
}

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).tap();
}

test('club', async ({ device, page, coach, capture }) => {
  await seedStaff(coach);
  await uploadCrest(coach, page);
  await coach.createClub('Harbour Town Futsal');
  await coach.createDocument('team', { name: 'U15' });
  await coach.createDocument('team', { name: 'First team' });
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await capture('club');

  await tapButton(page, /Admin, switch club/);
  await capture('club-switcher', ['light', 'dark', 'largeText']);
  await page.getByRole('radio', { name: 'Riverside FC' }).tap();

  await tapButton(page, 'Club settings');
  await capture('club-settings');
  await tapButton(page, 'Delete club');
  await capture('club-delete', ['light', 'dark', 'largeText']);
});

test('staff', async ({ device, page, coach, capture }) => {
  await seedStaff(coach);
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await tapButton(page, 'Staff & sharing');
  await capture('staff');

  await tapButton(page, 'Priya Nair');
  await capture('staff-menu', ['light', 'dark']);
  await tapButton(page, 'Change role');
  await page.getByRole('button', { name: 'Save role' }).waitFor();
  await capture('staff-role', ['light', 'dark']);
  await tapButton(page, 'Save role');

  await tapButton(page, 'Invite staff');
  await page.getByLabel('Their email').fill(coach.email);
  await capture('staff-invite');
  await tapButton(page, 'Send invite');
  await page.getByText('Already on staff').waitFor();
  await capture('staff-invite-duplicate', ['light']);
});

test('viewer of an expired club', async ({ device, page, coach, capture }) => {
  const viewer = await seedStaff(coach);
  await coach.expireTrial();
  await device.launchSignedIn(viewer);
  await device.openTab('Club');
  await device.setOffline(true);
  await capture('club-viewer', ['light', 'small']);

  await tapButton(page, 'Staff & sharing');
  await capture('staff-viewer-offline', ['light', 'small']);
  await tapButton(page, /^Back$/);

  await tapButton(page, /^Subscription/);
  await capture('subscription-viewer-offline', ['light', 'dark']);
});

test('subscription', async ({ device, page, coach, capture }) => {
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await tapButton(page, /^Subscription/);
  await capture('subscription-trial');

  await coach.expireTrial();
  await device.launch();
  await device.openTab('Club');
  await tapButton(page, 'Your free trial has ended');
  await page.evaluate(() => window.chalkline.billing.setFailure('network'));
  await tapButton(page, 'Subscribe yearly');
  await page.getByText('Can’t reach the store').waitFor();
  await capture('subscription-expired-error', ['light', 'dark']);

  await page.evaluate(() => window.chalkline.billing.setFailure(null));
  await tapButton(page, 'Subscribe yearly');
  await page.getByRole('heading', { name: 'Subscribed' }).waitFor();
  await capture('subscription-active', ['light', 'dark']);
  await tapButton(page, /^Back$/);

  await page.route('**/capabilities', route =>
    route.fulfill({ json: { isPurchaseAvailable: false } }),
  );
  await tapButton(page, /^Subscription/);
  await page.getByText('Buying in the app is unavailable').waitFor();
  await capture('subscription-unavailable', ['light', 'dark']);
});

test('settings', async ({ device, page, coach, capture }) => {
  await seedStaff(coach);
  await coach.createClub('Harbour Town Futsal');
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await tapButton(page, /^Settings$/);
  await capture('settings');

  const screens = {
    profile: 'Default sport',
    password: /^Password/,
    'delete-account': 'Delete account',
  };
  for (const [name, rowName] of Object.entries(screens)) {
    await tapButton(page, rowName);
    await capture(`settings-${name}`);
    await tapButton(page, /^Back$/);
  }

  await tapButton(page, 'Contact support');
  await device.setOffline(true);
  await page.getByLabel('Message', { exact: true }).fill('How do I print?');
  await tapButton(page, 'Send message');
  await capture('support-offline');
});
