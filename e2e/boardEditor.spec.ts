import { createFullBoard, createTwoPlayerBoard } from '../test/boards';
import { BoardEditorPage } from './support/BoardEditorPage';
import { expect, test } from './support/fixtures';
import { createEmail } from './support/TestServer';
import { getPoint, measureDistance, type Point } from './support/Touch';

/** A carried ball is drawn beside its player, within this many points. */
const CARRY_DISTANCE = 24;

test('a give-and-go with a shot takes at most 12 gestures to draw and play', async ({
  device,
  coach,
}) => {
  const start = { x: 0.35, y: 0.5 };
  const wall = { x: 0.65, y: 0.35 };
  const runEnd = { x: 0.42, y: 0.2 };
  const goal = { x: 0.5, y: 0.03 };
  await device.launchSignedIn(coach);
  const editor = await BoardEditorPage.openNew(device);

  await editor.tap(start);
  await editor.tap(wall);
  await editor.selectTool('Pass');
  await editor.drag(start, wall);
  await editor.pressButton('Add frame');
  await editor.selectTool('Run');
  await editor.drag(start, runEnd);
  await editor.selectTool('Pass');
  await editor.drag(wall, runEnd);
  await editor.pressButton('Add frame');
  await editor.drag(runEnd, goal);
  await expect(editor.getButton('Shot on the board')).toBeAttached();
  const samples = await editor.recordPlayback(['playerA-1', 'ball-']);

  expect(editor.gestureCount).toBeLessThanOrEqual(12);
  const findSampleIndex = async (runner: Point, ball: Point) => {
    const expectedPoints = [
      await editor.getScreenPoint(runner),
      await editor.getScreenPoint(ball),
    ];
    return samples.findIndex(({ points }) =>
      expectedPoints.every(
        (point, index) =>
          measureDistance(point, points[index]!) < CARRY_DISTANCE * 1.5,
      ),
    );
  };
  const sampleIndexes = [
    await findSampleIndex(start, start),
    await findSampleIndex(start, wall),
    await findSampleIndex(runEnd, runEnd),
    await findSampleIndex(runEnd, goal),
  ];
  expect(sampleIndexes).not.toContain(-1);
  expect(sampleIndexes).toEqual([...sampleIndexes].sort((a, b) => a - b));
});

test('a basketball pick-and-roll ends with the ball handed to the roller', async ({
  device,
  coach,
}) => {
  const handler = { x: 0.5, y: 0.68 };
  const screener = { x: 0.78, y: 0.45 };
  const screen = { x: 0.62, y: 0.58 };
  const drive = { x: 0.75, y: 0.36 };
  const roll = { x: 0.55, y: 0.32 };
  await device.launchSignedIn(coach);
  const editor = await BoardEditorPage.openNew(device);
  await editor.chooseSurface('Basketball', 'Half');

  await editor.tap(handler);
  await editor.tap(screener);
  await editor.selectTool('Team B');
  await editor.tap({ x: 0.5, y: 0.57 });
  await editor.selectTool('Screen');
  await editor.drag(screener, screen);
  await editor.pressButton('Add frame');
  await editor.selectTool('Dribble');
  await editor.drag(handler, { x: 0.78, y: 0.62 }, drive);
  await editor.selectTool('Cut');
  await editor.drag(screen, roll);
  await editor.pressButton('Add frame');
  await editor.selectTool('Hand-off');
  await editor.drag(drive, roll);
  const samples = await editor.recordPlayback([
    'playerA-1',
    'playerA-2',
    'ball-',
  ]);

  const [lastHandler, lastScreener, lastBall] = samples.at(-1)!.points;
  expect(
    measureDistance(lastHandler!, await editor.getScreenPoint(drive)),
  ).toBeLessThan(4);
  expect(
    measureDistance(lastScreener!, await editor.getScreenPoint(roll)),
  ).toBeLessThan(4);
  expect(measureDistance(lastBall!, lastScreener!)).toBeLessThan(
    CARRY_DISTANCE,
  );
  const screenPoint = await editor.getScreenPoint(screen);
  const rightmostX = Math.max(...samples.map(({ points }) => points[0]!.x));
  expect(rightmostX, 'the dribble curves around the screen').toBeGreaterThan(
    lastHandler!.x + 2,
  );
  expect(
    Math.min(
      ...samples.map(({ points }) => measureDistance(points[1]!, screenPoint)),
    ),
  ).toBeLessThan(12);
});

