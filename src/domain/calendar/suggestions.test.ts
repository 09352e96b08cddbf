import {
  findLastSession,
  findUnplannedEvents,
  listFrequentLocations,
} from './suggestions';

function buildSession(date, fields = {}) {
  return { date, team: '', exerciseIds: ['rondo'], updatedAt: '', ...fields };
}

test('the last session is not one that is planned for later', () => {
  const earlier = buildSession('2027-01-07');

  expect(
    findLastSession([buildSession('2027-01-19'), earlier], '2027-01-12', {}),
  ).toBe(earlier);
});

test('the last session is not an empty one', () => {
  const empty = buildSession('2027-01-07', { exerciseIds: [] });

  expect(findLastSession([empty], '2027-01-12', {})).toBeUndefined();
});

test('a team with no session of its own gets the club’s last', () => {
  const session = buildSession('2027-01-07', { team: 'U17' });

  expect(findLastSession([session], '2027-01-12', { team: 'U15' })).toBe(
    session,
  );
});

test('a team is not offered the session of another sport', () => {
  const session = buildSession('2027-01-07', {
    team: 'U17',
    sport: 'football',
  });
  const team = { team: 'U15', sport: 'basketball' };

  expect(findLastSession([session], '2027-01-12', team)).toBeUndefined();
});

test('locations are suggested most used first, without the blank one', () => {
  const events = ['Hall', '', '', 'Pitch 2', 'Pitch 2'].map(location => ({
    location,
  }));

  expect(listFrequentLocations(events)).toEqual(['Pitch 2', 'Hall']);
});

describe('the unplanned events of a session', () => {
  const session = { documentType: 'session', date: '2027-01-14', team: 'U15' };
  const livePlans = new Map([['pressing', {}]]);
  const training = { type: 'training', start: '2027-01-14T18:00', team: 'U15' };

  test.each([
    ['a training of its team', training],
    ['a training with no team', { ...training, team: undefined }],
    ['a training whose session was deleted', { ...training, sessionId: 'old' }],
  ])('include %s', (_description, event) => {
    expect(findUnplannedEvents([event], session, livePlans)).toEqual([event]);
  });

  test.each([
    ['another date', { start: '2027-01-15T18:00' }],
    ['another team', { team: 'U17' }],
    ['another type', { type: 'game' }],
    ['a session', { sessionId: 'pressing' }],
  ])('exclude an event with %s', (_description, fields) => {
    expect(
      findUnplannedEvents([{ ...training, ...fields }], session, livePlans),
    ).toEqual([]);
  });
});
