import type { Page } from '@playwright/test';

/** Counts React's commits through the hook that it offers to its developer tools. Call it before the app launches. */
export async function installRenderCounter(
  page: Page,
): Promise<() => Promise<number>> {
  await page.addInitScript(`
    window.renderCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => { window.renderCount += 1; },
      onCommitFiberUnmount: () => {},
    };
  `);
  return () => page.evaluate<number>('window.renderCount');
}
