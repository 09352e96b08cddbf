import { fireEvent, screen } from '@testing-library/react-native';
import { TestApp } from '../../../test/TestApp';

async function openRecentlyDeleted(role = 'admin') {
  const app = new TestApp({ role });
  app.club.createDocument('exercise', { title: 'Rondo', deleted: true });
  app.club.createDocument('team', { name: 'U15', deleted: true });
  await app.launch();
  await app.navigate('RecentlyDeleted');
  return app;
}

test('Restore brings a document back for the club', async () => {
  const app = await openRecentlyDeleted();
  fireEvent.press(screen.getByRole('button', { name: 'Restore Rondo' }));
  await app.settle();
  expect(app.club.listDocuments('exercise')).toMatchObject([
    { deleted: false },
  ]);
});

test('a search narrows the list by title', async () => {
  await openRecentlyDeleted();
  fireEvent.changeText(screen.getByLabelText('Search deleted items'), 'u15');
  expect(screen.getByText('U15')).toBeVisible();
  expect(screen.queryByText('Rondo')).toBeNull();
});

test('a viewer sees the list without Restore', async () => {
  await openRecentlyDeleted('viewer');
  expect(screen.getByText('Rondo')).toBeVisible();
  expect(screen.queryByText('Restore')).toBeNull();
});

test('in an expired club Restore opens Subscription', async () => {
  const app = await openRecentlyDeleted();
  app.club.expireTrial();
  await app.settle();
  fireEvent.press(screen.getByRole('button', { name: 'Restore Rondo' }));
  expect(
    await screen.findByRole('heading', { name: 'Subscription' }),
  ).toBeVisible();
});

test('a restore that storage refuses is reported and changes nothing', async () => {
  const app = await openRecentlyDeleted();
  jest.spyOn(app.services.storage, 'set').mockImplementation(() => {
    throw new Error('disk full');
  });
  fireEvent.press(screen.getByRole('button', { name: 'Restore Rondo' }));
  expect(
    await screen.findByText(/Couldn’t save on this device/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore Rondo' })).toBeVisible();
});
