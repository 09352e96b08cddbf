import { fireEvent, screen } from '@testing-library/react-native';
import { TestApp } from '../../../test/TestApp';

let app;

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Queues one change while offline, and ends on the Sync screen. */
beforeEach(async () => {
  app = new TestApp({ role: 'editor' });
  app.club.createDocument('note', { title: 'Kit list', deleted: true });
  await app.launch();
  await app.setOffline(true);
  await app.navigate('RecentlyDeleted');
  pressButton('Restore Kit list');
  await app.navigate('SyncStatus');
});

test('an offline change is listed as waiting', async () => {
  expect(
    await screen.findByRole('heading', { name: '1 change waiting' }),
  ).toBeVisible();
  expect(screen.getByText('Kit list')).toBeVisible();
});

test('reconnecting sends the change', async () => {
  await app.setOffline(false);
  expect(
    await screen.findByRole('heading', { name: 'Up to date' }),
  ).toBeVisible();
});

test('a return to the foreground sends the change', async () => {
  app.server.isOffline = false;
  await app.setAppState('active');
  expect(app.club.listDocuments('note')).toMatchObject([{ deleted: false }]);
});

test('a 402 opens Subscription', async () => {
  app.club.expireTrial();
  await app.setOffline(false);
  expect(
    await screen.findByRole('heading', { name: 'Subscription' }),
  ).toBeVisible();
});

test('a revoked member is told which club was removed', async () => {
  app.club.revoke(app.user);
  await app.setOffline(false);
  expect(
    await screen.findByText(/no longer have access to Riverside FC/),
  ).toBeOnTheScreen();
});

test('signing out asks first', async () => {
  await app.navigate('Settings');
  pressButton('Sign out');
  expect(await screen.findByText('1 change not sent yet')).toBeOnTheScreen();
});

describe('a refused change', () => {
  beforeEach(async () => {
    app.club.setRole(app.user, 'viewer');
    await app.setOffline(false);
  });

  test('shows the reason', async () => {
    expect(await screen.findByText(/You were a viewer/)).toBeVisible();
  });

  test('is sent when it is tried again with the right role', async () => {
    app.club.setRole(app.user, 'editor');
    pressButton('Try again: Kit list');
    await app.settle();
    expect(app.club.listDocuments('note')).toMatchObject([{ deleted: false }]);
  });

  test('is discarded after a confirmation', async () => {
    pressButton('Discard: Kit list');
    fireEvent.press(
      await screen.findByRole('button', { name: 'Discard change' }),
    );
    expect(
      await screen.findByRole('heading', { name: 'Up to date' }),
    ).toBeVisible();
  });
});
