import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TestApp } from '../../../test/TestApp';

async function openLibrary(app) {
  await app.launch();
  fireEvent.press(screen.getByRole('tab', { name: 'Library' }));
  await screen.findByLabelText('Search title, tag or objective');
}

function createStockedApp(options?) {
  const app = new TestApp(options);
  app.club.createDocument('exercise', { title: 'Rondo', tags: ['Possession'] });
  app.club.createDocument('exercise', {
    title: 'Short corner',
    kind: 'setPiece',
  });
  return app;
}

function listTitles() {
  return screen
    .queryAllByRole('button', { name: /frame$/ })
    .map(card => card.props.accessibilityLabel.split(',')[0]);
}

function search(text) {
  fireEvent.changeText(
    screen.getByLabelText('Search title, tag or objective'),
    text,
  );
}

test('an empty library offers templates', async () => {
  await openLibrary(new TestApp());
  expect(
    screen.getByRole('button', { name: 'Start from a template' }),
  ).toBeVisible();
});

test('the search keeps matching exercises', async () => {
  await openLibrary(createStockedApp());
  search('possess');
  expect(listTitles()).toEqual(['Rondo']);
});

test('the category switch keeps set pieces', async () => {
  await openLibrary(createStockedApp());
  fireEvent.press(screen.getByRole('tab', { name: 'Set pieces' }));
  expect(listTitles()).toEqual(['Short corner']);
});

test('clearing a search with no results brings every exercise back', async () => {
  await openLibrary(createStockedApp());
  search('zonal');
  fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));
  expect(listTitles()).toHaveLength(2);
});

test('a viewer has no New exercise button', async () => {
  await openLibrary(createStockedApp({ role: 'viewer' }));
  expect(screen.queryByRole('button', { name: 'New exercise' })).toBeNull();
});

test('an open sheet closes when another screen opens over the library', async () => {
  const app = createStockedApp();
  await openLibrary(app);
  fireEvent.press(screen.getByRole('button', { name: 'Sort and filter' }));
  await app.navigate('Settings');
  await waitFor(() =>
    expect(
      screen.queryByText('A to Z', { includeHiddenElements: true }),
    ).toBeNull(),
  );
});
