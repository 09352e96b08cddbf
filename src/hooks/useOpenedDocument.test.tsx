import { fireEvent, screen } from '@testing-library/react-native';
import { SeededClub } from '../../test/SeededClub';
import { TestApp } from '../../test/TestApp';

test('opening a document of another of the user’s clubs switches to that club', async () => {
  const app = new TestApp();
  const otherClub = new SeededClub(app.server, app.user, 'Harbour Town');
  const exercise = otherClub.createDocument('exercise');
  await app.launch();
  await app.navigate('ExerciseDetails', { exerciseId: exercise.id });
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Harbour Town')).toBeVisible();
});

test('a document that has not reached the device is pulled', async () => {
  const app = new TestApp();
  await app.launch();
  // In the background no socket announces the new exercise.
  await app.setAppState('background');
  const exercise = app.club.createDocument('exercise', { title: 'Slalom' });
  await app.navigate('ExerciseDetails', { exerciseId: exercise.id });
  expect(await screen.findByRole('heading', { name: 'Slalom' })).toBeVisible();
});

test('an unknown document is reported as unavailable', async () => {
  const app = new TestApp();
  await app.launch();
  await app.navigate('ExerciseDetails', { exerciseId: 'unknown' });
  expect(
    await screen.findByText('This exercise isn’t available'),
  ).toBeVisible();
});

test('a document that is deleted while open says so', async () => {
  const app = new TestApp();
  const exercise = app.club.createDocument('exercise');
  await app.launch();
  await app.navigate('ExerciseDetails', { exerciseId: exercise.id });
  app.club.saveDocument({ ...exercise, deleted: true });
  expect(await screen.findByText('This exercise was deleted')).toBeVisible();
});
