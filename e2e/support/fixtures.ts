import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { Coach } from './Coach';
import { Device } from './Device';
import { TestServer } from './TestServer';
import { watchConsole } from './watchConsole';

interface Fixtures {
  /** Console warnings and errors. Any that remain at the end fail the test. */
  consoleProblems: string[];
  server: TestServer;
  /** The admin of a new, empty club. */
  coach: Coach;
  /** The device that shows `page`. */
  device: Device;
  /** Creates another device, with storage of its own. */
  createDevice: () => Promise<Device>;
}

function getPreviewUrl(): string {
  return String(process.env.E2E_PREVIEW_URL);
}

// Playwright reads a fixture's dependencies from its first parameter's pattern.
/* eslint no-empty-pattern: ["error", { "allowObjectPatternsAsParameters": true }] */
export const test = base.extend<Fixtures>({
  consoleProblems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'console warnings and errors').toEqual([]);
  },

  server: async ({}, provide) => {
    const server = new TestServer(String(process.env.E2E_SERVER_URL));
    await provide(server);
    await server.setClock(null);
  },

  coach: async ({ server }, provide) => {
    await provide(await server.createCoach());
  },

  device: async ({ page, consoleProblems }, provide) => {
    watchConsole(page, consoleProblems);
    await provide(await Device.attach(page, getPreviewUrl()));
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  },

  createDevice: async ({ browser, consoleProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      watchConsole(page, consoleProblems);
      return Device.attach(page, getPreviewUrl());
    });
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  },
});

export { expect };
