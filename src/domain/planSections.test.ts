import { listPlanRows, splitPlansByDate } from './planSections';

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

test('a month that has upcoming and past plans has a heading for each', () => {
  const rows = listPlanRows(
    plans.map(plan => ({ ...plan, id: plan.date })),
    '2027-01-11',
  );

  expect(
    rows.filter(row => row.type === 'heading').map(row => row.isPast),
  ).toEqual([false, true]);
});
