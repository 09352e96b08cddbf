import fc from 'fast-check';
import { buildTimeline } from '../playback/buildTimeline';
import { sampleTrack } from '../playback/sampleTimeline';
import { SPORTS } from '../sports';
import { applyFormation, mirrorBoard } from './boardEdits';
import {
  addFrame,
  createEmptyBoard,
  duplicateFrame,
  moveFrame,
  removeFrame,
  setFrameDuration,
  setFrameNote,
} from './frameEdits';
import { createHistory, recordEdit, redoEdit, undoEdit } from './history';
import {
  addToken,
  duplicateItem,
  moveItem,
  removeItem,
  updateItemAppearance,
} from './itemEdits';
import { findItem, isLine } from './items';
import { addLine, bendLine, moveLineEnd } from './lineEdits';
import { resolveBoard } from './resolveBoard';

const PARAMETERS = { seed: 20270111, numRuns: 150 };
const TOKEN_TYPES = [
  'playerA',
  'playerA',
  'playerB',
  'goalkeeper',
  'ball',
  'cone',
  'miniGoal',
];
const LINE_STYLES = ['pass', 'run', 'dribble', 'shot', 'screen', 'handOff'];

const pick = (values, choice) => values[choice % values.length];

/** Each edit takes a board, a frame index, an item of that frame, two points and a free choice. */
const EDITS = {
  addToken: ({ board, index, start, choice }) =>
    addToken(board, index, { type: pick(TOKEN_TYPES, choice), ...start }).board,
  addLine: ({ board, index, start, end, choice }) =>
    addLine(board, index, { lineStyle: pick(LINE_STYLES, choice), start, end })
      .board,
  addLineFromItem: ({ board, index, item, end, choice }) =>
    addLine(board, index, {
      lineStyle: pick(LINE_STYLES, choice),
      start: item,
      end,
    }).board,
  moveItem: ({ board, index, item, end }) =>
    moveItem(board, index, item.id, end),
  moveLineEnd: ({ board, index, item, end }) =>
    isLine(item) ? moveLineEnd(board, index, item.id, end) : board,
  bendLine: ({ board, index, item, end }) =>
    isLine(item) ? bendLine(board, index, item.id, end) : board,
  removeItem: ({ board, index, item }) => removeItem(board, index, item.id),
  duplicateItem: ({ board, index, item }) =>
    duplicateItem(board, index, item.id).board,
  relabel: ({ board, item, choice }) =>
    updateItemAppearance(board, item.id, { label: String(choice) }),
  addFrame: ({ board, index }) => addFrame(board, index).board,
  duplicateFrame: ({ board, index }) => duplicateFrame(board, index).board,
  removeFrame: ({ board, index }) => removeFrame(board, index),
  moveFrame: ({ board, index, choice }) =>
    moveFrame(board, index, choice % board.frames.length),
  setDuration: ({ board, index, choice }) =>
    setFrameDuration(board, index, choice * 100),
  setNote: ({ board, index, choice }) =>
    setFrameNote(board, index, `Note ${choice}`),
  mirror: ({ board }) => mirrorBoard(board),
  applyFormation: ({ board, index, start, end }) =>
    applyFormation(board, index, [
      { type: 'playerA', label: '1', ...start },
      { type: 'playerA', label: '2', ...end },
    ]).board,
};

// A coarse lattice makes lines hit tokens and goals often.
const pointArbitrary = fc.record({
  x: fc.constantFrom(0.03, 0.3, 0.5, 0.9),
  y: fc.constantFrom(0.1, 0.5, 0.8),
});
const stepArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom('addToken', 'addLine', 'addLineFromItem', 'addFrame'),
    fc.constantFrom(...Object.keys(EDITS)),
  ),
  frameChoice: fc.nat(30),
  itemChoice: fc.nat(60),
  choice: fc.nat(99),
  start: pointArbitrary,
  end: pointArbitrary,
});

function deepFreeze(value) {
  Object.values(value)
    .filter(child => typeof child === 'object')
    .forEach(deepFreeze);
  return Object.freeze(value);
}

