import { useEffect } from 'react';
import { View } from 'react-native';
import type { DateTimePickerModalProps } from '../../src/services/datePicker/types';
import type { ImagePickResult } from '../../src/services/imagePicker/types';
import type { LocaleSettings } from '../../src/services/locale/types';
import type { PdfViewProps } from '../../src/services/pdf/types';
import type { Services } from '../../src/services/types';
import { createFakeBilling } from './createFakeBilling';
import { createFakeKeepAwake } from './createFakeKeepAwake';
import { createFakeLinks } from './createFakeLinks';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePdf } from './createFakePdf';
import { createFakeShare } from './createFakeShare';
import { createInMemoryStorage } from './createInMemoryStorage';

function PdfView({ uri, onLoad }: PdfViewProps) {
  useEffect(() => onLoad?.(1), [uri, onLoad]);
  return <View testID="pdf-view" />;
}

/** Answer it with `fireEvent(picker, 'confirm', date)` or `'cancel'`. */
function DateTimePickerModal({ isOpen, title }: DateTimePickerModalProps) {
  return isOpen ? <View testID="date-time-picker" aria-label={title} /> : null;
}

function createFakeImagePicker() {
  const fake = {
    result: { outcome: 'cancelled' } as ImagePickResult,
    pickImage: async () => fake.result,
  };
  return fake;
}

function createFakeLocale() {
  const settings: LocaleSettings = {
    languageTag: 'en-GB',
    region: 'GB',
    uses24HourClock: true,
    firstDayOfWeek: 1,
    paperSize: 'a4',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  return { settings, getSettings: () => ({ ...settings }) };
}

/** The services of screen tests. Each one can be inspected and configured. */
export function createInMemoryServices() {
  return {
    serverUrl: 'http://server.test',
    storage: createInMemoryStorage(),
    cacheStorage: createInMemoryStorage(),
    secureStorage: createInMemoryStorage(),
    billing: createFakeBilling(),
    pdf: createFakePdf(async ({ fileName }) => ({
      uri: `file:///cache/${encodeURIComponent(fileName)}.pdf`,
    })),
    share: createFakeShare(),
    notifications: createFakeNotifications(),
    imagePicker: createFakeImagePicker(),
    keepAwake: createFakeKeepAwake(),
    locale: createFakeLocale(),
    links: createFakeLinks(),
    PdfView,
    DateTimePickerModal,
  } satisfies Services;
}

export type InMemoryServices = ReturnType<typeof createInMemoryServices>;
