import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { seedSession } from './support/seedSession';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getRow(page: Page, title: string, startTime = '') {
  return getButton(
    page,
    new RegExp(`^${title}, \\d+ min, starts at ${startTime}`),
  );
}

test('acceptance 5: dragging the third exercise to the first position changes the order after save and reload', async ({
  page,
  device,
  coach,
}) => {
  const { exercises } = await seedSession(coach, ['Rondo', 'Slalom', 'Game']);
  await device.launchSignedIn(coach);
  await device.openTab('Plans');
  await getButton(page, /^Wide overloads, /).tap();
  await getRow(page, 'Game', '0:18').hover();

  await device.touch.holdAndDrag(getRow(page, 'Game'), getRow(page, 'Rondo'));
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Session saved')).toBeVisible();
  await device.launch();
  await device.openTab('Plans');
  await getButton(page, /^Wide overloads, /).tap();

  await expect(getRow(page, 'Game', '0:00')).toBeVisible();
  await expect(getRow(page, 'Rondo', '0:09')).toBeVisible();
  await expect(getRow(page, 'Slalom', '0:18')).toBeVisible();
  await expect
    .poll(async () => (await coach.listDocuments('session'))[0]?.exerciseIds)
    .toEqual([2, 0, 1].map(index => exercises[index]?.id));
});

test('a session that is built from the picker reaches the server', async ({
  page,
  device,
  coach,
}) => {
  const rondo = await coach.createDocument('exercise', { title: 'Rondo' });
  const game = await coach.createDocument('exercise', { title: 'Game' });
  await device.launchSignedIn(coach);
  await device.openTab('Plans');

  await getButton(page, 'New session').tap();
  await page.getByLabel('Title', { exact: true }).fill('Pressing');
  await getButton(page, /^Date, /).tap();
  await device.pickDateTime('2030-03-14');
  await getButton(page, 'Add exercise').tap();
  await page.getByRole('checkbox', { name: /^Rondo/ }).tap();
  await page.getByRole('checkbox', { name: /^Game/ }).tap();
  await getButton(page, 'Add 2 exercises · 20 min').tap();
  await getButton(page, 'Add a break or talk').tap();
  await getButton(page, 'Done').tap();
  await expect(page.getByLabel('Total, 23 min')).toBeVisible();
  await getButton(page, 'Save').tap();

  await expect
    .poll(() => coach.listDocuments('session'))
    .toMatchObject([
      {
        title: 'Pressing',
        date: '2030-03-14',
        exerciseIds: [rondo.id, game.id],
        entries: [{}, {}, { title: 'Water break', durationMin: 3 }],
      },
    ]);
});

test('a shared link opens the session for staff', async ({
  page,
  device,
  coach,
  server,
  createDevice,
}) => {
  const { link } = await seedSession(coach, ['Rondo']);
  await device.launchSignedIn(coach);
  await device.openLink(link);
  await getButton(page, 'Share').tap();
  const [item] = await device.getSharedItems();
  const response = await fetch(String(item?.type === 'text' && item.url));
  const appLink = /chalkline:\/\/[\w/-]+/.exec(await response.text())?.[0];
  const staffDevice = await createDevice();
  await staffDevice.launchSignedIn(
    await server.createStaffMember(coach, 'viewer'),
  );

  await staffDevice.openLink(String(appLink));

  await expect(getRow(staffDevice.page, 'Rondo')).toBeVisible();
});

test('a shared link shows nothing to someone outside the club', async ({
  page,
  device,
  coach,
  server,
}) => {
  const { link } = await seedSession(coach, ['Rondo']);
  await device.launchSignedIn(await server.createCoach());

  await device.openLink(link);

  await expect(page.getByText('This session isn’t available')).toBeVisible();
  await expect(page.getByText('Wide overloads')).toHaveCount(0);
});
