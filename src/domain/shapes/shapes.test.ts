import fc from 'fast-check';
import { getSurfaceGeometry } from '../surfaces/geometry';
import { createViewport, projectPoint } from '../surfaces/viewport';
import { buildBoardDrawing } from './boardDrawing';
import { buildFrameShapes, buildItemShapes, projectToken } from './frameShapes';
import { buildLinePaths } from './linePaths';
import { projectLine } from './lineShapes';
import { getLineNotation, LINE_STYLES, listUsedLineStyles } from './notation';
import { buildSurfaceShapes } from './surfaceShapes';
import { renderSvgMarkup } from './svgMarkup';
import { wrapText } from './textShapes';
import { buildTokenShapes } from './tokenShapes';

const SIZE = { width: 390, height: 560 };
const VIEWPORT = createViewport(getSurfaceGeometry('football'), SIZE);
const KINDS = [
  'football',
  'futsal',
  'basketball',
  'handball',
  'fieldHockey',
  'rinkHockey',
  'iceHockey',
];
const TYPES = [
  'playerA',
  'playerB',
  'goalkeeper',
  'neutral',
  'ball',
  'cone',
  'goal',
  'miniGoal',
  'pole',
  'mannequin',
  'ladder',
  'hurdle',
  'zone',
  'text',
  'line',
];

function createItem(type, fields = {}) {
  return { id: type, type, label: '', x: 0.5, y: 0.5, ...fields };
}

function createBoard(items, surface?) {
  return {
    sport: 'football',
    surface,
    frames: [{ index: 0, durationMs: 1000, items }],
  };
}

function listTexts(shapes) {
  return shapes.filter(shape => shape.kind === 'text').map(shape => shape.text);
}

