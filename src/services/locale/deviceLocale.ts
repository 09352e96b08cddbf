import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import { getWeekStartByRegion } from 'weekstart';
import type { LocaleService } from './types';

// The regions whose paper size is US Letter in Unicode CLDR.
const LETTER_REGIONS = new Set(
  'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '),
);

export const deviceLocale: LocaleService = {
  getSettings() {
    const region = getCountry();
    return {
      languageTag: getLocales()[0]?.languageTag ?? 'en',
      region,
      uses24HourClock: uses24HourClock(),
      firstDayOfWeek: getWeekStartByRegion(region),
      paperSize: LETTER_REGIONS.has(region) ? 'letter' : 'a4',
      timeZone: getTimeZone(),
    };
  },
};
