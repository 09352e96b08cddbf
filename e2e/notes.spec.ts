import { getPoint } from './support/Touch';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, device, coach }) => {
  await device.launchSignedIn(coach);
  await device.openTab('Plans');
  await page.getByRole('tab', { name: 'Notes' }).tap();
  await page.getByRole('button', { name: 'New note' }).tap();
  await page.getByLabel('Title').fill('Away kit');
});

test('a note is in the list after leaving it', async ({ page }) => {
  await page.getByRole('button', { name: 'Pin note' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(
    page.getByRole('button', { name: 'Away kit, pinned' }),
  ).toBeVisible();
});

test('a checklist is typed with Return between its items', async ({
  page,
  coach,
}) => {
  await page.getByRole('button', { name: 'Add a checklist' }).tap();
  await page.keyboard.type('Bibs\nFirst aid', { delay: 30 });
  await page.getByRole('checkbox', { name: 'Bibs' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect
    .poll(() => coach.listDocuments('note'))
    .toMatchObject([
      {
        checklist: [
          { text: 'Bibs', isChecked: true },
          { text: 'First aid', isChecked: false },
        ],
      },
    ]);
});

test('a sketch is saved with its note', async ({ page, device, coach }) => {
  await page.getByRole('button', { name: 'Add a sketch' }).tap();
  await device.touch.tap(
    await getPoint(page.getByTestId('board'), { x: 0.5, y: 0.4 }),
  );
  await page.getByRole('button', { name: 'Done' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect
    .poll(() => coach.listDocuments('note'))
    .toMatchObject([{ sketchFrame: { items: [{ type: 'playerA' }] } }]);
});
