import type { LinkService } from '../../src/services/links/types';

export const APP_SETTINGS_URL = 'app-settings:';

export interface FakeLinks extends LinkService {
  /** Every URL opened so far. The system settings appear as APP_SETTINGS_URL. */
  openedUrls: string[];
}

export function createFakeLinks(onOpen?: (url: string) => void): FakeLinks {
  const openedUrls: string[] = [];

  async function openUrl(url: string) {
    openedUrls.push(url);
    onOpen?.(url);
  }

  return {
    openedUrls,
    openUrl,
    openAppSettings: () => openUrl(APP_SETTINGS_URL),
  };
}
