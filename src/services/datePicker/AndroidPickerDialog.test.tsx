import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidPickerDialog } from './AndroidPickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('../locale/deviceLocale', () => ({
  deviceLocale: { getSettings: () => ({ uses24HourClock: true }) },
}));

const VALUE = new Date(2027, 2, 14, 18, 0);

beforeEach(() => jest.clearAllMocks());

test('the dialog opens on the value, with the device clock format', () => {
  render(<AndroidPickerDialog mode="time" value={VALUE} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'time', value: VALUE, is24Hour: true }),
  );
});

test('a later render does not reopen the dialog, and its onConfirm is the one called', () => {
  const onConfirm = jest.fn();
  render(
    <AndroidPickerDialog mode="date" value={VALUE} onConfirm={jest.fn()} />,
  );
  screen.rerender(
    <AndroidPickerDialog
      mode="date"
      value={new Date(VALUE)}
      onConfirm={onConfirm}
    />,
  );

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, VALUE);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith(VALUE);
});

test('unmounting dismisses the dialog', () => {
  render(<AndroidPickerDialog mode="date" value={VALUE} />).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
