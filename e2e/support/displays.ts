export interface Display {
  viewport: { width: number; height: number };
  /** The safe-area insets, in points. */
  insets: { top: number; right: number; bottom: number; left: number };
}

export const PHONE: Display = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const LANDSCAPE_PHONE: Display = {
  viewport: { width: 844, height: 390 },
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};

export const SMALL_PHONE: Display = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, right: 0, bottom: 0, left: 0 },
};

export const TABLET: Display = {
  viewport: { width: 1180, height: 820 },
  insets: { top: 24, right: 0, bottom: 20, left: 0 },
};
