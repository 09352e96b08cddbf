import { getClubAccess } from './clubAccess';

const DAY_MS = 24 * 60 * 60 * 1000;
const END = '2027-02-10T12:00:00.000Z';
const END_MS = Date.parse(END);
const TRIAL_CLUB = { subscriptionStatus: 'trial', trialEndsAt: END };

test.each([
  [30 * DAY_MS + 2000, 30],
  [29.5 * DAY_MS, 30],
  [29 * DAY_MS, 29],
  [1, 1],
])('%d ms before its end a trial has %d days left', (remainingMs, expected) => {
  expect(
    getClubAccess(TRIAL_CLUB, 'admin', END_MS - remainingMs).trialDaysLeft,
  ).toBe(expected);
});

test('a trial expires at trialEndsAt without word from the server', () => {
  expect(getClubAccess(TRIAL_CLUB, 'admin', END_MS)).toMatchObject({
    subscriptionStatus: 'expired',
    canEdit: false,
    trialDaysLeft: undefined,
  });
});

test.each(['active', 'canceled'])(
  'a club in status %s is editable until its expiry',
  subscriptionStatus => {
    const club = {
      subscriptionStatus,
      trialEndsAt: '2020-01-01T00:00:00Z',
      subscriptionExpiresAt: END,
    };
    expect(getClubAccess(club, 'editor', END_MS - 1).canEdit).toBe(true);
    expect(getClubAccess(club, 'editor', END_MS).canEdit).toBe(false);
  },
);

test('the status expired holds whatever the device’s clock says', () => {
  const club = { ...TRIAL_CLUB, subscriptionStatus: 'expired' };
  expect(getClubAccess(club, 'admin', 0).isExpired).toBe(true);
});

test.each([
  ['admin', true],
  ['editor', true],
  ['viewer', false],
  [undefined, false],
])('for the role %s canEdit is %s', (role, expected) => {
  expect(getClubAccess(TRIAL_CLUB, role, END_MS - 1).canEdit).toBe(expected);
});
