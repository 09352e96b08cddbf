import {
  getTimes,
  pickDateTime,
  pressButton,
  setLocalTime,
} from '../../../test/calendarScreens';
import { TestApp } from '../../../test/TestApp';

test('a new date moves the match day’s game, at the same time of day', async () => {
  setLocalTime('2027-01-12T09:00');
  const app = new TestApp();
  const { id } = app.club.createDocument('matchSetup', { date: '2027-01-16' });
  app.club.createDocument('event', {
    ...getTimes('2027-01-16T10:30'),
    type: 'game',
    matchSetupId: id,
  });
  await app.launch();
  await app.navigate('MatchDetails', { matchSetupId: id });

  await pickDateTime('Date', '2027-01-17T00:00');
  await pressButton('Save');
  await app.settle();

  expect(app.club.listDocuments('event')).toMatchObject([
    getTimes('2027-01-17T10:30'),
  ]);
});
