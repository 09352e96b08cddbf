import type { createPreviewServices } from './createPreviewServices';
import type { setFontScale } from './fontScale';

declare global {
  interface Window {
    /** The preview's stand-ins, for the browser console and end-to-end tests. */
    chalkline: Awaited<ReturnType<typeof createPreviewServices>> & {
      setFontScale: typeof setFontScale;
    };
  }
}
