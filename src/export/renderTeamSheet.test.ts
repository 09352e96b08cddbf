import { buildFilledMatchDay, PLAYERS } from '../../test/matchDayFixtures';
import { renderTeamSheetPrintout } from './renderTeamSheet';

const CONTEXT = { clubName: 'Riverside FC', formatDate: date => date };

function renderSheet(fields = {}) {
  const matchDay = { ...buildFilledMatchDay(), ...fields };
  return renderTeamSheetPrintout(
    { matchDay, players: PLAYERS, setPieces: [] },
    CONTEXT,
  );
}

test('the sheet lists starters and then substitutes', () => {
  expect(renderSheet().html).toMatch(
    /Starting line-up \(5\).*Eva Roth.*Substitutes \(2\).*Fay Cole/s,
  );
});

test('a coach’s text stays text', () => {
  const markup = '<img src=x>';
  expect(
    renderSheet({ opponent: markup, subs: [markup], notes: markup }).html,
  ).not.toContain('<img');
});

test('notes that do not fit say where the rest is', () => {
  expect(renderSheet({ notes: 'Press high.\n'.repeat(40) }).html).toContain(
    'The notes continue in the app.',
  );
});

test('the file is named after the opponent and the date', () => {
  expect(renderSheet().fileName).toBe('vs Harbour Town 2027-01-16');
});
