import type { BillingService } from './billing/types';
import { NativeDateTimePickerModal } from './datePicker/NativeDateTimePickerModal';
import { deleteExports } from './exportFiles';
import { nativeImagePicker } from './imagePicker/nativeImagePicker';
import { createNativeKeepAwake } from './keepAwake/createNativeKeepAwake';
import { createNativeLinks } from './links/createNativeLinks';
import { deviceLocale } from './locale/deviceLocale';
import { createNativeNotifications } from './notifications/createNativeNotifications';
import type { NativePresses } from './notifications/nativePresses';
import { nativePdf } from './pdf/nativePdf';
import { NativePdfView } from './pdf/NativePdfView';
import { nativeShare } from './share/nativeShare';
import {
  openCacheStorage,
  openSecureStorage,
  openStorage,
} from './storage/nativeStorage';
import type { Services } from './types';

interface NativeServiceOptions {
  serverUrl: string;
  billing: BillingService;
  presses: NativePresses;
}

export async function createNativeServices({
  serverUrl,
  billing,
  presses,
}: NativeServiceOptions): Promise<Services> {
  // Neither result is needed to start the app.
  void Promise.allSettled([deleteExports(), presses.readInitialPress()]);

  const storage = openStorage();
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    storage,
    cacheStorage: openCacheStorage(),
    secureStorage: await openSecureStorage(),
    billing,
    pdf: nativePdf,
    share: nativeShare,
    notifications: createNativeNotifications(storage, presses.onPress),
    imagePicker: nativeImagePicker,
    keepAwake: createNativeKeepAwake(),
    locale: deviceLocale,
    links: createNativeLinks(),
    PdfView: NativePdfView,
    DateTimePickerModal: NativeDateTimePickerModal,
  };
}
