import { createBufferedEmitter } from '../../src/services/createBufferedEmitter';
import type { LinkService } from '../../src/services/links/types';

export const APP_SETTINGS_URL = 'app-settings:';

export interface FakeLinks extends LinkService {
  /** Every URL opened so far. The system settings appear as APP_SETTINGS_URL. */
  openedUrls: string[];
  /** Acts as the system opening the app with `url`. */
  receiveUrl(url: string): void;
}

export function createFakeLinks(onOpen?: (url: string) => void): FakeLinks {
  const openedUrls: string[] = [];
  const incomingUrls = createBufferedEmitter<string>();

  async function openUrl(url: string) {
    openedUrls.push(url);
    onOpen?.(url);
  }

  return {
    openedUrls,
    openUrl,
    receiveUrl: incomingUrls.emit,
    onIncomingUrl: incomingUrls.subscribe,
    openAppSettings: () => openUrl(APP_SETTINGS_URL),
  };
}
