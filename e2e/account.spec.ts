import { expect, test } from './support/fixtures';
import { createEmail } from './support/TestServer';

const CODE_PATTERN = /^(\d{6})\s*$/m;
const NEW_PASSWORD = 'a-brand-new-password';

test('acceptance 1: a new account completes onboarding and has 30 days and an empty library', async ({
  device,
  page,
}) => {
  await device.launch();
  await device.signUp(
    { email: createEmail(), password: NEW_PASSWORD },
    'Futsal',
  );

  await expect(page.getByText('30 days left')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Futsal' })).toBeChecked();
  await device.openTab('Library');
  await expect(page.getByText('Your library is empty')).toBeVisible();
});

test('a mailed code creates an account without a password', async ({
  device,
  page,
  server,
}) => {
  const email = createEmail();
  await device.launch();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await device.tapButton('Email me a sign-in link');
  await page
    .getByLabel('Code', { exact: true })
    .fill(await server.waitForMail(email, CODE_PATTERN));

  await expect(page.getByText('Set up your club')).toBeVisible();
});

test('a forgotten password is replaced through the mailed link after a restart', async ({
  device,
  page,
  server,
  coach,
}) => {
  await device.launch();
  await page.getByLabel('Email', { exact: true }).fill(coach.email);
  await device.tapButton('Forgot your password?');
  await page.getByText('Check your inbox').waitFor();

  await device.launch(await server.waitForSignInLink(coach.email));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await device.tapButton('Save password');
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();

  const login = server.request('POST', '/auth/login', {
    email: coach.email,
    password: NEW_PASSWORD,
  });
  await expect(login).resolves.toHaveProperty('accessToken');
});

test('a sign-in link for an unconfirmed address asks for a new password', async ({
  device,
  page,
  server,
  coach,
}) => {
  await server.request('POST', '/auth/magic', { email: coach.email });
  await device.launch(await server.waitForSignInLink(coach.email));

  await expect(page.getByText('so we removed it')).toBeVisible();
});

test('the code from sign-up confirms the address and keeps the password', async ({
  device,
  page,
  server,
  coach,
}) => {
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await device.tapButton('Confirm');
  await page
    .getByLabel('Code', { exact: true })
    .fill(await server.waitForMail(coach.email, CODE_PATTERN));
  await page.getByText('Email confirmed').waitFor();

  expect(await coach.request('GET', '/account')).toMatchObject({
    isEmailConfirmed: true,
    hasPassword: true,
  });
});

test('a forgotten password is replaced from Settings with a code', async ({
  device,
  page,
  server,
  coach,
}) => {
  await device.launchSignedIn(coach);
  await device.tapButton('Settings');
  await device.tapButton('Password');
  await device.tapButton('Forgot your password?');
  await server.waitForSignInLink(coach.email);
  await page
    .getByLabel('Code', { exact: true })
    .fill(await server.waitForMail(coach.email, CODE_PATTERN));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await device.tapButton('Save password');

  await expect(page.getByText('Password saved')).toBeVisible();
});

test('a shared link opens after sign-in, above the tabs', async ({
  device,
  page,
  coach,
}) => {
  const { id } = await coach.createDocument('exercise', { title: 'Rondo' });
  await device.launch(`chalkline://exercise/${id}`);
  await device.signIn(coach);

  await expect(page.getByRole('heading', { name: 'Rondo' })).toBeVisible();
  await device.tapButton('Back');
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});

test('a support message written offline is sent after a restart', async ({
  device,
  page,
  coach,
}) => {
  await device.launchSignedIn(coach);
  await device.tapButton('Settings');
  await device.tapButton('Contact support');
  await device.setOffline(true);
  await page.getByLabel('Message', { exact: true }).fill('How do I print?');
  await device.tapButton('Send message');
  await page.getByText('1 message waiting').waitFor();

  await device.launch();
  const response = page.waitForResponse('**/support');
  await device.setOffline(false);

  expect(await (await response).json()).toMatchObject({
    body: 'How do I print?',
  });
});

test('the only admin transfers admin and deletes the account, and the content stays', async ({
  device,
  page,
  server,
  coach,
}) => {
  const editor = await server.createStaffMember(coach, 'editor', 'Priya Nair');
  await coach.createDocument('exercise', { title: 'Rondo' });
  await device.launchSignedIn(coach);
  await device.tapButton('Settings');
  await device.tapButton('Delete account');

  await device.tapButton('Transfer admin of Riverside FC');
  await device.tapButton(/^Priya Nair/);
  await device.tapButton('Transfer admin');
  await page.getByText('Priya Nair now owns the club').waitFor();
  await device.tapButton('Delete my account');
  await device.tapButton('Delete for good');

  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  expect(await editor.request('GET', '/sync')).toMatchObject({
    clubs: [{ ownerId: editor.auth.user.id }],
    memberships: [{ role: 'admin', invitedEmail: editor.email }],
    documents: [{ title: 'Rondo' }],
  });
});
