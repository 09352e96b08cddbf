import type { BoardItem, ItemColor } from '../documents/types';
import type { SurfaceKind } from '../surfaces/geometry';
import type { MarkingColor } from '../surfaces/markings/types';

/** `print` is light on ink and tells every item apart in black and white. */
export type PaletteName = 'screen' | 'print';

export interface SurfacePalette extends Record<MarkingColor, string> {
  surround: string;
  ground: string;
  /** Mown stripes or floorboards. */
  stripe?: string;
  /** Lines, zones and goal frames. */
  ink: string;
  runInk: string;
  net: string;
}

export const WHITE = '#FFFFFF';
export const NAVY = '#0E1734';
export const SHADOW = 'rgba(8,13,31,0.25)';

export const ITEM_COLORS: Record<ItemColor, string> = {
  blue: '#1D4ED8',
  red: '#E11D48',
  yellow: '#FACC15',
  orange: '#FB923C',
  green: '#4ADE80',
  purple: '#7C3AED',
  white: WHITE,
  black: '#111827',
};

export const GOALKEEPER_COLOR = '#B45309';

const DARK_COLORS = [
  ITEM_COLORS.blue,
  ITEM_COLORS.red,
  ITEM_COLORS.purple,
  ITEM_COLORS.black,
  GOALKEEPER_COLOR,
];

/** The text color with a contrast of at least 4.5 on an item color. */
export function getLabelColor(fill: string): string {
  return DARK_COLORS.includes(fill) ? WHITE : NAVY;
}

const ON_DARK_GROUND = {
  line: 'rgba(255,255,255,0.8)',
  faintLine: 'rgba(255,255,255,0.16)',
  red: WHITE,
  blue: WHITE,
  ink: WHITE,
  runInk: '#FDE68A',
  net: 'rgba(255,255,255,0.28)',
};

const ON_LIGHT_GROUND = {
  line: '#3B4A6B',
  faintLine: 'rgba(14,23,52,0.12)',
  red: '#E2566B',
  blue: '#4A7FE0',
  ink: NAVY,
  runInk: NAVY,
  net: 'rgba(14,23,52,0.14)',
};

const SCREEN_PALETTES: Record<SurfaceKind, SurfacePalette> = {
  football: {
    ...ON_DARK_GROUND,
    surround: '#2F8A53',
    ground: '#2F8A53',
    stripe: '#2A7F4C',
    area: '#2F8A53',
  },
  futsal: {
    ...ON_DARK_GROUND,
    surround: '#0F6670',
    ground: '#14838C',
    area: '#10737D',
  },
  basketball: {
    ...ON_LIGHT_GROUND,
    line: 'rgba(255,255,255,0.92)',
    surround: '#E0AC6B',
    ground: '#E0AC6B',
    stripe: '#D9A361',
    area: '#BF7A3C',
  },
  handball: {
    ...ON_DARK_GROUND,
    line: 'rgba(255,255,255,0.9)',
    surround: '#2862A3',
    ground: '#2F70B7',
    area: '#EC9440',
  },
  fieldHockey: {
    ...ON_DARK_GROUND,
    surround: '#1C5C9C',
    ground: '#2777C4',
    area: '#236DB6',
  },
  rinkHockey: {
    ...ON_LIGHT_GROUND,
    surround: '#CDC3B0',
    ground: '#F3ECDD',
    area: '#EADFC8',
  },
  iceHockey: {
    ...ON_LIGHT_GROUND,
    surround: '#C3D3E6',
    ground: '#F3F8FD',
    area: '#B5DBF7',
  },
};

const PRINT_PALETTE: SurfacePalette = {
  surround: WHITE,
  ground: WHITE,
  area: '#F1F3F5',
  line: '#8A93A1',
  faintLine: '#E2E5E9',
  red: '#C9929B',
  blue: '#8CA3D1',
  ink: NAVY,
  runInk: NAVY,
  net: '#E2E5E9',
};

export function getSurfacePalette(
  kind: SurfaceKind,
  paletteName: PaletteName = 'screen',
): SurfacePalette {
  return paletteName === 'print' ? PRINT_PALETTE : SCREEN_PALETTES[kind];
}

/** The coach's color for `item`, else `defaultColor`. White would vanish on paper, so it prints as the default. */
export function getItemColor(
  item: BoardItem,
  defaultColor: string,
  paletteName: PaletteName,
): string {
  const isInvisible = paletteName === 'print' && item.color === 'white';
  return item.color && !isInvisible ? ITEM_COLORS[item.color] : defaultColor;
}

export interface PlateColors {
  fill: string;
  text: string;
  border?: string;
}

/** The colors of a name or a text item. */
export function getPlateColors(
  paletteName: PaletteName,
  color?: ItemColor,
): PlateColors {
  if (paletteName === 'print') {
    return { fill: WHITE, text: NAVY, border: PRINT_PALETTE.line };
  }
  return color
    ? { fill: ITEM_COLORS[color], text: getLabelColor(ITEM_COLORS[color]) }
    : { fill: 'rgba(14,23,52,0.85)', text: WHITE };
}
