import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createCrowdedBoard, createTwoPlayerBoard } from '../../../test/boards';
import { TestApp } from '../../../test/TestApp';
import { addFrame, setFrameNote } from '../../domain/board/frameEdits';

const BOARD_LAYOUT = { nativeEvent: { layout: { width: 390, height: 530 } } };

async function openEditor(app, parameters?) {
  await app.navigate('BoardEditor', parameters);
  fireEvent(await screen.findByTestId('board'), 'layout', BOARD_LAYOUT);
}

async function openNewBoard(parameters?) {
  const app = new TestApp();
  await app.launch();
  await openEditor(app, parameters);
  return app;
}

async function openSavedBoard(board = createTwoPlayerBoard()) {
  const app = new TestApp();
  const exercise = app.club.createDocument('exercise', {
    title: 'Wall pass',
    ...board,
  });
  await app.launch();
  await openEditor(app, { exerciseId: exercise.id });
  return { app, exercise };
}

const getButton = name => screen.getByRole('button', { name });
const queryButton = name => screen.queryByRole('button', { name });

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function tapBoard(x, y) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('board-tap'), [{ x, y }]),
  );
}

async function dragOnBoard(start, ...points) {
  // Gesture Handler applies a changed gesture in a later task.
  await act(() => new Promise(setImmediate));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('board-drag'), [
      { state: State.BEGAN, ...start },
      ...points.map(point => ({ state: State.ACTIVE, ...point })),
      { state: State.END, ...points.at(-1) },
    ]),
  );
}

function performAction(name, actionName) {
  fireEvent(getButton(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function saveAndRead(app) {
  await press('Save');
  await app.settle();
  return app.club.listDocuments('exercise')[0];
}

describe('drawing', () => {
  it('adds numbered Team A players to an empty board with each tap', async () => {
    await openNewBoard();
    await tapBoard(100, 300);
    await tapBoard(250, 200);
    expect(getButton('Team A, 2')).toBeOnTheScreen();
  });

  it('undoes a pass and the ball that it added in one step', async () => {
    await openNewBoard();
    await tapBoard(100, 300);
    await press('Pass', 'radio');
    await dragOnBoard(
      { x: 100, y: 300 },
      { x: 150, y: 250 },
      { x: 200, y: 200 },
    );
    expect(getButton('Ball')).toBeOnTheScreen();
    await press('Undo');
    expect([queryButton('Pass on the board'), queryButton('Ball')]).toEqual([
      null,
      null,
    ]);
  });

  it('redoes what was undone', async () => {
    await openNewBoard();
    await tapBoard(100, 300);
    await press('Undo');
    await press('Redo');
    expect(getButton('Team A, 1')).toBeOnTheScreen();
  });

  it('relabels the selected player', async () => {
    await openSavedBoard();
    performAction('Team A, 1', 'activate');
    await press('Edit label');
    fireEvent.changeText(await screen.findByLabelText('Label'), ' CB ');
    await press('Done');
    expect(
      await screen.findByRole('button', { name: 'Team A, CB' }),
    ).toBeOnTheScreen();
  });

  it('explains the item limit and changes nothing', async () => {
    await openSavedBoard(createCrowdedBoard(60));
    await press('Cone', 'radio');
    await tapBoard(195, 515);
    expect(
      await screen.findByText(
        'A frame can hold up to 60 items, lines included.',
      ),
    ).toBeOnTheScreen();
    expect(getButton('Undo')).toBeDisabled();
  });

  it('places a formation with one tap', async () => {
    await openNewBoard();
    await press('Formations');
    await press('4-3-3');
    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Team A, / })).toHaveLength(
        10,
      ),
    );
  });

  it('says why a board without movement does not play', async () => {
    await openSavedBoard();
    await press('Play');
    expect(await screen.findByText(/Nothing moves yet/)).toBeOnTheScreen();
  });
});

