import { fireEvent, screen } from '@testing-library/react-native';
import { TestApp } from '../../../test/TestApp';

let app;
let original;

async function openReview(role = 'editor', currentFields = {}) {
  app = new TestApp({ role });
  original = app.club.createDocument('note', { body: 'original' });
  app.club.saveDocument({ ...original, body: 'earlier', isPinned: true });
  app.server.setClock(new Date(Date.now() + 60_000));
  app.club.saveDocument({ ...original, body: 'later', ...currentFields });
  await app.launch();
  await app.navigate('SyncStatus');
  fireEvent.press(screen.getByRole('button', { name: /^Kit list, Note/ }));
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await app.settle();
}

test('the fields that differ are shown for both versions', async () => {
  await openReview();
  expect(screen.getByLabelText('Current version: later')).toBeVisible();
  expect(screen.getByLabelText('Conflict copy: earlier')).toBeVisible();
  expect(screen.queryByText('Title')).toBeNull();
});

test('Keep current deletes the copy', async () => {
  await openReview();
  await pressButton('Keep current');
  expect(app.club.listDocuments('note')).toMatchObject([
    { body: 'later', deleted: false },
    { body: 'earlier', deleted: true },
  ]);
});

test('Keep copy moves its content to the linked id, and keeps the other restorable', async () => {
  await openReview();
  await pressButton('Keep copy');
  expect(app.club.listDocuments('note')).toMatchObject([
    { id: original.id, body: 'earlier', isPinned: true, deleted: false },
    { body: 'later', deleted: true },
  ]);
});

test('Keep copy brings back a document that the later edit deleted', async () => {
  await openReview('editor', { deleted: true });
  await pressButton('Keep copy');
  expect(app.club.listDocuments('note')[0]).toMatchObject({
    body: 'earlier',
    deleted: false,
  });
});

test('Keep both makes the copy an ordinary document', async () => {
  await openReview();
  await pressButton('Keep both');
  expect(app.club.listDocuments('note')).toMatchObject([
    { body: 'later', deleted: false },
    { body: 'earlier', deleted: false, conflictSourceId: undefined },
  ]);
});

test('Undo brings both versions back as they were', async () => {
  await openReview();
  await pressButton('Keep copy');
  await pressButton('Undo');
  expect(app.club.listDocuments('note')).toMatchObject([
    { body: 'later', deleted: false },
    { body: 'earlier', deleted: false, conflictSourceId: original.id },
  ]);
});

test('a choice made on another device ends the review', async () => {
  await openReview();
  app.club.saveDocument({
    ...app.club.listDocuments('note')[1],
    deleted: true,
  });
  expect(await screen.findByText('Nothing left to review')).toBeVisible();
});

test('a viewer is offered no choice', async () => {
  await openReview('viewer');
  expect(screen.getByText(/An editor or admin can choose/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Keep/ })).toBeNull();
});

test('the review opens from the document that has a conflict copy', async () => {
  await openReview();
  await app.navigate('NoteEditor', { noteId: original.id });
  await pressButton('Review');
  await pressButton('Keep copy');
  expect(screen.getByDisplayValue('earlier')).toBeVisible();
});
