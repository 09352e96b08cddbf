import { listReceiptClubs } from './subscription';

const trialClub = { id: 'trial' };
const otherTrialClub = { id: 'otherTrial' };
const paidClub = { id: 'paid', subscriptionExpiresAt: '2027-02-01T00:00:00Z' };

it('offers a receipt to an admin’s only club', () => {
  expect(listReceiptClubs([trialClub], undefined)).toEqual([trialClub]);
});

it('does not choose between unpaid clubs', () => {
  expect(listReceiptClubs([trialClub, otherTrialClub], undefined)).toEqual([]);
});

it('offers a receipt to the club of the last purchase, then to paid clubs', () => {
  expect(
    listReceiptClubs([paidClub, otherTrialClub, trialClub], 'trial'),
  ).toEqual([trialClub, paidClub]);
});
