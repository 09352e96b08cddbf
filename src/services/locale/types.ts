import type { PaperSize } from '../pdf/types';

export interface LocaleSettings {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2, such as `GB`. */
  region: string;
  uses24HourClock: boolean;
  /** 0 is Sunday, 1 is Monday and 6 is Saturday. */
  firstDayOfWeek: number;
  paperSize: PaperSize;
  /** An IANA name, such as `Europe/Lisbon`. */
  timeZone: string;
}

export interface LocaleService {
  /** Reads the device on each call: the settings can change while the app runs. */
  getSettings(): LocaleSettings;
}
