import type { Page } from '@playwright/test';
import { BoardEditorPage } from './support/BoardEditorPage';
import { expect, test } from './support/fixtures';

function getCards(page: Page) {
  return page.getByRole('button', { name: /· \d+ frames?$/ });
}

async function chooseMenuAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'More actions' }).tap();
  await page.getByRole('button', { name, exact: true }).tap();
}

test('acceptance 2: 3 series of 4 repetitions, 30 s work and 15 s rest show 9 min', async ({
  page,
  device,
  coach,
}) => {
  await device.launchSignedIn(coach);
  const editor = await BoardEditorPage.openNew(device);
  await editor.tap({ x: 0.5, y: 0.5 });
  await editor.saveAs('Sprint and finish');
  await getCards(page).tap();

  await page.getByLabel('Series', { exact: true }).fill('3');
  await page.getByLabel('Repetitions', { exact: true }).fill('4');
  await page.getByLabel('Work', { exact: true }).fill('30');
  await page.getByLabel('Rest', { exact: true }).fill('15');

  await expect(page.getByText('9 min', { exact: true })).toBeVisible();
  await expect
    .poll(() => coach.listDocuments('exercise'))
    .toMatchObject([{ sport: 'football', durationMin: 9, restSec: 15 }]);
});

test('acceptance 11: the hockey filter shows only hockey items', async ({
  page,
  device,
  coach,
}) => {
  await coach.createDocument('exercise', {
    sport: 'futsal',
    title: 'Pivot play',
  });
  await coach.createDocument('exercise', {
    sport: 'hockey',
    title: 'Penalty corner',
  });
  await device.launchSignedIn(coach);
  await device.openTab('Library');
  await expect(getCards(page)).toHaveCount(2);

  await page.getByRole('radio', { name: 'Hockey' }).tap();

  await expect(getCards(page)).toHaveText([/Penalty corner/]);
});

test('a tag chosen in the filter sheet narrows the library', async ({
  page,
  device,
  coach,
}) => {
  await coach.createDocument('exercise', {
    title: 'Rondo',
    tags: ['Possession'],
  });
  await coach.createDocument('exercise', {
    title: 'Slalom',
    tags: ['Agility'],
  });
  await device.launchSignedIn(coach);
  await device.openTab('Library');

  await page.getByRole('button', { name: 'Sort and filter' }).tap();
  await page.getByRole('checkbox', { name: 'Agility' }).tap();
  await page.getByRole('button', { name: 'Show 1 result' }).tap();

  await expect(getCards(page)).toHaveText([/Slalom/]);
});

test.describe('an open exercise', () => {
  test.beforeEach(async ({ page, device, coach }) => {
    await coach.createDocument('exercise', { title: 'Rondo' });
    await device.launchSignedIn(coach);
    await device.openTab('Library');
    await getCards(page).tap();
  });

  test('is duplicated under a title of its own', async ({ page }) => {
    await chooseMenuAction(page, 'Duplicate');
    await expect(
      page.getByRole('heading', { name: 'Rondo (copy)' }),
    ).toBeVisible();
  });

  test('is duplicated as another sport', async ({ page, coach }) => {
    await chooseMenuAction(page, 'Duplicate as another sport');
    await page.getByRole('button', { name: 'Duplicate as futsal' }).tap();
    await expect
      .poll(() => coach.listDocuments('exercise'))
      .toMatchObject([{ sport: 'football' }, { sport: 'futsal' }]);
  });

  test('comes back when its delete is undone', async ({ page }) => {
    await chooseMenuAction(page, 'Delete');
    await expect(page.getByText('Your library is empty')).toBeVisible();
    await page.getByRole('button', { name: 'Undo' }).tap();
    await expect(getCards(page)).toHaveText([/Rondo/]);
  });

  test('keeps typed details when leaving is cancelled', async ({ page }) => {
    await page.getByRole('button', { name: 'Edit details' }).tap();
    await page.getByLabel('Description', { exact: true }).fill('Two touches');
    await page.getByRole('button', { name: 'Close' }).tap();
    await page.getByRole('button', { name: 'Keep editing' }).tap();
    await expect(page.getByLabel('Description', { exact: true })).toHaveValue(
      'Two touches',
    );
  });
});
