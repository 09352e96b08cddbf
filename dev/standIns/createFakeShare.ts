import type { ShareService } from '../../src/services/share/types';

export type SharedItem =
  | { type: 'file'; uri: string; mimeType: string }
  | { type: 'png'; base64: string; fileName: string }
  | { type: 'text'; message: string; url?: string };

export interface FakeShare extends ShareService {
  /** Everything shared so far, oldest first. */
  items: SharedItem[];
}

export function createFakeShare(
  onShare?: (item: SharedItem) => void,
): FakeShare {
  const items: SharedItem[] = [];

  async function recordItem(item: SharedItem) {
    items.push(item);
    onShare?.(item);
  }

  return {
    items,
    shareFile: file => recordItem({ type: 'file', ...file }),
    sharePng: image => recordItem({ type: 'png', ...image }),
    shareText: content => recordItem({ type: 'text', ...content }),
  };
}
