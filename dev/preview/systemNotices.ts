import { APP_SETTINGS_URL } from '../standIns/createFakeLinks';
import type { SharedItem } from '../standIns/createFakeShare';

const NOTICE_DURATION_MS = 6_000;

interface SystemNotice {
  title: string;
  body: string;
  action?: { label: string; onPress: () => void };
}

function createElement(tagName: string, properties: Partial<HTMLElement>) {
  return Object.assign(document.createElement(tagName), properties);
}

/** Shows a banner where a phone would show its own share sheet or notification. */
export function showSystemNotice({ title, body, action }: SystemNotice): void {
  const notice = createElement('aside', { className: 'system-notice' });
  notice.append(
    createElement('strong', { textContent: title }),
    createElement('div', { textContent: body }),
  );
  if (action) {
    const button = createElement('button', { textContent: action.label });
    button.addEventListener('click', () => {
      notice.remove();
      action.onPress();
    });
    notice.append(button);
  }
  document.querySelector('.system-notice')?.remove();
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

function createDownloadAction(href: string, download: string) {
  const anchor = Object.assign(document.createElement('a'), { href, download });
  return { label: 'Download', onPress: () => anchor.click() };
}

export function showShareNotice(item: SharedItem): void {
  const title = 'Ready to share';
  if (item.type === 'text') {
    const body = [item.message, item.url].filter(Boolean).join(' ');
    const onPress = () => navigator.clipboard.writeText(body);
    showSystemNotice({ title, body, action: { label: 'Copy', onPress } });
  } else if (item.type === 'png') {
    const body = `${item.fileName}.png`;
    const href = `data:image/png;base64,${item.base64}`;
    showSystemNotice({ title, body, action: createDownloadAction(href, body) });
  } else {
    const body = decodeURIComponent(new URL(item.uri).hash.slice(1));
    const action = createDownloadAction(item.uri, body);
    showSystemNotice({ title, body, action });
  }
}

export function showLinkNotice(url: string): void {
  showSystemNotice(
    url === APP_SETTINGS_URL
      ? { title: 'Settings', body: 'A phone opens its system settings here.' }
      : {
          title: 'Open in the browser',
          body: url.split('?')[0] ?? url,
          action: { label: 'Open link', onPress: () => window.open(url) },
        },
  );
}
