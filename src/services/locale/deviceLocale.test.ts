import { getCountry } from 'react-native-localize';
import { deviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getLocales: () => [{ languageTag: 'en-GB' }],
  getTimeZone: () => 'Europe/Lisbon',
  uses24HourClock: () => true,
}));

test.each([
  ['US', 0, 'letter'],
  ['GB', 1, 'a4'],
  ['BR', 0, 'a4'],
  ['EG', 6, 'a4'],
])(
  'in %s the week starts on day %d and paper is %s',
  (region, firstDayOfWeek, paperSize) => {
    getCountry.mockReturnValue(region);

    expect(deviceLocale.getSettings()).toEqual({
      languageTag: 'en-GB',
      timeZone: 'Europe/Lisbon',
      uses24HourClock: true,
      region,
      firstDayOfWeek,
      paperSize,
    });
  },
);
