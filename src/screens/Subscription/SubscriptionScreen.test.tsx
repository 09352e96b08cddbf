import { act, screen, waitFor } from '@testing-library/react-native';
import { SeededClub } from '../../../test/SeededClub';
import { TestApp } from '../../../test/TestApp';
import { press } from '../../../test/userActions';
import { unavailableBilling } from '../../services/billing/unavailableBilling';

async function openSubscription(app = new TestApp()) {
  await app.launch();
  await app.navigate('Subscription');
  return app;
}

function createAppWithTwoClubs() {
  const app = new TestApp();
  return { app, otherClub: new SeededClub(app.server, app.user, 'Harbour') };
}

const findHeading = name => screen.findByRole('heading', { name });

it('shows the days left in the trial', async () => {
  await openSubscription();
  expect(await findHeading('30 days left')).toBeVisible();
});

it('records a purchase of the chosen plan on the club', async () => {
  const app = await openSubscription();
  const purchase = jest.spyOn(app.services.billing, 'purchase');
  await press(/^Monthly/, 'radio');
  await press('Subscribe monthly');
  await findHeading('Subscribed');
  expect(purchase).toHaveBeenCalledWith('monthly');
  expect(app.club.record.subscriptionStatus).toBe('active');
});

it.each([
  ['cancelled', /haven’t been charged/],
  ['network', /Can’t reach the store/],
])('stays on trial when the store fails with %s', async (code, message) => {
  const app = await openSubscription();
  app.services.billing.setFailure(code);
  await press('Subscribe yearly');
  expect(await screen.findByText(message)).toBeVisible();
  expect(app.club.record.subscriptionStatus).toBe('trial');
});

it('does not open the store while the server is unreachable', async () => {
  const app = await openSubscription();
  await app.setOffline(true);
  await press('Subscribe yearly');
  await screen.findByText(/Can’t reach Chalkline/);
  expect((await app.services.billing.getStatus()).receipt).toBeNull();
});

it('records a purchase on reconnect when the connection was lost while paying', async () => {
  const { app, otherClub } = createAppWithTwoClubs();
  await openSubscription(app);
  const stopListening = app.services.billing.onChange(() => {
    app.server.isOffline = true;
  });
  await press('Subscribe yearly');
  await screen.findByText(/Your purchase is safe/);
  stopListening();
  await app.setOffline(true);
  await app.setOffline(false);
  await findHeading('Subscribed');
  expect(screen.queryByText(/Your purchase is safe/)).toBeNull();
  expect(otherClub.record.subscriptionStatus).toBe('trial');
});

it('restores a purchase to the active club', async () => {
  const { app } = createAppWithTwoClubs();
  app.services.billing.setStatus('active');
  await openSubscription(app);
  await findHeading('30 days left');
  await press('Restore purchase');
  expect(await findHeading('Subscribed')).toBeVisible();
});

it('says when there is nothing to restore', async () => {
  await openSubscription();
  await press('Restore purchase');
  expect(await screen.findByText(/no current subscription/)).toBeVisible();
});

it('follows a cancellation in the store', async () => {
  const app = await openSubscription();
  await press('Subscribe yearly');
  await findHeading('Subscribed');
  await act(async () => app.services.billing.setStatus('canceled'));
  expect(await findHeading('Won’t renew')).toBeVisible();
});

it('shows the last known status offline', async () => {
  const app = await openSubscription();
  await press('Subscribe yearly');
  await findHeading('Subscribed');
  await app.setOffline(true);
  await app.restart();
  await app.navigate('Subscription');
  expect(await findHeading('Subscribed')).toBeVisible();
  expect(screen.getByText(/last known status/)).toBeVisible();
});

it('tells an editor whom to ask', async () => {
  const app = await openSubscription(new TestApp({ role: 'editor' }));
  await press(/^Sam Rivera/);
  expect(app.services.links.openedUrls).toEqual([
    `mailto:${app.club.owner.email}`,
  ]);
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});

it('offers support in a build without a store adapter', async () => {
  const app = new TestApp();
  app.services.billing = unavailableBilling;
  await openSubscription(app);
  await press('Contact support');
  await waitFor(() =>
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      /subscription of Riverside FC/,
    ),
  );
});

it('offers no purchase when the server cannot verify one', async () => {
  const app = new TestApp();
  app.server.respondOnce('GET /capabilities', {
    status: 200,
    body: { isPurchaseAvailable: false },
  });
  await openSubscription(app);
  expect(await screen.findByText(/app is unavailable/)).toBeVisible();
});