test('acceptance 3: Play moves a token smoothly over the duration of frame 2', async ({
  device,
  coach,
}) => {
  await device.launchSignedIn(coach);
  const editor = await BoardEditorPage.openNew(device);
  await editor.tap({ x: 0.2, y: 0.5 });
  await editor.pressButton('Add frame');
  await editor.drag({ x: 0.2, y: 0.5 }, { x: 0.8, y: 0.5 });
  await editor.pressButton(/^Frame 2/);
  await device.page.getByRole('tab', { name: '3 s' }).tap();
  await editor.pressButton('Done');
  await editor.waitForSheetExit();

  const samples = await editor.recordPlayback(['playerA-1']);

  const startX = (await editor.getScreenPoint({ x: 0.2, y: 0.5 })).x;
  const endX = (await editor.getScreenPoint({ x: 0.8, y: 0.5 })).x;
  const xValues = samples.map(({ points }) => points[0]!.x);
  const movingSamples = samples.filter(
    ({ points }) => points[0]!.x > startX + 1 && points[0]!.x < endX - 1,
  );
  expect(xValues).toEqual([...xValues].sort((a, b) => a - b));
  expect(xValues.at(-1)).toBeCloseTo(endX, 0);
  expect(new Set(xValues).size).toBeGreaterThan(15);
  const movingMs = movingSamples.at(-1)!.timeMs - movingSamples[0]!.timeMs;
  expect(Math.round(movingMs / 1000)).toBe(3);
});

test('acceptance 4: a 31st frame is blocked with a limit message', async ({
  device,
  coach,
}) => {
  const { frames } = createTwoPlayerBoard();
  await coach.createDocument('exercise', {
    title: 'Long drill',
    frames: Array.from({ length: 30 }, (_, index) => ({
      ...frames[0]!,
      index,
    })),
  });
  await device.launchSignedIn(coach);
  const editor = await BoardEditorPage.openSaved(device, 'Long drill');

  await editor.pressButton('Add frame');

  await expect(
    device.page.getByText('An exercise can have up to 30 frames.'),
  ).toBeVisible();
  await expect(editor.getButton(/^Frame \d+,/)).toHaveCount(30);
  await expect(editor.getButton('Undo')).toBeDisabled();
});

test('a new coach draws, plays and saves two frames, and opens them on a second device', async ({
  device,
  createDevice,
}) => {
  const login = { email: createEmail(), password: 'a-brand-new-password' };
  await device.launch();
  await device.signUp(login, 'Football');
  const editor = await BoardEditorPage.openNew(device);
  await editor.tap({ x: 0.3, y: 0.6 });
  await editor.selectTool('Dribble');
  await editor.drag({ x: 0.3, y: 0.6 }, { x: 0.6, y: 0.3 });
  await editor.pressButton('Add frame');
  const drawnPoint = await getPoint(editor.getToken('playerA', '1'));
  await editor.recordPlayback(['playerA-1']);
  await editor.saveAs('Drive inside');
  await expect(
    device.page.getByRole('button', { name: 'Drive inside' }),
  ).toBeVisible();

  const secondDevice = await createDevice();
  await secondDevice.launchSignedIn(login);
  const secondEditor = await BoardEditorPage.openSaved(
    secondDevice,
    'Drive inside',
  );
  await secondEditor.pressButton(/^Frame 2/);

  await expect
    .poll(async () =>
      measureDistance(
        await getPoint(secondEditor.getToken('playerA', '1')),
        drawnPoint,
      ),
    )
    .toBeLessThan(1);
});

test('a drawing survives the app being killed', async ({ device, coach }) => {
  await device.launchSignedIn(coach);
  const editor = await BoardEditorPage.openNew(device);
  await editor.tap({ x: 0.3, y: 0.6 });
  await expect(editor.getToken('playerA', '1')).toBeVisible();

  await device.launch();
  await device.openTab('Library');
  await device.page.getByRole('button', { name: 'Resume' }).tap();

  await expect(editor.getToken('playerA', '1')).toBeVisible();
});

test('dragging a frame reorders the strip', async ({ device, coach }) => {
  const board = createFullBoard(3);
  const frames = board.frames.map(frame => ({
    ...frame,
    items: frame.items.slice(0, 2),
    note: `Step ${frame.index + 1}`,
  }));
  await coach.createDocument('exercise', { title: 'Steps', frames });
  await device.launchSignedIn(coach);
  const editor = await BoardEditorPage.openSaved(device, 'Steps');

  await device.touch.holdAndDrag(
    editor.getButton(/^Frame 3/),
    editor.getButton(/^Frame 1/),
  );
  await expect(editor.getButton('Undo')).toBeEnabled();
  await editor.pressButton('Save');

  await expect
    .poll(async () =>
      (await coach.listDocuments('exercise'))[0]?.frames.map(
        frame => frame.note,
      ),
    )
    .toEqual(['Step 3', 'Step 1', 'Step 2']);
});

test('a tap on a zoomed board adds the token under the finger', async ({
  device,
  coach,
}) => {
  await device.launchSignedIn(coach);
  const editor = await BoardEditorPage.openNew(device);
  await editor.tap({ x: 0.6, y: 0.5 });

  await device.touch.pinch(editor.board, 2.5);
  const zoomedX = (await editor.getScreenPoint({ x: 0.68, y: 0.5 })).x;
  await expect
    .poll(async () => (await getPoint(editor.getToken('playerA', '1'))).x)
    .toBeGreaterThan(zoomedX);
  await editor.tap({ x: 0.2, y: 0.3 });

  const touch = await editor.getScreenPoint({ x: 0.2, y: 0.3 });
  await expect
    .poll(async () =>
      measureDistance(await getPoint(editor.getToken('playerA', '2')), touch),
    )
    .toBeLessThan(1.5);
});
