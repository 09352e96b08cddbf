import type { Page } from '@playwright/test';
import type { Coach } from './support/Coach';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

function getCard(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

function getStatus(page: Page, label: string) {
  return page.getByRole('button', { name: `Sync status: ${label}` });
}

async function launchOnLibrary(device: Device, coach: Coach) {
  await device.launchSignedIn(coach);
  await device.openTab('Library');
}

/** Starts and ends on the Library. */
async function renameExercise(
  { page }: Device,
  title: string,
  newTitle: string,
) {
  await getCard(page, title).tap();
  await page.getByRole('button', { name: 'Edit details' }).tap();
  await page.getByLabel('Title', { exact: true }).fill(newTitle);
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
}

test.beforeEach(async ({ device, coach }) => {
  await coach.createDocument('exercise', { title: 'Rondo' });
  await launchOnLibrary(device, coach);
});

test('acceptance 8: a title edited offline appears on a second device after reconnecting', async ({
  page,
  device,
  coach,
  createDevice,
}) => {
  const secondDevice = await createDevice();
  await launchOnLibrary(secondDevice, coach);

  await device.setOffline(true);
  await renameExercise(device, 'Rondo', 'Pressing square');
  await expect(getStatus(page, '1 change waiting')).toBeVisible();
  await expect(getCard(secondDevice.page, 'Rondo')).toBeVisible();

  await device.setOffline(false);
  await expect(getCard(secondDevice.page, 'Pressing square')).toBeVisible();
  await expect(getStatus(page, 'Up to date')).toBeVisible();
});

test('an offline edit survives a restart and is then sent', async ({
  page,
  device,
  coach,
}) => {
  await device.setOffline(true);
  await renameExercise(device, 'Rondo', 'Pressing square');
  await device.launch();
  await device.openTab('Library');
  await expect(getCard(page, 'Pressing square')).toBeVisible();

  await device.setOffline(false);
  await expect
    .poll(() => coach.listDocuments('exercise'))
    .toMatchObject([{ title: 'Pressing square' }]);
});

test('crossed edits are both kept, and the chosen one reaches the other device', async ({
  page,
  device,
  coach,
  createDevice,
}) => {
  const secondDevice = await createDevice();
  await launchOnLibrary(secondDevice, coach);
  await device.setOffline(true);
  await renameExercise(device, 'Rondo', 'From the pitch');
  await renameExercise(secondDevice, 'Rondo', 'From the office');
  await expect(getStatus(secondDevice.page, 'Up to date')).toBeVisible();

  await device.setOffline(false);
  await expect(getCard(secondDevice.page, 'From the pitch')).toContainText(
    'Conflict copy',
  );
  await page.getByRole('button', { name: 'Review' }).tap();
  await page.getByRole('button', { name: 'Keep copy' }).tap();

  await expect(getCard(secondDevice.page, 'From the ')).toHaveText([
    /From the pitch/,
  ]);
});
