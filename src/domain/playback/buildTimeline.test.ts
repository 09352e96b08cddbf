import {
  createTwoPlayerBoard,
  FAR_SPACE,
  GOAL_MOUTH,
  listBalls,
  OPEN_SPACE,
  PASSER,
  RECEIVER,
  withLine,
  withToken,
} from '../../../test/boards';
import {
  addFrame,
  duplicateFrame,
  setFrameDuration,
} from '../board/frameEdits';
import { moveItem, removeItem } from '../board/itemEdits';
import { addLine } from '../board/lineEdits';
import { buildTimeline } from './buildTimeline';
import { findFrameIndex, sampleTrack } from './sampleTimeline';

/** The pose of a token after `share` of the whole animation. */
function samplePose(board, itemId, share) {
  const { tracksByItemId, durationMs } = buildTimeline(board.frames);
  return sampleTrack(tracksByItemId[itemId], durationMs * share);
}

const sampleBall = (board, share) =>
  samplePose(board, listBalls(board, 0)[0].id, share);
const closeTo = ({ x, y }) => ({
  x: expect.closeTo(x, 4),
  y: expect.closeTo(y, 4),
});
const createMovedBoard = () =>
  moveItem(addFrame(createTwoPlayerBoard()).board, 1, 'passer', {
    x: 0.7,
    y: 0.3,
  });

it('moves a token over the duration of the frame that it moves to', () => {
  expect(
    buildTimeline(setFrameDuration(createMovedBoard(), 1, 3000).frames)
      .durationMs,
  ).toBe(3000);
});

it('has a token halfway after half of the duration', () => {
  expect(samplePose(createMovedBoard(), 'passer', 0.5)).toMatchObject(
    closeTo({ x: 0.6, y: 0.3 }),
  );
});

it('follows the curve of a bent line', () => {
  const { board } = addLine(createTwoPlayerBoard(), 0, {
    lineStyle: 'run',
    start: PASSER,
    end: { x: 0.1, y: 0.3 },
    control: { x: 0.3, y: 0.1 },
  });
  expect(samplePose(board, 'passer', 0.5)).toMatchObject(
    closeTo({ x: 0.3, y: 0.2 }),
  );
});

it('plays the lines of the last frame', () => {
  expect(
    sampleBall(withLine(createTwoPlayerBoard(), 'pass', PASSER, RECEIVER), 1),
  ).toMatchObject(closeTo(RECEIVER));
});

it('has no duration when nothing moves in the only frame', () => {
  expect(buildTimeline(createTwoPlayerBoard().frames).durationMs).toBe(0);
});

it('keeps the ball with a dribbler', () => {
  const board = withLine(createTwoPlayerBoard(), 'dribble', PASSER, OPEN_SPACE);
  expect(sampleBall(board, 0.3)).toMatchObject(
    closeTo(samplePose(board, 'passer', 0.3)),
  );
});

it('keeps the ball with a carrier who is moved by a keyframe', () => {
  const carrying = withToken(createTwoPlayerBoard(), 'ball', PASSER, 'ball');
  const board = moveItem(addFrame(carrying).board, 1, 'passer', FAR_SPACE);
  expect(sampleBall(board, 0.3)).toMatchObject(
    closeTo(samplePose(board, 'passer', 0.3)),
  );
});

it('plays chained passes one after another', () => {
  const board = withLine(
    withLine(createTwoPlayerBoard(), 'pass', PASSER, RECEIVER),
    'pass',
    RECEIVER,
    FAR_SPACE,
  );
  expect(sampleBall(board, 0.5)).toMatchObject(closeTo(RECEIVER));
});

it('brings a runner and the pass to the same point before the shot', () => {
  const running = withLine(createTwoPlayerBoard(), 'run', RECEIVER, OPEN_SPACE);
  const board = withLine(
    withLine(running, 'pass', PASSER, RECEIVER),
    'shot',
    OPEN_SPACE,
    GOAL_MOUTH,
  );
  const receptionShare = 1 / 1.8;
  expect([
    sampleBall(board, receptionShare),
    samplePose(board, 'receiver', receptionShare),
  ]).toMatchObject([closeTo(OPEN_SPACE), closeTo(OPEN_SPACE)]);
});

it('plays the lines of a duplicated frame once, from the copy', () => {
  const { board } = duplicateFrame(
    withLine(createTwoPlayerBoard(), 'run', PASSER, OPEN_SPACE),
    0,
  );
  expect(samplePose(board, 'passer', 0.4)).toMatchObject(closeTo(PASSER));
});

it('fades in a token that appears', () => {
  const board = withToken(
    addFrame(createTwoPlayerBoard()).board,
    'cone',
    FAR_SPACE,
    'cone',
  );
  expect(
    [0, 13 / 15, 1].map(share => samplePose(board, 'cone', share).opacity),
  ).toEqual([0, expect.closeTo(0.5), 1]);
});

it('fades out a token that leaves', () => {
  const board = removeItem(addFrame(createTwoPlayerBoard()).board, 1, 'passer');
  expect(
    [0, 13 / 15, 1].map(share => samplePose(board, 'passer', share).opacity),
  ).toEqual([1, expect.closeTo(0.5), 0]);
});

it.each([
  [0, 0],
  [999, 0],
  [1000, 1],
  [9000, 2],
])('finds the frame at %d ms', (timeMs, expectedIndex) => {
  expect(findFrameIndex([0, 1000, 2500], timeMs)).toBe(expectedIndex);
});
