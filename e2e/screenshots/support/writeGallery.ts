import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PROJECT_DIRECTORY } from '../../../dev/scripts/processes';

export const SCREENSHOT_DIRECTORY = join(PROJECT_DIRECTORY, 'screenshots');

/** Playwright's global teardown: writes one page that shows every contact sheet. */
export default async function writeGallery() {
  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  const sections = (await readdir(SCREENSHOT_DIRECTORY))
    .filter(fileName => fileName.endsWith('.png'))
    .map(
      fileName =>
        `<h2>${fileName}</h2><img src="${fileName}" style="max-width:100%">`,
    );
  const galleryPath = join(SCREENSHOT_DIRECTORY, 'index.html');
  await writeFile(
    galleryPath,
    `<!doctype html><title>Chalkline screens</title><body style="font-family:sans-serif">${sections.join('\n')}`,
  );
  console.log(`Screenshots: ${galleryPath}`);
}
