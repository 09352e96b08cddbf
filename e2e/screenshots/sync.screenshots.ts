import type { Page } from '@playwright/test';
import { buildDemoDocuments } from '../../dev/demo/buildDemoDocuments';
import { mirrorBoard } from '../../src/domain/board/boardEdits';
import type {
  DocumentOfType,
  DocumentType,
} from '../../src/domain/documents/types';
import type { Coach } from '../support/Coach';
import type { Device } from '../support/Device';
import { test } from './support/fixtures';

function listDemoDocuments<Type extends DocumentType>(
  coach: Coach,
  type: Type,
) {
  return buildDemoDocuments(coach.club.id).filter(
    (document): document is DocumentOfType<Type> =>
      document.documentType === type,
  );
}

async function openSyncScreen(page: Page, device: Device) {
  await device.openTab('Library');
  await page
    .getByRole('button', { name: /^Sync status/ })
    .last()
    .tap();
}

test('sync: conflicts', async ({ page, device, coach, capture }) => {
  const exercise = await coach.saveDocument(
    listDemoDocuments(coach, 'exercise')[0]!,
  );
  await coach.saveDocument({
    ...exercise,
    ...mirrorBoard(exercise),
    title: 'Overlap from the left',
    series: 4,
    durationMin: 24,
  });
  await coach.saveDocument({ ...exercise, tags: ['Crossing', 'U15'] });
  const note = await coach.saveDocument(listDemoDocuments(coach, 'note')[0]!);
  await coach.saveDocument({ ...note, title: 'W'.repeat(80), body: '' });
  await coach.saveDocument({ ...note, deleted: true });

  await device.launchSignedIn(coach);
  await openSyncScreen(page, device);
  await capture('sync-conflicts');
  await page
    .getByRole('button', { name: /^Overlap from the left, Exercise/ })
    .tap();
  await capture('conflict-review');
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await page.getByRole('button', { name: /^W{80}, Note/ }).tap();
  await capture('conflict-review-deleted');
});

test('sync: deleted items', async ({
  page,
  device,
  coach,
  server,
  capture,
}) => {
  const editor = await server.createStaffMember(coach, 'editor');
  await device.launchSignedIn(editor);
  await openSyncScreen(page, device);
  await capture('sync-up-to-date', ['light', 'dark']);
  await page.getByRole('button', { name: /^Recently deleted/ }).tap();
  await capture('recently-deleted-empty', ['light', 'dark']);

  for (const type of [
    'team',
    'note',
    'event',
    'matchSetup',
    'session',
    'exercise',
  ] as const) {
    for (const document of listDemoDocuments(coach, type).slice(0, 2)) {
      await coach.saveDocument({ ...document, deleted: true });
    }
  }
  const restoreButtons = page.getByRole('button', { name: /^Restore / });
  await page
    .getByText(/^Exercise\sDeleted/)
    .nth(1)
    .waitFor();
  await capture('recently-deleted');

  await device.setOffline(true);
  await restoreButtons.first().tap();
  await restoreButtons.nth(3).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await page.getByText(/restored$/).waitFor({ state: 'hidden' });
  await capture('sync-waiting');

  await coach.setRole(editor, 'viewer');
  await device.setOffline(false);
  await page.getByRole('heading', { name: '2 changes refused' }).waitFor();
  await page.getByText('A change was refused').waitFor({ state: 'hidden' });
  await capture('sync-refused');
});

test('sync: first download', async ({ page, device, coach, capture }) => {
  for (let count = 0; count < 620; count += 1) {
    await coach.createDocument('note');
  }
  await page.route('**/sync?since=*', () => {});
  await device.launch();
  await device.signIn(coach);
  await page.getByText('500 of 620 items').waitFor();
  await capture('first-download', ['light', 'dark']);
  await page.getByText('The download is paused').waitFor();
  await page.route('**/sync?since=*', route => route.abort());
  await capture('first-download-paused');
});
