import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/scripts/chromium';
import { PHONE } from './e2e/support/displays';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'test-results/e2e',
  globalSetup: require.resolve('./e2e/support/startServers'),
  // The tests share one server, and some of them set its clock.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE.viewport,
    hasTouch: true,
    isMobile: true,
    // A page that is loaded offline needs this to reach a loopback server later.
    permissions: ['local-network-access'],
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