describe('items', () => {
  test.each(TYPES)('a %s is drawn', type => {
    const item = createItem(type, { x2: 0.7, y2: 0.7 });
    expect(buildItemShapes(VIEWPORT, [item])).not.toEqual([]);
  });

  test('any item gives finite coordinates, a line or zone of no length included', () => {
    const anyCoordinate = fc.constantFrom(0, 0.001, 0.5, 1);
    const anyItem = fc.record(
      {
        id: fc.constant('1'),
        type: fc.constantFrom(...TYPES),
        label: fc.string({ unit: 'grapheme', maxLength: 20 }),
        x: anyCoordinate,
        y: anyCoordinate,
        x2: anyCoordinate,
        y2: anyCoordinate,
        controlX: anyCoordinate,
        controlY: anyCoordinate,
        lineStyle: fc.constantFrom(...LINE_STYLES),
        rotationDegrees: fc.integer({ min: 0, max: 360 }),
      },
      { requiredKeys: ['id', 'type', 'label', 'x', 'y'] },
    );
    fc.assert(
      fc.property(anyItem, item => {
        const drawing = buildBoardDrawing(createBoard([item]), SIZE);
        expect(renderSvgMarkup(drawing)).not.toMatch(/NaN|Infinity/);
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  test('a player is painted over a zone that was added later', () => {
    const items = [
      createItem('playerA', { label: '7' }),
      createItem('zone', { x2: 0.7, y2: 0.7 }),
    ];
    expect(buildItemShapes(VIEWPORT, items).at(-1)).toMatchObject({
      text: '7',
    });
  });

  test('a carried ball is beside its carrier', () => {
    const player = createItem('playerA');
    const ball = createItem('ball', { carrierItemId: player.id });
    const center = projectPoint(VIEWPORT, player);
    const { x, y } = projectToken(ball, [player, ball], VIEWPORT);
    expect(Math.hypot(x - center.x, y - center.y)).toBeGreaterThan(
      VIEWPORT.tokenRadius,
    );
  });

  test('the ball on ice is a black puck', () => {
    const viewport = createViewport(
      getSurfaceGeometry('hockey', { variant: 'ice' }),
      SIZE,
    );
    expect(buildTokenShapes(createItem('ball'), viewport)).toMatchObject([
      { fill: '#111827' },
    ]);
  });

  test('a label too long for the bib moves to a name plate', () => {
    const shapes = buildTokenShapes(
      createItem('playerA', { label: 'Marta' }),
      VIEWPORT,
    );
    expect(listTexts(shapes)).toEqual(['M', 'Marta']);
  });

  test('in print, team A is filled and team B is hollow', () => {
    const [[teamA], [teamB]] = ['playerA', 'playerB'].map(type =>
      buildTokenShapes(createItem(type), VIEWPORT, 'print'),
    );
    expect([teamA.fill, teamB.fill]).toEqual(['#1E3A8A', '#FFFFFF']);
  });

  test('text wraps at spaces and inside an overlong word', () => {
    expect(wrapText('Press high abcdefghijkl', 10)).toEqual([
      'Press high',
      'abcdefghij',
      'kl',
    ]);
  });
});

describe('lines', () => {
  const passer = createItem('playerA', { id: 'passer' });
  const receiver = createItem('playerA', { id: 'receiver', x: 0.2 });
  const createPass = x2 =>
    createItem('line', {
      x2,
      y2: 0.5,
      sourceItemId: passer.id,
      targetItemId: receiver.id,
    });

  test('a pass is solid in football and dashed in basketball', () => {
    const strokes = ['football', 'basketball'].map(
      kind => getLineNotation(kind, 'pass').stroke,
    );
    expect(strokes).toEqual(['solid', 'dashed']);
  });

  test.each(KINDS)('no two line styles look the same in %s', kind => {
    const notations = LINE_STYLES.map(style =>
      JSON.stringify(getLineNotation(kind, style)),
    );
    expect(new Set(notations).size).toBe(LINE_STYLES.length);
  });

  test('a pass stops short of its receiver', () => {
    const { endTrim } = projectLine(
      createPass(receiver.x),
      [passer, receiver],
      VIEWPORT,
    );
    expect(endTrim).toBeGreaterThan(VIEWPORT.tokenRadius);
  });

  test('a pass that leads its receiver into space is not trimmed', () => {
    expect(
      projectLine(createPass(0.05), [passer, receiver], VIEWPORT).endTrim,
    ).toBe(0);
  });

  test('the arrow head ends at the trimmed tip', () => {
    const line = { start: { x: 0, y: 0 }, end: { x: 100, y: 0 }, endTrim: 15 };
    expect(
      buildLinePaths(line, getLineNotation('football', 'pass'), 14).head,
    ).toMatch(/^M85 0L/);
  });

  test('a bent line passes through the apex of its curve', () => {
    const line = {
      start: { x: 0, y: 0 },
      control: { x: 50, y: 80 },
      end: { x: 100, y: 0 },
    };
    expect(
      buildLinePaths(line, getLineNotation('basketball', 'screen'), 14).stroke,
    ).toContain(' 50 40Q');
  });

  test('the legend lists each used style once, in a fixed order', () => {
    const lines = ['shot', 'pass', 'shot'].map(lineStyle =>
      createItem('line', { lineStyle }),
    );
    expect(listUsedLineStyles(lines)).toEqual(['pass', 'shot']);
  });
});

describe('surfaces', () => {
  test.each(KINDS)('%s takes at most 12 nodes', kind => {
    const viewport = { ...VIEWPORT, geometry: { ...VIEWPORT.geometry, kind } };
    expect(buildSurfaceShapes(viewport).length).toBeLessThanOrEqual(12);
  });

  test('a grid states its size and the area per player', () => {
    const grid = getSurfaceGeometry('football', {
      view: 'grid',
      lengthMeters: 20,
      widthMeters: 12,
    });
    const items = [
      createItem('playerA'),
      createItem('playerB'),
      createItem('cone'),
    ];
    expect(
      listTexts(buildFrameShapes(createViewport(grid, SIZE), { items })),
    ).toEqual(['20 × 12 m · 120 m² per player']);
  });
});

test('a label stays text in SVG markup', () => {
  const drawing = buildBoardDrawing(
    createBoard([createItem('text', { label: '<b>A&B</b>' })]),
    SIZE,
  );
  expect(renderSvgMarkup(drawing)).toContain(
    '>&#60;b&#62;A&#38;B&#60;/b&#62;</text>',
  );
});
