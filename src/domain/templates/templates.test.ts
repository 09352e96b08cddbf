import { findMovedBallId, planFrame } from '../board/framePlan';
import { isLine } from '../board/items';
import { requiresBall } from '../board/lines';
import { SPORTS } from '../sports';
import { findGoalAt } from '../surfaces/goals';
import { convertToMeters, getSurfaceGeometry } from '../surfaces/geometry';
import { getViewBounds } from '../surfaces/viewport';
import { buildTemplateExercise } from './buildTemplate';
import {
  createExerciseFromTemplate,
  listTemplates,
  TEMPLATES,
} from './templates';

test.each(SPORTS)('%s has three templates', sport => {
  expect(listTemplates(sport)).toHaveLength(3);
});

test('the hockey templates cover field, rink and ice', () => {
  expect(listTemplates('hockey').map(({ surface }) => surface.variant)).toEqual(
    ['field', 'rink', 'ice'],
  );
});

test('an unknown id gives no exercise', () => {
  expect(createExerciseFromTemplate('unknown')).toBeUndefined();
});

describe.each(TEMPLATES)('$id', template => {
  const { frames } = buildTemplateExercise(template);
  const items = frames.flatMap(frame => frame.items);
  const geometry = getSurfaceGeometry(template.sport, template.surface);

  test('each line has the style, source and receiver that its step names', () => {
    const drawnLines = frames.map(frame =>
      frame.items
        .filter(isLine)
        .map(line => [line.lineStyle, line.sourceItemId, line.targetItemId]),
    );
    const expectedLines = template.steps.map(step =>
      step.lines.map(([style, sourceId, end]) => [
        style,
        sourceId,
        typeof end === 'string' ? end : undefined,
      ]),
    );
    expect(drawnLines).toEqual(expectedLines);
  });

  test('every pass, dribble and shot moves the one ball', () => {
    const movedBallIds = frames.flatMap(frame =>
      frame.items
        .filter(requiresBall)
        .map(line => findMovedBallId(planFrame(frame), line.id)),
    );
    expect(new Set(movedBallIds)).toEqual(new Set(['ball']));
  });

  test('no shot misses the goal', () => {
    const shots = items.filter(item => item.lineStyle === 'shot');
    expect(
      shots.filter(({ x2, y2 }) => !findGoalAt(geometry, { x: x2, y: y2 })),
    ).toEqual([]);
  });

  test('every item is within the view', () => {
    const { maxX } = getViewBounds(geometry);
    expect(
      items.filter(item => convertToMeters(geometry, item).x > maxX),
    ).toEqual([]);
  });
});
