import {
  buildExercise,
  buildFrame,
  buildSession,
  resolveWithExercises,
} from '../../test/sessionFixtures';
import { createDateFormatter } from '../domain/dateFormatter';
import { renderExercisePrintout } from './renderExercise';
import { renderSessionPrintout } from './renderSession';

const context = {
  clubName: 'Riverside FC',
  ...createDateFormatter('en-GB', true),
};
const rondo = buildExercise({
  title: 'Rondo',
  intensity: 3,
  objectives: ['Scan first'],
  description: 'Two touches.',
  frames: [buildFrame('cone', 'cone'), buildFrame('cone'), buildFrame('ball')],
});

function renderHtml(layout, exercises, sessionFields = {}, contextFields = {}) {
  const session = buildSession({
    exerciseIds: exercises.map(({ id }) => id),
    ...sessionFields,
  });
  const resolved = resolveWithExercises(exercises, session);
  return renderSessionPrintout(session, resolved, layout, {
    ...context,
    ...contextFields,
  }).html;
}

function countDiagrams(markup) {
  return markup.split('class="diagram"').length - 1;
}

describe.each(['detailed', 'compact'])('the %s layout', layout => {
  test.each([
    'Riverside FC',
    '12 Jan 2027',
    'U15',
    '9 min',
    'Planned load',
    '2 cones',
    'Rondo',
    '3 × 4 · 30 s work · 15 s rest',
    'Scan first',
  ])('prints "%s"', expected => {
    expect(renderHtml(layout, [rondo])).toContain(expected);
  });

  test('leaves out a removed exercise', () => {
    const removed = buildExercise({ title: 'Slalom', deleted: true });

    expect(renderHtml(layout, [removed, rondo])).not.toContain('Slalom');
  });

  test('prints a text entry with its note', () => {
    const entries = [
      { id: '1', title: 'Water', durationMin: 3, note: 'Shade' },
    ];

    expect(renderHtml(layout, [], { entries })).toMatch(/Water.*Shade/s);
  });

  test('prints the crest', () => {
    const crestUri = 'data:image/png;base64,AAAA';

    expect(renderHtml(layout, [rondo], {}, { crestUri })).toContain(
      `src="${crestUri}"`,
    );
  });

  test('prints markup in any text as text', () => {
    const text = '</title><em x="y">';
    const label = { id: '1', type: 'text', x: 0.5, y: 0.5, label: text };
    const frame = { ...buildFrame(), note: text, items: [label] };
    const exercise = buildExercise({
      title: text,
      description: text,
      objectives: [text],
      frames: [frame, frame],
    });
    const entries = [
      { id: '1', exerciseId: exercise.id, note: text },
      { id: '2', title: text, note: text },
    ];

    const markup = renderHtml(
      layout,
      [exercise],
      { title: text, team: text, notes: text, entries },
      { clubName: text },
    );

    expect(markup).not.toContain('<em');
    expect(markup).toContain('&#60;em x=&#34;y&#34;&#62;');
  });

  test('draws every frame of a single exercise', () => {
    expect(
      countDiagrams(renderExercisePrintout(rondo, layout, context).html),
    ).toBe(3);
  });
});

test('the detailed layout draws every frame', () => {
  expect(countDiagrams(renderHtml('detailed', [rondo]))).toBe(3);
});

test('the compact layout draws one frame of each exercise', () => {
  expect(countDiagrams(renderHtml('compact', [rondo, rondo]))).toBe(2);
});

test('a description keeps its line breaks and gains none', () => {
  const exercise = buildExercise({ description: 'Two touches.\nThen one.' });

  expect(renderHtml('detailed', [exercise])).toContain(
    '>Two touches.\nThen one.<',
  );
});
