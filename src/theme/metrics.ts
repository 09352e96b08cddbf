export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { input: 10, button: 12, card: 16, sheet: 24, pill: 999 };

export const shadows = {
  raised: '0 1px 3px rgba(14, 23, 52, 0.14)',
  floating: '0 6px 18px rgba(14, 23, 52, 0.28)',
};

export const MIN_TOUCH_SIZE = 44;

/** The widest that a single column of text or form fields grows. */
export const MAX_CONTENT_WIDTH = 720;

/** The window width from which screens lay out two columns. */
export const WIDE_LAYOUT_MIN_WIDTH = 700;

/** The system font scale limit for text in bars, whose height is constrained. */
export const MAX_BAR_FONT_SCALE = 1.3;
