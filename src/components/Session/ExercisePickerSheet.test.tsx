import { fireEvent, screen } from '@testing-library/react-native';
import { TestApp } from '../../../test/TestApp';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function saveBoard(title) {
  await screen.findByTestId('board');
  await pressButton('Save');
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await pressButton('Save to library');
}

test('an exercise that is drawn from a session is added to it', async () => {
  const app = new TestApp();
  app.club.createDocument('exercise', { sport: 'football' });
  const { id } = app.club.createDocument('session', { sport: 'basketball' });
  await app.launch();
  await app.navigate('SessionBuilder', { sessionId: id });

  await pressButton('Add exercise');
  await pressButton('New exercise');
  await saveBoard('Weave');

  expect(
    await screen.findByRole('button', { name: /^Weave, \d+ min, starts/ }),
  ).toBeOnTheScreen();
});

test('a board that is drawn from a match day is attached as a set piece', async () => {
  const app = new TestApp();
  const { id } = app.club.createDocument('matchSetup');
  await app.launch();
  await app.navigate('MatchDay', { matchSetupId: id });

  await pressButton('Attach set pieces');
  await pressButton('New set piece');
  await saveBoard('Short corner');
  await screen.findByRole('button', { name: 'Detach Short corner' });
  await app.settle();

  expect(app.club.listDocuments('exercise')).toMatchObject([
    {
      kind: 'setPiece',
      id: app.club.listDocuments('matchSetup')[0].setPieceIds[0],
    },
  ]);
});
