import type { FullConfig } from '@playwright/test';
import { basename } from 'node:path';
import { startTestApiServer } from '../../dev/scripts/apiServer';
import { startBundledPreview } from '../../dev/scripts/previewServer';

/**
 * Playwright's global setup. With E2E_PREVIEW_URL and E2E_SERVER_URL set, the
 * tests use those servers, such as the ones of `npm run dev`, and none starts.
 */
export default async function startServers(config: FullConfig) {
  if (process.env.E2E_PREVIEW_URL && process.env.E2E_SERVER_URL) {
    return undefined;
  }
  const suiteName = basename(config.rootDir);
  const api = await startTestApiServer(suiteName);
  const mode = suiteName === 'benchmarks' ? 'production' : 'development';
  const preview = await startBundledPreview(suiteName, api.url, mode);
  process.env.E2E_SERVER_URL = api.url;
  process.env.E2E_PREVIEW_URL = preview.url;
  return () => Promise.all([api.stop(), preview.stop()]);
}
