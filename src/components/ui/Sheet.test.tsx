import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Sheet } from './Sheet';

test('on iOS onClose runs after the modal is unmounted, so that it can present another', async () => {
  const replacedOs = jest.replaceProperty(Platform, 'OS', 'ios');
  const titlesAtClose = [];
  const onClose = () => titlesAtClose.push(screen.queryByText('Share'));
  render(<Sheet isOpen title="Share" onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => expect(titlesAtClose).toEqual([null]));
  replacedOs.restore();
});

test('a sheet that is unmounted while it closes does not call onClose', () => {
  jest.useFakeTimers();
  const onClose = jest.fn();
  render(<Sheet isOpen title="Share" onClose={onClose} />);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  screen.unmount();
  jest.advanceTimersByTime(1000);

  expect(onClose).not.toHaveBeenCalled();
  jest.useRealTimers();
});