describe('accessibility actions', () => {
  it('move a token', async () => {
    const { app } = await openSavedBoard();
    performAction('Team A, 1', 'moveRight');
    expect((await saveAndRead(app)).frames[0].items[0].y).toBeGreaterThan(0.35);
  });

  it('move a frame', async () => {
    const { app } = await openSavedBoard(
      setFrameNote(addFrame(createTwoPlayerBoard()).board, 0, 'First'),
    );
    performAction(/^Frame 1/, 'moveLater');
    expect((await saveAndRead(app)).frames[1].note).toBe('First');
  });
});

describe('saving', () => {
  it('suggests a title for a new exercise', async () => {
    const app = await openNewBoard({ sport: 'futsal' });
    await tapBoard(150, 300);
    await press('Save');
    await press('Set piece', 'tab');
    await press('Save to library');
    await waitFor(() =>
      expect(app.club.listDocuments('exercise')).toMatchObject([
        {
          title: 'Futsal drill',
          kind: 'setPiece',
          sport: 'futsal',
          playerCount: 1,
        },
      ]),
    );
  });

  it('names the title field when it is blank', async () => {
    await openNewBoard();
    await press('Save');
    fireEvent.changeText(await screen.findByLabelText('Title'), '  ');
    await press('Save to library');
    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  });

  it('saves a template under its own title', async () => {
    const app = await openNewBoard({ templateId: 'football-overlap' });
    expect((await saveAndRead(app)).title).toBe('Overlap and cut-back');
  });

  it('opens Subscription once the club has expired', async () => {
    const { app } = await openSavedBoard();
    performAction('Team A, 1', 'delete');
    await act(async () => app.club.expireTrial());
    await app.settle();
    await press('Save');
    expect(
      await screen.findByRole('heading', { name: 'Subscription' }),
    ).toBeOnTheScreen();
  });

  it('brings back an exercise that was deleted during the edit', async () => {
    const { app, exercise } = await openSavedBoard();
    performAction('Team A, 1', 'delete');
    await act(async () =>
      app.club.saveDocument({ ...exercise, deleted: true }),
    );
    await screen.findByText(/Saving brings it back/);
    await saveAndRead(app);
    expect(
      app.club.listDocuments('exercise').filter(({ deleted }) => !deleted),
    ).toHaveLength(1);
  });
});

describe('unsaved work', () => {
  it('is not left without a question', async () => {
    await openNewBoard();
    await tapBoard(100, 300);
    await press('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const { app, exercise } = await openSavedBoard();
    performAction('Team A, 1', 'delete');
    await app.restart();
    await openEditor(app, { exerciseId: exercise.id });
    expect(screen.getAllByRole('button', { name: /^Team A, / })).toHaveLength(
      1,
    );
  });
});

describe('the sport', () => {
  it('remembers the last hockey surface', async () => {
    const app = await openNewBoard({ sport: 'hockey' });
    await press(/^Sport and surface/);
    await press('Ice', 'tab');
    await app.restart();
    await openEditor(app, { sport: 'hockey' });
    expect(screen.getByRole('radio', { name: 'Puck' })).toBeOnTheScreen();
  });

  it('is locked after the first save', async () => {
    await openSavedBoard();
    await press('More');
    await press(/^Surface/);
    await screen.findByText(/Saved as football/);
    expect(screen.queryByRole('radio', { name: 'Futsal' })).toBeNull();
  });

  it('changes in a duplicate', async () => {
    const { app } = await openSavedBoard();
    await press('More');
    await press('Duplicate as another sport');
    await press('Handball', 'radio');
    await press('Duplicate as handball');
    await waitFor(() =>
      expect(
        app.club
          .listDocuments('exercise')
          .map(({ sport }) => sport)
          .sort(),
      ).toEqual(['football', 'handball']),
    );
  });
});

it('shows a viewer no editing controls', async () => {
  const app = new TestApp({ role: 'viewer' });
  const { id } = app.club.createDocument('exercise', {});
  await app.launch();
  await app.navigate('BoardEditor', { exerciseId: id });
  await screen.findByText('You can view, but not edit');
  expect(queryButton('Save')).toBeNull();
});
