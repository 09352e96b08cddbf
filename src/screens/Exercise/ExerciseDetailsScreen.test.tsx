import { fireEvent, screen } from '@testing-library/react-native';
import { TestApp } from '../../../test/TestApp';

async function openExercise(options?) {
  const app = new TestApp(options);
  const exercise = app.club.createDocument('exercise', {
    series: 3,
    reps: 4,
    workSec: 30,
    restSec: 15,
    durationMin: 9,
  });
  await app.launch();
  await app.navigate('ExerciseDetails', { exerciseId: exercise.id });
  return { app, exercise };
}

async function readSavedExercise(app) {
  await app.settle();
  return app.club.listDocuments('exercise')[0];
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('another series is saved with its new duration', async () => {
  const { app } = await openExercise();
  pressButton('Increase series');
  expect(await readSavedExercise(app)).toMatchObject({
    series: 4,
    durationMin: 12,
  });
});

test('a manual total overrides the computed one', async () => {
  const { app } = await openExercise();
  fireEvent(
    screen.getByLabelText('Set the total by hand'),
    'valueChange',
    true,
  );
  fireEvent.changeText(screen.getByLabelText('Total time'), '25');
  expect(await readSavedExercise(app)).toMatchObject({
    manualDurationMin: 25,
    durationMin: 25,
  });
});

test('a typed number past the range names the range', async () => {
  await openExercise();
  fireEvent.changeText(screen.getByLabelText('Series'), '25');
  expect(screen.getByText(/Enter a whole number from 1 to 20/)).toBeVisible();
});

test('a typed number past the range does not save its first digit', async () => {
  const { app } = await openExercise();
  fireEvent.changeText(screen.getByLabelText('Series'), '2');
  fireEvent.changeText(screen.getByLabelText('Series'), '25');
  expect((await readSavedExercise(app)).series).toBe(3);
});

test('an intensity shows the planned load', async () => {
  await openExercise();
  fireEvent.press(screen.getByRole('radio', { name: 'Intensity 7, Hard' }));
  expect(screen.getByText(/Planned load 63/)).toBeVisible();
});

test('a viewer has no edit controls', async () => {
  await openExercise({ role: 'viewer' });
  expect(
    screen.queryAllByRole('button', {
      name: /Edit|Increase|More actions|Add to/,
    }),
  ).toEqual([]);
});

test('an exercise deleted on another device says so', async () => {
  const { app, exercise } = await openExercise();
  app.club.saveDocument({ ...exercise, deleted: true });
  expect(await screen.findByText('This exercise was deleted')).toBeVisible();
});

describe('the details form', () => {
  test('a blank title is named beside its field', async () => {
    await openExercise();
    pressButton('Edit details');
    fireEvent.changeText(screen.getByLabelText('Title'), '  ');
    pressButton('Save');
    expect(await screen.findByText('Give the exercise a title.')).toBeVisible();
  });

  test('pasted objectives are saved one a line', async () => {
    const { app } = await openExercise();
    pressButton('Edit details');
    fireEvent.changeText(
      screen.getByLabelText('Objectives'),
      '• Scan\r\n\r\n• Open up',
    );
    pressButton('Save');
    expect((await readSavedExercise(app)).objectives).toEqual([
      'Scan',
      'Open up',
    ]);
  });

  test('typed text survives the app being killed', async () => {
    const { app, exercise } = await openExercise();
    pressButton('Edit details');
    fireEvent.changeText(screen.getByLabelText('Description'), 'Two touches');
    await app.restart();
    await app.navigate('ExerciseForm', { exerciseId: exercise.id });
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      'Two touches',
    );
  });
});