/** The empty board and the board after each step. Each is frozen, so an edit that mutates its input throws. */
const boardsArbitrary = fc
  .tuple(
    fc.constantFrom(...SPORTS),
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
  )
  .map(([sport, steps]) => {
    const boards = [deepFreeze(createEmptyBoard(sport))];
    for (const step of steps) {
      const board = boards.at(-1);
      const index = step.frameChoice % board.frames.length;
      const item = pick(board.frames[index].items, step.itemChoice) ?? {
        id: 'absent',
        ...step.start,
      };
      boards.push(
        deepFreeze(EDITS[step.name]({ ...step, board, index, item })),
      );
    }
    return boards;
  });

const checkSequences = check =>
  fc.assert(fc.property(boardsArbitrary, check), PARAMETERS);
const checkFinalBoards = check =>
  checkSequences(boards => check(boards.at(-1)));

function recordSequence(boards) {
  return {
    history: boards.slice(0, -1).reduce(recordEdit, createHistory()),
    value: boards.at(-1),
  };
}

it('undo reverses any edit sequence, one edit a step', () => {
  checkSequences(boards => {
    let step = recordSequence(boards);
    for (const expected of boards.slice(0, -1).reverse()) {
      step = undoEdit(step.history, step.value);
      expect(step.value).toBe(expected);
    }
    expect(undoEdit(step.history, step.value)).toBeUndefined();
  });
});

it('redo repeats whatever was undone', () => {
  checkSequences(boards => {
    let step = recordSequence(boards);
    boards.slice(1).forEach(() => (step = undoEdit(step.history, step.value)));
    boards.slice(1).forEach(() => (step = redoEdit(step.history, step.value)));
    expect(step.value).toBe(boards.at(-1));
  });
});

it('an edit discards what could be redone', () => {
  const { history, value } = undoEdit(
    recordEdit(createHistory(), 'first'),
    'second',
  );
  expect(redoEdit(recordEdit(history, value), 'third')).toBeUndefined();
});

it('every edit leaves the board resolved', () => {
  checkFinalBoards(board => {
    expect(resolveBoard(board)).toEqual(board);
  });
});

it('item ids are unique within a frame', () => {
  checkFinalBoards(board =>
    board.frames.forEach(({ items }) =>
      expect(new Set(items.map(item => item.id)).size).toBe(items.length),
    ),
  );
});

it('coordinates stay between 0 and 1', () => {
  checkFinalBoards(board => {
    const coordinates = board.frames
      .flatMap(frame => frame.items)
      .flatMap(({ x, y, x2 = 0, y2 = 0, controlX = 0, controlY = 0 }) => [
        x,
        y,
        x2,
        y2,
        controlX,
        controlY,
      ]);
    expect(coordinates.filter(value => !(value >= 0 && value <= 1))).toEqual(
      [],
    );
  });
});

it('items refer only to items of their own frame', () => {
  checkFinalBoards(board =>
    board.frames.forEach(frame => {
      const references = frame.items.flatMap(item =>
        [
          item.sourceItemId ?? [],
          item.targetItemId ?? [],
          item.carrierItemId ?? [],
        ].flat(),
      );
      expect(references.filter(id => !findItem(frame, id))).toEqual([]);
    }),
  );
});

it('mirroring twice restores the board', () => {
  checkFinalBoards(board => {
    expect(mirrorBoard(mirrorBoard(board))).toEqual(board);
  });
});

it('playback shows every token where its frame has it', () => {
  checkFinalBoards(({ frames }) => {
    const { frameTimesMs, tracksByItemId } = buildTimeline(frames);
    frames.forEach((frame, index) =>
      frame.items
        .filter(item => !isLine(item))
        .forEach(({ id, x, y }) => {
          const pose = sampleTrack(tracksByItemId[id], frameTimesMs[index]);
          expect(pose).toMatchObject({
            x: expect.closeTo(x, 3),
            y: expect.closeTo(y, 3),
            opacity: 1,
          });
        }),
    );
  });
});

it('a visible token never jumps during playback', () => {
  checkFinalBoards(({ frames }) => {
    for (const track of Object.values(buildTimeline(frames).tracksByItemId)) {
      for (const timeMs of track.moves.flatMap(move => [
        move.startMs,
        move.endMs,
      ])) {
        const before = sampleTrack(track, timeMs - 0.01);
        const after = sampleTrack(track, timeMs + 0.01);
        expect(
          Math.hypot(after.x - before.x, after.y - before.y) * before.opacity,
        ).toBeLessThan(0.01);
      }
    }
  });
});
