import { getSurfaceGeometry } from '../surfaces/geometry';
import { createViewport, projectPoint } from '../surfaces/viewport';
import { FORMATIONS_BY_KIND } from './catalog';
import {
  buildFormationSlots,
  getDefaultTeamSize,
  getFormations,
} from './formations';

const SURFACES = [
  ['football'],
  ['futsal'],
  ['basketball'],
  ['handball'],
  ['hockey', 'field'],
  ['hockey', 'rink'],
  ['hockey', 'ice'],
];
const GEOMETRIES = SURFACES.map(([sport, variant]) =>
  getSurfaceGeometry(sport, { variant }),
);
const TEAM_SIZES = Array.from({ length: 11 }, (_, index) => index + 1);
const FOOTBALL = getSurfaceGeometry('football');
const [FOUR_THREE_THREE] = getFormations('football');

function findSlot(slots, label) {
  return slots.find(slot => slot.label === label);
}

test('each surface defaults to its usual team size', () => {
  expect(GEOMETRIES.map(({ kind }) => getDefaultTeamSize(kind))).toEqual([
    11, 5, 5, 7, 11, 5, 6,
  ]);
});

describe.each(GEOMETRIES)('$kind', geometry => {
  test('every team size has formations with that many different labels', () => {
    for (const teamSize of TEAM_SIZES) {
      for (const formation of getFormations(geometry.kind, teamSize)) {
        const labels = buildFormationSlots(geometry, formation, 'playerA').map(
          slot => slot.label,
        );
        expect([formation.name, new Set(labels).size]).toEqual([
          formation.name,
          teamSize,
        ]);
      }
    }
  });

  test.each(['full', 'half'])(
    'no token covers a team-mate’s center in the %s view on a phone',
    view => {
      const viewport = createViewport(
        { ...geometry, view },
        { width: 390, height: 560 },
      );
      const crowdedFormations = FORMATIONS_BY_KIND[geometry.kind].filter(
        formation =>
          ['playerA', 'playerB'].some(team => {
            const points = buildFormationSlots(
              viewport.geometry,
              formation,
              team,
            ).map(slot => projectPoint(viewport, slot));
            return points.some((point, index) =>
              points
                .slice(0, index)
                .some(
                  other =>
                    Math.hypot(point.x - other.x, point.y - other.y) <
                    viewport.tokenRadius * 1.5,
                ),
            );
          }),
      );
      expect(crowdedFormations.map(formation => formation.name)).toEqual([]);
    },
  );
});

test('team A lines up in the bottom half', () => {
  const slots = buildFormationSlots(FOOTBALL, FOUR_THREE_THREE, 'playerA');
  expect(slots.filter(slot => slot.x <= 0.5)).toEqual([]);
});

test('each team’s right back is on its own right', () => {
  const [teamA, teamB] = ['playerA', 'playerB'].map(team =>
    findSlot(buildFormationSlots(FOOTBALL, FOUR_THREE_THREE, team), '2'),
  );
  expect([teamA.y > 0.5, teamB.y < 0.5]).toEqual([true, true]);
});

test('attackers in the half view have no goalkeeper', () => {
  const slots = buildFormationSlots(
    { ...FOOTBALL, view: 'half' },
    FOUR_THREE_THREE,
    'playerA',
  );
  expect(slots.map(slot => slot.type)).toEqual(Array(10).fill('playerA'));
});

test('a defence in the half view guards the goal that is shown', () => {
  const court = getSurfaceGeometry('handball', { view: 'half' });
  const slots = buildFormationSlots(
    court,
    getFormations('handball')[0],
    'playerA',
  );
  expect(slots.filter(slot => slot.x > 0.5)).toEqual([]);
});

test('basketball’s team B is labelled X1 to X5', () => {
  const slots = buildFormationSlots(
    getSurfaceGeometry('basketball'),
    getFormations('basketball')[0],
    'playerB',
  );
  expect(slots.map(slot => slot.label)).toEqual(['X1', 'X2', 'X3', 'X4', 'X5']);
});
