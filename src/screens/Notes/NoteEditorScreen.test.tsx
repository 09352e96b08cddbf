import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { TestApp } from '../../../test/TestApp';

async function openNewNote() {
  const app = new TestApp();
  await app.launch();
  await app.navigate('NoteEditor');
  return app;
}

async function listSavedNotes(app) {
  await app.settle();
  return app.club.listDocuments('note');
}

function goBack() {
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
}

test('leaving saves the note', async () => {
  const app = await openNewNote();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Press earlier');
  goBack();
  expect(await listSavedNotes(app)).toMatchObject([{ body: 'Press earlier' }]);
});

test('leaving the foreground saves the note', async () => {
  const app = await openNewNote();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Press earlier');
  const [, notifyStateChange] = jest.mocked(AppState.addEventListener).mock
    .lastCall;
  act(() => notifyStateChange('background'));
  expect(await listSavedNotes(app)).toMatchObject([{ body: 'Press earlier' }]);
});

test('an empty new note is not saved', async () => {
  const app = await openNewNote();
  fireEvent.press(screen.getByRole('radio', { name: 'Blue' }));
  goBack();
  expect(await listSavedNotes(app)).toEqual([]);
});

test('a note that the app was killed on is saved when the notes open', async () => {
  const app = await openNewNote();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Kit');
  await app.restart();
  await app.navigate('Tabs', { screen: 'Plans', params: { section: 'notes' } });
  expect(await listSavedNotes(app)).toMatchObject([{ title: 'Kit' }]);
});

test('a title past the limit names the limit', async () => {
  await openNewNote();
  fireEvent.changeText(screen.getByLabelText('Title'), 'a'.repeat(81));
  expect(
    screen.getByText(/A title can have up to 80 characters/),
  ).toBeVisible();
});

test('the screen says that the staff can read the note', async () => {
  await openNewNote();
  expect(
    screen.getByText('All of your club’s staff can read this note.'),
  ).toBeVisible();
});

test('a viewer cannot type in a note', async () => {
  const app = new TestApp({ role: 'viewer' });
  const note = app.club.createDocument('note', { body: 'Bring bibs' });
  await app.launch();
  await app.navigate('NoteEditor', { noteId: note.id });
  expect(screen.queryByLabelText('Note')).toBeNull();
});
