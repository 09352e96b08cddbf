import { test } from './support/fixtures';

test('templates', async ({ page, device, coach, capture }) => {
  await device.launchSignedIn(coach);
  await device.openTab('Library');
  await page
    .getByRole('button', { name: /template/i })
    .last()
    .tap();
  await page.getByRole('button', { name: 'Rondo 4 v 2' }).waitFor();
  await capture('templates');
});
