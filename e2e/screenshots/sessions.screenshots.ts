import type { Page } from '@playwright/test';
import {
  buildDemoDocuments,
  getDemoId,
} from '../../dev/demo/buildDemoDocuments';
import type { Coach } from '../support/Coach';
import { seedSession } from '../support/seedSession';
import { expect, test } from './support/fixtures';

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

async function seedDemo(coach: Coach) {
  for (const document of buildDemoDocuments(coach.club.id)) {
    await coach.saveDocument(document);
  }
  const getId = (key: string) => getDemoId(coach.club.id, 'exercise', key);
  const entries = [
    { id: '1', exerciseId: getId('football-rondo') },
    {
      id: '2',
      exerciseId: getId('club-slalom'),
      note: 'Weak foot only. Mora sits this one out.',
    },
    { id: '3', title: 'Water break', durationMin: 3 },
    { id: '4', exerciseId: getId('football-overlap') },
    { id: '5', exerciseId: getId('football-corner'), durationMin: 20 },
  ];
  const session = await coach.createDocument('session', {
    title: 'Attacking the wings',
    team: 'U15',
    notes: 'Bibs in two colours. Keep the overlap drill at match speed.',
    entries,
    exerciseIds: entries.flatMap(entry => entry.exerciseId ?? []),
  });
  return `chalkline://session/${session.id}`;
}

test('sessions: list', async ({ page, device, coach, capture }) => {
  await seedDemo(coach);
  await device.launchSignedIn(coach);
  await device.openTab('Plans');
  await capture('sessions-list');
  await page.getByRole('searchbox', { name: 'Search sessions' }).fill('zzz');
  await capture('sessions-no-results', ['light', 'largeText']);
  await device.openLink(
    `chalkline://exercise/${getDemoId(coach.club.id, 'exercise', 'football-rondo')}`,
  );
  await tapButton(page, 'Add to session');
  await capture('session-add-to');
});

test('sessions: empty club', async ({ page, device, coach, capture }) => {
  await device.launchSignedIn(coach);
  await device.openTab('Plans');
  await capture('sessions-empty', ['light', 'small']);
  await tapButton(page, 'New session');
  await tapButton(page, 'Save');
  await capture('session-new', ['light', 'small']);
  await tapButton(page, 'Add exercise');
  await capture('session-picker-empty', ['light', 'small']);
});

test('sessions: builder', async ({ page, device, coach, capture }) => {
  const link = await seedDemo(coach);
  await device.launchSignedIn(coach);
  await device.openLink(link);
  await capture('session-builder');
  await tapButton(page, /^Near-post corner, 20 min/);
  await capture('session-entry', ['light', 'small', 'largeText']);
  await tapButton(page, 'Done');
  await tapButton(page, /^Water break/);
  await capture('session-break', ['light']);
  await tapButton(page, 'Done');
  await page.getByLabel('Notes', { exact: true }).scrollIntoViewIfNeeded();
  await capture('session-builder-details', ['light', 'dark']);
  await tapButton(page, 'Add exercise');
  await page
    .getByRole('checkbox', { name: /^Passing Y|^Rondo/ })
    .first()
    .tap();
  await capture('session-picker');
});

test('sessions: longest text, removed exercise, deleted', async ({
  device,
  coach,
  capture,
}) => {
  const title =
    'Third-man runs and switches of play against a compact mid-block, both directions';
  const { session, exercises, link } = await seedSession(
    coach,
    [title, 'Rondo'],
    { title, team: title },
  );
  await coach.saveDocument({ ...exercises[1]!, deleted: true });
  await device.launchSignedIn(coach);
  await device.openLink(link);
  await capture('session-long-text', ['light', 'small', 'largeText']);
  await coach.saveDocument({ ...session, deleted: true });
  await expect(device.page.getByText('This session was deleted')).toBeVisible();
  await capture('session-deleted', ['light']);
});

test('sessions: viewer', async ({ server, device, coach, capture }) => {
  const link = await seedDemo(coach);
  await device.launchSignedIn(await server.createStaffMember(coach, 'viewer'));
  await device.openLink(link);
  await capture('session-viewer', ['light', 'tablet']);
});

test('sessions: expired club, offline', async ({ device, coach, capture }) => {
  const link = await seedDemo(coach);
  await coach.expireTrial();
  await device.launchSignedIn(coach);
  await device.openLink(link);
  await expect(device.page.getByRole('button', { name: 'Edit' })).toBeVisible();
  await device.setOffline(true);
  await capture('session-expired-offline', ['light', 'small']);
});

test('sessions: run', async ({ page, device, coach, capture }) => {
  const link = await seedDemo(coach);
  await device.launchSignedIn(coach);
  await device.openLink(link);
  await tapButton(page, 'Run session');
  await capture('run-overview');
  await tapButton(page, 'Start');
  await capture('run-work', [
    'light',
    'small',
    'largeText',
    'landscape',
    'tablet',
  ]);
  await tapButton(page, 'Skip');
  await capture('run-rest', ['light']);
  await tapButton(page, /^Up next/);
  await capture('run-order', ['light']);
  await page.getByRole('radio', { name: /^Water break/ }).tap();
  await tapButton(page, 'Pause');
  await capture('run-break-paused', ['light']);
  await tapButton(page, /^Up next/);
  await page.getByRole('radio', { name: /^Near-post corner/ }).tap();
  await tapButton(page, 'Resume');
  await tapButton(page, 'Lock the screen');
  await capture('run-locked', ['light']);
  await device.launch();
  await tapButton(page, 'Skip');
  await capture('run-complete', ['light']);
});

test('sessions: PDF', async ({ page, device, coach, capture }) => {
  const link = await seedDemo(coach);
  await device.launchSignedIn(coach);
  await device.openLink(link);
  await tapButton(page, 'Export PDF');
  await capture('pdf-loading', ['light']);
  await expect(page.getByText(/\d pages · /)).toBeVisible();
  await capture('pdf-preview');
  await page.evaluate(() => {
    window.chalkline.pdf.isFailing = true;
  });
  await page.getByRole('tab', { name: 'Compact' }).tap();
  await capture('pdf-failed', ['light', 'largeText']);
});
