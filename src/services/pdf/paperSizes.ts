import type { PaperSize } from './types';

/** Portrait page sizes in points (1/72 inch). */
export const PAPER_SIZES: Record<PaperSize, { width: number; height: number }> =
  {
    a4: { width: 595, height: 842 },
    letter: { width: 612, height: 792 },
  };

export const PAGE_MARGIN_POINTS = 34;
