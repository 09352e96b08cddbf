import { buildDemoDocuments } from '../../dev/demo/buildDemoDocuments';
import { test } from './support/fixtures';

test('notes', async ({ page, device, coach, capture }) => {
  await device.launchSignedIn(coach);
  await device.openTab('Plans');
  await page.getByRole('tab', { name: 'Notes' }).tap();
  await capture('notes-empty');

  await page.getByRole('button', { name: 'New note' }).tap();
  await capture('note-new');
  await page.getByRole('button', { name: 'Back' }).tap();

  for (const document of buildDemoDocuments(coach.club.id)) {
    if (document.documentType === 'note') {
      await coach.saveDocument(document);
    }
  }
  const pinnedCard = page.getByRole('button', { name: /pinned$/ }).first();
  await pinnedCard.waitFor();
  await capture('notes');

  await pinnedCard.tap();
  await capture('note');

  await coach.expireTrial();
  await device.setOffline(true);
  await device.setOffline(false);
  await page.getByText('needs a subscription').waitFor();
  await capture('note-expired', ['light', 'dark']);
});
