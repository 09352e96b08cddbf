import { screen } from '@testing-library/react-native';
import { generateClubData } from '../../dev/bench/generateClubData';
import { TestApp } from '../../test/TestApp';

async function countIndexReadsAtLaunch(seasonCount) {
  const app = new TestApp();
  generateClubData(app.club.id, seasonCount).forEach(document =>
    app.club.saveDocument(document),
  );
  await app.launch();
  const getString = jest.spyOn(app.services.cacheStorage, 'getString');
  await app.restart();
  screen.unmount();
  return getString.mock.calls.filter(([key]) => key.includes('/index/')).length;
}

test('launching to Home reads no more summaries as seasons accumulate', async () => {
  const oneSeasonReadCount = await countIndexReadsAtLaunch(1);
  // Segment boundaries fall differently, which may add one read per type.
  expect(await countIndexReadsAtLaunch(4)).toBeLessThanOrEqual(
    oneSeasonReadCount + 2,
  );
});
