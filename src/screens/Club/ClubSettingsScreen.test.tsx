import { screen, waitFor } from '@testing-library/react-native';
import { SeededClub } from '../../../test/SeededClub';
import { TestApp } from '../../../test/TestApp';
import { fillField, press } from '../../../test/userActions';

const CREST_LABEL = 'Crest of Riverside FC';
const CREST_SOURCE = { uri: 'data:image/png;base64,Y3Jlc3Q=' };

async function openClubSettings(app = new TestApp()) {
  await app.launch();
  await app.navigate('ClubSettings');
  return app;
}

async function addCrest(app) {
  app.services.imagePicker.result = {
    outcome: 'picked',
    image: { base64: 'Y3Jlc3Q=', mimeType: 'image/png' },
  };
  await press('Add crest');
  await screen.findByLabelText(CREST_LABEL);
}

async function deleteClub(keyword) {
  await press('Delete club');
  await fillField('Type DELETE to confirm', keyword);
  await press('Delete for everyone');
}

it('renames the club', async () => {
  const app = await openClubSettings();
  await press(/^Rename club/);
  await fillField('Club name', 'Riverside\nUnited');
  await press('Save name');
  await waitFor(() => expect(app.club.record.name).toBe('Riverside United'));
});

it('shows an uploaded crest offline after a restart', async () => {
  const app = await openClubSettings();
  await addCrest(app);
  await app.setOffline(true);
  await app.restart();
  await app.navigate('ClubSettings');
  expect(await screen.findByLabelText(CREST_LABEL)).toHaveProp(
    'source',
    CREST_SOURCE,
  );
});

it('deletes the cached image when the crest is removed', async () => {
  const app = await openClubSettings();
  await addCrest(app);
  await press('Remove');
  await press('Remove crest');
  await screen.findByRole('button', { name: 'Add crest' });
  expect(app.services.cacheStorage.getAllKeys().join()).not.toContain('crest');
});

it('names the formats after an unsupported image', async () => {
  const app = await openClubSettings();
  app.services.imagePicker.result = { outcome: 'unsupportedFormat' };
  await press('Add crest');
  expect(await screen.findByText(/Choose a PNG or JPEG/)).toBeVisible();
});

it('opens the link of a finished export', async () => {
  const app = await openClubSettings();
  await press(/^Export club data/);
  await press(/^Download the export/);
  await waitFor(() =>
    expect(app.services.links.openedUrls).toEqual([
      expect.stringMatching(/\.json$/),
    ]),
  );
});

it('deletes nothing without the keyword', async () => {
  const app = await openClubSettings();
  await deleteClub('yes');
  await screen.findByText('Type DELETE to go on.');
  expect(app.server.database.clubs.size).toBe(1);
});

it('moves to the remaining club after a deletion', async () => {
  const app = new TestApp();
  const otherClub = new SeededClub(app.server, app.user, 'Harbour Town');
  await openClubSettings(app);
  await deleteClub(' delete');
  expect(
    await screen.findByRole('button', {
      name: `${otherClub.record.name}, switch club`,
    }),
  ).toBeVisible();
});

it('offers a new club after the last one is deleted', async () => {
  await openClubSettings();
  await deleteClub('DELETE');
  await press('Create a club');
  await fillField('Club name', 'Harbour Town');
  await press('Create club');
  expect(
    await screen.findByRole('button', { name: 'Harbour Town, switch club' }),
  ).toBeVisible();
});

it('offers an editor only to leave', async () => {
  await openClubSettings(new TestApp({ role: 'editor' }));
  await screen.findByRole('button', { name: 'Leave club' });
  expect(screen.queryByText(/Rename club|crest|Export|Delete club/)).toBeNull();
});
