import { fireEvent, screen } from '@testing-library/react-native';
import { TestApp } from '../../../test/TestApp';

async function openSheet() {
  const app = new TestApp();
  const first = app.club.createDocument('exercise', { title: 'Game' });
  const exercise = app.club.createDocument('exercise', { title: 'Rondo' });
  app.club.createDocument('session', { exerciseIds: [first.id] });
  await app.launch();
  await app.navigate('ExerciseDetails', { exerciseId: exercise.id });
  fireEvent.press(
    await screen.findByRole('button', { name: 'Add to session' }),
  );
  return { app, first, exercise };
}

test('the exercise is added to the end of the chosen session', async () => {
  const { app, first, exercise } = await openSheet();

  fireEvent.press(
    await screen.findByRole('button', { name: /^Wide overloads/ }),
  );
  await screen.findByText('Added to Wide overloads');
  await app.settle();

  expect(app.club.listDocuments('session')[0].exerciseIds).toEqual([
    first.id,
    exercise.id,
  ]);
});

test('a new session starts with the exercise', async () => {
  await openSheet();

  fireEvent.press(await screen.findByRole('button', { name: 'New session' }));

  expect(
    await screen.findByRole('button', {
      name: /^Rondo, 10 min, starts at 0:00/,
    }),
  ).toBeOnTheScreen();
});
