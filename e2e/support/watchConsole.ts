import type { Page } from '@playwright/test';

// Output of the browser itself, which a phone does not have.
const BROWSER_MESSAGES = [
  // Chromium logs each request that is refused or made offline.
  /^Failed to load resource: (net::ERR_|the server responded with a status of [45])/,
  /^WebSocket connection to .* failed/,
  // Chromium allows vibration only after the first tap.
  /^Blocked call to navigator\.vibrate/,
];

/** Appends the page's warnings, errors and uncaught exceptions to `problems`. */
export function watchConsole(page: Page, problems: string[]): void {
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    const text = message.text();
    if (isProblem && !BROWSER_MESSAGES.some(pattern => pattern.test(text))) {
      problems.push(text);
    }
  });
}
