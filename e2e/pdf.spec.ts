import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { seedSession } from './support/seedSession';

const TWELVE_TITLES = Array.from(
  { length: 12 },
  (_, index) => `Drill ${'ABCDEFGHIJKL'[index]}`,
);

function tapExport(page: Page) {
  return page.getByRole('button', { name: 'Export PDF' }).tap();
}

test('acceptance 9: exporting an empty session shows "Add at least one exercise"', async ({
  page,
  device,
  coach,
}) => {
  const { link } = await seedSession(coach, []);
  await device.launchSignedIn(coach);
  await device.openLink(link);

  await tapExport(page);

  await expect(page.getByText('Add at least one exercise')).toBeVisible();
  await expect(page.getByTestId('pdf-view')).toHaveCount(0);
});

test('acceptance 9: exporting a session opens a PDF preview that lists its exercises', async ({
  page,
  device,
  coach,
}) => {
  const { link } = await seedSession(coach, ['Rondo', 'Slalom', 'Game']);
  await device.launchSignedIn(coach);
  await device.openLink(link);

  await tapExport(page);

  const pdf = page.getByTestId('pdf-view');
  await expect(pdf).toContainText(/Wide overloads.*Rondo.*Slalom.*Game/s);
  await expect(pdf).toContainText('27 min');
});

test('the compact layout fits twelve exercises on one page', async ({
  page,
  device,
  coach,
}) => {
  const { link } = await seedSession(coach, TWELVE_TITLES);
  await device.launchSignedIn(coach);
  await device.openLink(link);
  await tapExport(page);

  await page.getByRole('tab', { name: 'Compact' }).tap();

  await expect(page.getByText(/^1 page · /)).toBeVisible();
  await expect(page.getByTestId('pdf-view')).toContainText('Drill L');
});

test('markup, quotes and other scripts come out of the PDF as text', async ({
  page,
  device,
  coach,
}) => {
  const title = '<b>"Rondo"</b> & Разминка';
  const { link } = await seedSession(coach, [title]);
  await device.launchSignedIn(coach);
  await device.openLink(link);

  await tapExport(page);

  await expect(page.getByTestId('pdf-view')).toContainText(title);
});

test('an expired club exports and shares a PDF while offline', async ({
  page,
  device,
  coach,
}) => {
  const { link } = await seedSession(coach, ['Rondo']);
  await coach.expireTrial();
  await device.launchSignedIn(coach);
  await device.openLink(link);
  await expect(
    page.getByRole('button', { name: /^Rondo, 9 min, starts/ }),
  ).toBeVisible();
  await device.setOffline(true);

  await tapExport(page);
  await page.getByRole('button', { name: 'Share or print' }).tap();

  expect(await device.getSharedItems()).toMatchObject([
    { type: 'file', mimeType: 'application/pdf' },
  ]);
});
