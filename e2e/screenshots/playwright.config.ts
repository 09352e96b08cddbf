import { defineConfig } from '@playwright/test';
import endToEndConfig from '../../playwright.config';

export default defineConfig(endToEndConfig, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  outputDir: '../../test-results/screenshots',
  globalTeardown: require.resolve('./support/writeGallery'),
  timeout: 600_000,
  use: { deviceScaleFactor: 2 },
});
