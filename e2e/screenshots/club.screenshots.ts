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

test('club', async ({ device, page, coach, capture }) => {
  await seedStaff(coach);
  await uploadCrest(coach, page);
  await coach.createClub('Harbour Town Futsal');
  await coach.createDocument('team', { name: 'U15' });
  await coach.createDocument('team', { name: 'First team' });
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await capture('club');

  await device.tapButton(/Admin, switch club/);
  await capture('club-switcher', ['light', 'dark', 'largeText']);
  await page.getByRole('radio', { name: 'Riverside FC' }).tap();

  await device.tapButton(/Club settings/);
  await capture('club-settings');
  await device.tapButton(/^Export club data/);
  await page.getByText('Download the export').waitFor();
  await capture('club-export-ready', ['light']);
  await device.tapButton('Delete club');
  await capture('club-delete', ['light', 'dark', 'largeText']);
});

test('staff', async ({ device, page, coach, capture }) => {
  await seedStaff(coach);
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await device.tapButton(/Staff & sharing/);
  await capture('staff');

  await device.tapButton(/Priya Nair/);
  await capture('staff-menu', ['light', 'dark']);
  await device.tapButton('Change role');
  await page.getByRole('button', { name: 'Save role' }).waitFor();
  await capture('staff-role', ['light', 'dark']);
  await device.tapButton('Save role');

  await device.tapButton('Invite staff');
  await page.getByLabel('Their email').fill(coach.email);
  await capture('staff-invite');
  await device.tapButton('Send invite');
  await page.getByText('Already on staff').waitFor();
  await capture('staff-invite-duplicate', ['light']);
});

test('viewer of an expired club', async ({ device, coach, capture }) => {
  const viewer = await seedStaff(coach);
  await coach.request('PATCH', `/clubs/${coach.club.id}`, { name: LONG_NAME });
  await coach.expireTrial();
  await device.launchSignedIn(viewer);
  await device.openTab('Club');
  await device.setOffline(true);
  await capture('club-viewer', ['light', 'small']);

  await device.tapButton(/Staff & sharing/);
  await capture('staff-viewer-offline', ['light', 'small']);
  await device.tapButton('Back');

  await device.tapButton(/^Subscription/);
  await capture('subscription-viewer-offline', ['light', 'dark']);
});

test('subscription', async ({ device, page, coach, capture }) => {
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await device.tapButton(/^Subscription/);
  await capture('subscription-trial');

  await coach.expireTrial();
  await device.launch();
  await device.openTab('Club');
  await device.tapButton(/Your free trial has ended/);
  await page.evaluate(() => window.chalkline.billing.setFailure('network'));
  await device.tapButton('Subscribe yearly');
  await page.getByText('Can’t reach the store').waitFor();
  await capture('subscription-expired-error', ['light', 'dark']);

  await page.evaluate(() => window.chalkline.billing.setFailure(null));
  await device.tapButton('Subscribe yearly');
  await page.getByRole('heading', { name: 'Subscribed' }).waitFor();
  await capture('subscription-active', ['light', 'dark']);
  await device.tapButton('Back');

  await page.route('**/capabilities', route =>
    route.fulfill({ json: { isPurchaseAvailable: false } }),
  );
  await device.tapButton(/^Subscription/);
  await page.getByText('Buying in the app is unavailable').waitFor();
  await capture('subscription-unavailable', ['light', 'dark']);
});

test('settings', async ({ device, page, coach, capture }) => {
  await seedStaff(coach);
  await coach.createClub('Harbour Town Futsal');
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await device.tapButton('Settings');
  await capture('settings');

  const screens = {
    profile: /^Default sport/,
    password: /^Password/,
    'delete-account': 'Delete account',
  };
  for (const [name, rowName] of Object.entries(screens)) {
    await device.tapButton(rowName);
    await capture(`settings-${name}`);
    await device.tapButton('Back');
  }

  await device.tapButton('Contact support');
  await device.setOffline(true);
  await page.getByLabel('Message', { exact: true }).fill('How do I print?');
  await device.tapButton('Send message');
  await capture('support-offline');
});
