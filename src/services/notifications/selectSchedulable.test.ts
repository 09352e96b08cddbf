import { MAX_PENDING_COUNTS, selectSchedulable } from './selectSchedulable';

const NOW = 1_000;

function createNotification(triggerAt) {
  return { id: String(triggerAt), title: '', body: '', triggerAt, data: {} };
}

test('a notification that is not in the future is skipped', () => {
  const notifications = [999, 1_000, 1_001].map(createNotification);

  expect(selectSchedulable('runTimer', notifications, NOW)).toEqual([
    createNotification(1_001),
  ]);
});

test('the earliest notifications are kept when the group is over its limit', () => {
  const latestFirst = Array.from({ length: 100 }, (_, index) =>
    createNotification(NOW + 100 - index),
  );

  const selected = selectSchedulable('eventReminders', latestFirst, NOW);

  expect(selected).toHaveLength(MAX_PENDING_COUNTS.eventReminders);
  expect(selected[0].triggerAt).toBe(NOW + 1);
});

test('all groups together fit the Android limit of 50 pending triggers', () => {
  const total = Object.values(MAX_PENDING_COUNTS).reduce((a, b) => a + b);

  expect(total).toBeLessThanOrEqual(50);
});
