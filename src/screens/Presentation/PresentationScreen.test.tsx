import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createTwoPlayerBoard,
  OPEN_SPACE,
  PASSER,
  withLine,
} from '../../../test/boards';
import { TestApp } from '../../../test/TestApp';
import { addFrame, setFrameNote } from '../../domain/board/frameEdits';

async function openPresentation() {
  const app = new TestApp({ role: 'viewer' });
  const { board } = addFrame(
    withLine(createTwoPlayerBoard(), 'run', PASSER, OPEN_SPACE),
  );
  const exercise = app.club.createDocument(
    'exercise',
    setFrameNote(board, 1, 'Turn and face'),
  );
  await app.launch();
  await app.navigate('Presentation', { exerciseId: exercise.id });
  await screen.findByRole('button', { name: 'Play' });
  return { app, exercise };
}

it('plays for a viewer', async () => {
  await openPresentation();
  fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('shows the note of the frame that it steps to', async () => {
  await openPresentation();
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(await screen.findByText('Turn and face')).toBeOnTheScreen();
});

it('changes speed with each press', async () => {
  await openPresentation();
  fireEvent.press(screen.getByRole('button', { name: 'Speed 1×' }));
  expect(screen.getByRole('button', { name: 'Speed 1.5×' })).toBeOnTheScreen();
});

it('says so when the exercise is deleted while it is open', async () => {
  const { app, exercise } = await openPresentation();
  await act(async () => app.club.saveDocument({ ...exercise, deleted: true }));
  expect(
    await screen.findByText('This exercise was deleted'),
  ).toBeOnTheScreen();
});
