import { drawCrest } from './support/crest';
import { expect, test } from './support/fixtures';
import { createEmail } from './support/TestServer';

test('acceptance 7: an invited viewer sees the exercise without edit controls', async ({
  device,
  page,
  createDevice,
  server,
  coach,
}) => {
  const email = createEmail();
  await coach.createDocument('exercise', { title: 'Rondo' });
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await device.tapButton('Invite staff');
  await page.getByLabel('Their email').fill(email);
  await page.getByLabel('Role').selectOption('viewer');
  await device.tapButton('Send invite');

  const viewer = await createDevice();
  await viewer.launch(await server.waitForInviteLink(email));
  await expect(viewer.page.getByLabel('Email', { exact: true })).toHaveValue(
    email,
  );
  await viewer.page.getByLabel('Password', { exact: true }).fill('long-enough');
  await viewer.tapButton('Create account');
  await viewer.page.getByText('Your role: Viewer').waitFor();
  await viewer.page
    .getByLabel('Your name')
    .filter({ visible: true })
    .fill('Ana Lund');
  await viewer.tapButton('Join the staff');

  await viewer.openTab('Library');
  const card = viewer.page.getByRole('button', { name: /^Rondo/ });
  await expect(card).toBeVisible();
  await expect(
    viewer.page.getByRole('button', { name: 'New exercise' }),
  ).toHaveCount(0);
  await card.tap();
  await expect(
    viewer.page.getByRole('heading', { name: 'Rondo' }),
  ).toBeVisible();
  await expect(
    viewer.page.getByRole('button', {
      name: /^(Edit|Add to|Increase|Decrease)/,
    }),
  ).toHaveCount(0);
  await expect(
    page.getByRole('button', { name: /^Ana Lund, Viewer/ }),
  ).toBeVisible();
});

test('acceptance 10: after the trial, New exercise opens Subscription and existing items still open', async ({
  device,
  page,
  coach,
}) => {
  await coach.createDocument('exercise', { title: 'Rondo' });
  await coach.expireTrial();
  await device.launchSignedIn(coach);
  await device.openTab('Library');

  await device.tapButton('New exercise');
  await expect(
    page.getByRole('heading', { name: 'Subscription' }),
  ).toBeVisible();

  await device.tapButton('Back');
  await device.tapButton(/^Rondo/);
  await expect(page.getByRole('heading', { name: 'Rondo' })).toBeVisible();
});

test('a purchase lets an expired club create exercises again', async ({
  device,
  page,
  coach,
}) => {
  await coach.createDocument('exercise');
  await coach.expireTrial();
  await device.launchSignedIn(coach);
  await device.openTab('Library');
  await device.tapButton('New exercise');

  await device.tapButton('Subscribe yearly');
  await page.getByRole('heading', { name: 'Subscribed' }).waitFor();
  await device.tapButton('Back');
  await device.tapButton('New exercise');

  await expect(page.getByTestId('board')).toBeVisible();
});

test('a removed member loses the club and is told', async ({
  device,
  createDevice,
  server,
  coach,
}) => {
  const editor = await createDevice();
  await editor.launchSignedIn(
    await server.createStaffMember(coach, 'editor', 'Priya Nair'),
  );
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await device.tapButton(/^Staff & sharing/);

  await device.tapButton(/^Priya Nair/);
  await device.tapButton('Remove from staff');
  await device.page.getByText('Remove Priya Nair?').waitFor();
  await device.tapButton('Remove from staff');

  await expect(
    editor.page.getByText('You no longer have access to Riverside FC'),
  ).toBeVisible();
  await expect(editor.page.getByText('You’re not in a club')).toBeVisible();
});

test('a pending invite takes a new role, and the resent link grants it', async ({
  device,
  page,
  server,
  coach,
}) => {
  const email = createEmail();
  const firstLink = await coach.invite(email, 'viewer');
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await device.tapButton(/^Staff & sharing/);

  await device.tapButton(new RegExp(`^${email}`));
  await device.tapButton('Change role');
  await page.getByLabel('Role', { exact: true }).selectOption('editor');
  await device.tapButton('Save role');
  await device.tapButton(new RegExp(`^${email}, Editor`));
  await device.tapButton(/^Resend invite/);
  await expect.poll(() => server.waitForInviteLink(email)).not.toBe(firstLink);

  const token = (await server.waitForInviteLink(email)).split('/').at(-1);
  expect(await server.request('GET', `/invites/${token}`)).toMatchObject({
    role: 'editor',
  });
});

test('a second club has its own library, and the switcher leads back', async ({
  device,
  page,
  coach,
}) => {
  await coach.createDocument('exercise', { title: 'Rondo' });
  await device.launchSignedIn(coach);
  await device.tapButton('Riverside FC, switch club');
  await device.tapButton('Create another club');
  await page.getByLabel('Club name').fill('Harbour Town');
  await device.tapButton('Create club');
  await expect(page.getByText('No exercises yet')).toBeVisible();

  await device.tapButton('Harbour Town, switch club');
  await page.getByRole('radio', { name: 'Riverside FC' }).tap();

  await expect(page.getByRole('button', { name: /^Rondo/ })).toBeVisible();
});

test('an uploaded crest is shown offline after a restart', async ({
  device,
  page,
  coach,
}) => {
  const crest = page
    .getByRole('img', { name: 'Crest of Riverside FC' })
    .first();
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await device.tapButton(/^Club settings/);
  const fileChooser = page.waitForEvent('filechooser');
  await device.tapButton('Add crest');
  await (
    await fileChooser
  ).setFiles({
    name: 'crest.png',
    mimeType: 'image/png',
    buffer: Buffer.from(await drawCrest(page), 'base64'),
  });
  await crest.waitFor();

  await device.setOffline(true);
  await device.launch();
  await device.openTab('Club');

  await expect(crest).toBeVisible();
});

test('the export downloads as JSON with the club’s documents', async ({
  device,
  page,
  coach,
}) => {
  await coach.createDocument('exercise', { title: 'Rondo' });
  await device.launchSignedIn(coach);
  await device.tapButton('Settings');
  await device.tapButton(/^Export club data/);
  await device.tapButton(/^Download the export/);

  const url = await page.waitForFunction(
    () => window.chalkline.links.openedUrls[0],
  );
  const response = await fetch(String(await url.jsonValue()));

  expect(await response.json()).toMatchObject({
    documents: [{ title: 'Rondo' }],
  });
});
