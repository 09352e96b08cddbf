import { createFullBoard } from '../test/boards';
import { BoardEditorPage } from './support/BoardEditorPage';
import { expect, test } from './support/fixtures';
import { installRenderCounter } from './support/renderCounter';
import { getPoint, measureDistance } from './support/Touch';

test.describe('on a board of 60 items', () => {
  let editor: BoardEditorPage;
  let getRenderCount: () => Promise<number>;

  test.beforeEach(async ({ device, coach }) => {
    getRenderCount = await installRenderCounter(device.page);
    await coach.createDocument('exercise', {
      title: 'Crowded',
      ...createFullBoard(2, 5000),
    });
    await device.launchSignedIn(coach);
    editor = await BoardEditorPage.openSaved(device, 'Crowded');
  });

  test('dragging causes no React render per move', async ({ device }) => {
    const token = editor.getToken('playerA', '13');
    await device.touch.press(token);
    await device.touch.move(await editor.getScreenPoint({ x: 0.2, y: 0.5 }));
    const firstPoint = await getPoint(token);
    const firstCount = await getRenderCount();

    await device.touch.move(await editor.getScreenPoint({ x: 0.8, y: 0.8 }));

    expect(firstCount).toBeGreaterThan(0);
    expect(measureDistance(await getPoint(token), firstPoint)).toBeGreaterThan(
      100,
    );
    expect(await getRenderCount()).toBe(firstCount);
  });

  test('playing causes no React render per animation frame', async () => {
    const token = editor.getToken('playerA', '13');
    const startY = (await getPoint(token)).y;
    const waitForDistance = (distance: number) =>
      expect
        .poll(async () => (await getPoint(token)).y - startY, {
          intervals: [50],
        })
        .toBeGreaterThan(distance);
    await editor.pressButton('Play');
    await waitForDistance(4);
    const firstCount = await getRenderCount();

    await waitForDistance(20);

    expect(await getRenderCount()).toBe(firstCount);
  });
});
