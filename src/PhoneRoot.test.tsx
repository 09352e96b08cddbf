import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhoneRoot } from './PhoneRoot';

jest.mock('./App', () => {
  const { Text } = require('react-native');
  return { App: ({ services }) => <Text>{services.serverUrl}</Text> };
});

test('a failure to open storage offers a restart, which tries again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const createServices = jest
    .fn()
    .mockRejectedValueOnce(new Error('keychain is locked'))
    .mockResolvedValue({ serverUrl: 'https://api.club.example' });
  render(<PhoneRoot createServices={createServices} />);

  fireEvent.press(
    await screen.findByRole('button', { name: 'Restart Chalkline' }),
  );

  expect(await screen.findByText('https://api.club.example')).toBeOnTheScreen();
});
