import { buildDemoDocuments } from '../../dev/demo/buildDemoDocuments';
import { createExerciseFromTemplate } from '../../src/domain/templates/templates';
import { test } from './support/fixtures';

const overlap = createExerciseFromTemplate('football-overlap');

test('library', async ({ page, device, coach, capture }) => {
  await device.launchSignedIn(coach);
  await device.openTab('Library');
  await capture('library-empty');

  for (const document of buildDemoDocuments(coach.club.id).reverse()) {
    await coach.saveDocument(document);
  }
  await page
    .getByRole('button', { name: /frames$/ })
    .first()
    .waitFor();
  await capture('library');

  await page.getByRole('button', { name: 'Sort and filter' }).tap();
  await capture('library-filter');
  await page.getByRole('button', { name: 'Close' }).tap();

  await device.setOffline(true);
  await page.getByRole('searchbox').fill('zonal marking drill');
  await capture('library-no-results-offline');
});

test('exercise', async ({ page, device, coach, capture }) => {
  const exercise = await coach.createDocument('exercise', overlap);
  await device.launchSignedIn(coach);
  await device.openLink(`chalkline://exercise/${exercise.id}`);
  await page.getByText('Training load').waitFor();
  await capture('exercise');

  await page.getByText('Planned load').scrollIntoViewIfNeeded();
  await capture('exercise-scrolled');

  await page.getByRole('button', { name: 'More actions' }).tap();
  await capture('exercise-menu', ['light', 'dark']);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Edit details' })
    .tap();
  await page.getByLabel('Title').fill('');
  await page.getByRole('button', { name: 'Save' }).tap();
  await capture('exercise-form');

  await page.getByRole('button', { name: 'Close' }).tap();
  await capture('exercise-discard', ['light', 'dark']);
  await page.getByRole('button', { name: 'Discard changes' }).tap();
  await coach.saveDocument({ ...exercise, deleted: true });
  await page.getByText('This exercise was deleted').first().waitFor();
  await capture('exercise-deleted');
});

test('exercise with the longest text, for a viewer', async ({
  page,
  device,
  server,
  coach,
  capture,
}) => {
  const exercise = await coach.createDocument('exercise', {
    ...overlap,
    title:
      'Third-man combination to switch play and attack the weak side against a low five',
    tags: ['Counter-pressing after a loss', 'Wide play', 'Finishing', 'U15'],
  });
  await device.launchSignedIn(await server.createStaffMember(coach, 'viewer'));
  await device.openLink(`chalkline://exercise/${exercise.id}`);
  await page.getByText('Training load').waitFor();
  await capture('exercise-viewer-long-text');
});
