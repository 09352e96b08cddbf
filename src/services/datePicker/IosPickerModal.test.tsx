import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../../theme';
import { IosPickerModal } from './IosPickerModal';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const VALUE = new Date(2027, 2, 14);
const NEXT_DAY = new Date(2027, 2, 15);

function renderAndTurnWheel() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <ThemeProvider name="light">
      <IosPickerModal mode="date" title="Date" value={VALUE} {...handlers} />
    </ThemeProvider>,
  );
  fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, NEXT_DAY);
  return handlers;
}

test('Confirm reports the date on the wheels', () => {
  const { onConfirm } = renderAndTurnWheel();

  fireEvent.press(screen.getByRole('button', { name: /confirm/i }));

  expect(onConfirm.mock.calls).toEqual([[NEXT_DAY]]);
});

test('Cancel reports no date', () => {
  const { onConfirm, onCancel } = renderAndTurnWheel();

  fireEvent.press(screen.getByRole('button', { name: /cancel/i }));

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
