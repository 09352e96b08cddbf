import type { Page } from '@playwright/test';
import { getPoint } from './support/Touch';
import { expect, test } from './support/fixtures';
import { seedSession } from './support/seedSession';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test.beforeEach(async ({ page, device, coach, server }) => {
  const { link } = await seedSession(coach, ['Rondo', 'Game']);
  await device.launchSignedIn(await server.createStaffMember(coach, 'viewer'));
  await device.openLink(link);
  await getButton(page, 'Run session').tap();
});

test('an offline run resumes at the true time after the app is killed', async ({
  page,
  device,
}) => {
  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await device.setOffline(true);
  await getButton(page, 'Start').tap();
  await expect(page.getByRole('timer')).toHaveText('0:30');

  // Rondo takes 525 s, and Game's first work and rest take 45 s.
  await page.clock.setFixedTime(startTime + (525 + 45 + 10) * 1000);
  await device.launch();

  await expect(page.getByRole('heading', { name: 'Game' })).toBeVisible();
  await expect(page.getByText('Rep 2/4')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('0:20');
});

test('a locked screen ignores taps until the unlock button is held', async ({
  page,
  device,
}) => {
  await getButton(page, 'Start').tap();
  await getButton(page, 'Lock the screen').tap();
  const unlockButton = getButton(page, 'Hold to unlock');

  await device.touch.tap(await getPoint(getButton(page, 'Close')));
  await device.touch.tap(unlockButton);
  await expect(unlockButton).toBeVisible();
  await device.touch.press(unlockButton);
  await page.getByText('Release to unlock').waitFor();
  await device.touch.release();

  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByText('End this session?')).toHaveCount(0);
});
