import { join } from 'node:path';
import { expect, test as base } from '../../support/fixtures';
import { writeContactSheet } from './contactSheet';
import {
  applyVariant,
  DEFAULT_VARIANT_NAMES,
  getRequestedVariantNames,
  type VariantName,
} from './variants';
import { SCREENSHOT_DIRECTORY } from './writeGallery';

// Layout after a display change runs through several frames and spring animations.
const LAYOUT_DELAY_MS = 450;

interface Fixtures {
  /**
   * Captures what `device` shows, as screenshots/<variant>/<name>.png for each
   * variant, and all of them side by side as screenshots/<name>.png.
   */
  capture: (name: string, variantNames?: VariantName[]) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  capture: async ({ browser, device }, provide) => {
    await provide(async (name, variantNames = DEFAULT_VARIANT_NAMES) => {
      const images: Buffer[] = [];
      for (const variantName of getRequestedVariantNames() ?? variantNames) {
        await applyVariant(device, variantName);
        await device.page.waitForTimeout(LAYOUT_DELAY_MS);
        const path = join(SCREENSHOT_DIRECTORY, variantName, `${name}.png`);
        images.push(await device.page.screenshot({ path }));
      }
      await applyVariant(device, 'light');
      await writeContactSheet(
        browser,
        images,
        join(SCREENSHOT_DIRECTORY, `${name}.png`),
      );
    });
  },
});

export { expect };
