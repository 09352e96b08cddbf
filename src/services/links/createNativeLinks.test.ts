import { Linking } from 'react-native';
import { createNativeLinks } from './createNativeLinks';

jest.mock('react-native', () => ({
  Linking: { getInitialURL: jest.fn(), addEventListener: jest.fn() },
}));

async function launchWithUrl(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  const links = createNativeLinks();
  await Promise.resolve();
  const listener = jest.fn();
  links.onIncomingUrl(listener);
  return listener;
}

test('the link that launched the app reaches a later listener', async () => {
  const listener = await launchWithUrl('chalkline://invite/abc');

  expect(listener.mock.calls).toEqual([['chalkline://invite/abc']]);
});

test('a link that arrives while the app runs reaches the listener', async () => {
  const listener = await launchWithUrl(null);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url: 'chalkline://sign-in/abc' });

  expect(listener.mock.calls).toEqual([['chalkline://sign-in/abc']]);
});
