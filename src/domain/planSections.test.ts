import { splitPlansByDate } from './planSections';

const plans = ['2027-01-14', '2027-01-02', '2027-01-11', '2027-01-09'].map(
  date => ({ date }),
);
const { upcoming, past } = splitPlansByDate(plans, '2027-01-11');

test('upcoming plans start with today’s', () => {
  expect(upcoming.map(plan => plan.date)).toEqual(['2027-01-11', '2027-01-14']);
});

test('past plans start with the most recent', () => {
  expect(past.map(plan => plan.date)).toEqual(['2027-01-09', '2027-01-02']);
});
