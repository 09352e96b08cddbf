import type { Browser } from '@playwright/test';

/** Draws 2x PNG images side by side at their size in points. */
export async function writeContactSheet(
  browser: Browser,
  images: Buffer[],
  path: string,
) {
  const page = await browser.newPage({ deviceScaleFactor: 1, isMobile: false });
  const tags = images.map(
    image =>
      `<img style="zoom:0.5" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(
    `<main style="display:flex;flex-wrap:wrap;align-items:start;gap:12px;padding:12px;width:fit-content;max-width:1580px;background:#8a93a3">${tags.join('')}</main>`,
  );
  await page.setViewportSize({ width: 1640, height: 900 });
  await page.locator('main').screenshot({ path });
  await page.close();
}
