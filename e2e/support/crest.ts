import type { Page } from '@playwright/test';
import type { Coach } from './Coach';

/** Draws a striped shield in the browser, and returns the PNG file in base64. */
export function drawCrest(page: Page): Promise<string> {
  return page.evaluate(() => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: 256, height: 256 });
    const context = canvas.getContext('2d')!;
    context.clip(new Path2D('M40 28H216V130Q216 200 128 236Q40 200 40 130Z'));
    context.fillStyle = 'midnightblue';
    context.fillRect(0, 0, 256, 256);
    context.fillStyle = 'gold';
    context.fillRect(0, 76, 256, 14);
    [72, 117, 162].forEach(x => context.fillRect(x, 90, 22, 166));
    return canvas.toDataURL('image/png').split(',')[1]!;
  });
}

export async function uploadCrest(admin: Coach, page: Page) {
  await admin.request('PUT', `/clubs/${admin.club.id}/crest`, {
    imageBase64: await drawCrest(page),
  });
}
