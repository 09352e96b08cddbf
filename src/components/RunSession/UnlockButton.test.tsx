import { fireEvent, render, screen } from '@testing-library/react-native';
import { UnlockButton } from './UnlockButton';

test.each(['accessibilityTap', 'accessibilityAction'])(
  'a screen reader unlocks without a hold, by %s',
  eventName => {
    const onUnlock = jest.fn();
    render(<UnlockButton onUnlock={onUnlock} />);

    fireEvent(screen.getByRole('button'), eventName);

    expect(onUnlock).toHaveBeenCalledTimes(1);
  },
);
