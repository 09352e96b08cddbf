import { deviceLocale } from '../../src/services/locale/deviceLocale';
import type { Services } from '../../src/services/types';
import { createFakeBilling } from '../standIns/createFakeBilling';
import { createFakeKeepAwake } from '../standIns/createFakeKeepAwake';
import { createFakeLinks } from '../standIns/createFakeLinks';
import { createFakePdf } from '../standIns/createFakePdf';
import { createFakeShare } from '../standIns/createFakeShare';
import { browserImagePicker } from './browserImagePicker';
import { BrowserDateTimePickerModal } from './BrowserDateTimePickerModal';
import { BrowserPdfView } from './BrowserPdfView';
import { createBrowserNotifications } from './createBrowserNotifications';
import { openIndexedDbStorage } from './openIndexedDbStorage';
import { requestPdf } from './requestPdf';
import { showLinkNotice, showShareNotice } from './systemNotices';

export async function createPreviewServices() {
  return {
    serverUrl: String(import.meta.env.CHALKLINE_SERVER_URL),
    storage: await openIndexedDbStorage('storage'),
    cacheStorage: await openIndexedDbStorage('cacheStorage'),
    secureStorage: await openIndexedDbStorage('secureStorage'),
    billing: createFakeBilling(),
    pdf: createFakePdf(requestPdf),
    share: createFakeShare(showShareNotice),
    notifications: createBrowserNotifications(),
    imagePicker: browserImagePicker,
    keepAwake: createFakeKeepAwake(),
    locale: deviceLocale,
    links: createFakeLinks(showLinkNotice),
    PdfView: BrowserPdfView,
    DateTimePickerModal: BrowserDateTimePickerModal,
  } satisfies Services;
}
