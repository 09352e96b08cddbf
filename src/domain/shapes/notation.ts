import type { BoardItem, LineStyle } from '../documents/types';
import type { SurfaceKind } from '../surfaces/geometry';

export interface LineNotation {
  stroke: 'solid' | 'dashed' | 'wavy' | 'zigzag' | 'double';
  head: 'arrow' | 'bar' | 'dot' | 'crossedArrow';
}

const SOLID: LineNotation = { stroke: 'solid', head: 'arrow' };
const DASHED: LineNotation = { stroke: 'dashed', head: 'arrow' };
const ZIGZAG: LineNotation = { stroke: 'zigzag', head: 'arrow' };

const COURT_NOTATION: Record<LineStyle, LineNotation> = {
  pass: DASHED,
  run: SOLID,
  dribble: { stroke: 'wavy', head: 'arrow' },
  shot: { stroke: 'double', head: 'arrow' },
  screen: { stroke: 'solid', head: 'bar' },
  handOff: { stroke: 'solid', head: 'crossedArrow' },
};

/** On grass and turf, solid and dashed have the opposite meaning to indoors. */
const FIELD_NOTATION = { ...COURT_NOTATION, pass: SOLID, run: DASHED };

const NOTATION_BY_KIND: Record<SurfaceKind, Record<LineStyle, LineNotation>> = {
  football: FIELD_NOTATION,
  fieldHockey: FIELD_NOTATION,
  futsal: COURT_NOTATION,
  rinkHockey: COURT_NOTATION,
  iceHockey: COURT_NOTATION,
  handball: { ...COURT_NOTATION, dribble: ZIGZAG },
  basketball: {
    ...COURT_NOTATION,
    dribble: ZIGZAG,
    shot: { stroke: 'dashed', head: 'dot' },
  },
};

export function getLineNotation(
  kind: SurfaceKind,
  lineStyle: LineStyle,
): LineNotation {
  return NOTATION_BY_KIND[kind][lineStyle];
}

export const LINE_STYLES: readonly LineStyle[] = [
  'pass',
  'run',
  'dribble',
  'shot',
  'screen',
  'handOff',
];

const LINE_LABELS: Record<LineStyle, string> = {
  pass: 'Pass',
  run: 'Run',
  dribble: 'Dribble',
  shot: 'Shot',
  screen: 'Screen',
  handOff: 'Hand-off',
};

const LABEL_OVERRIDES: Partial<
  Record<SurfaceKind, Partial<Record<LineStyle, string>>>
> = {
  basketball: { run: 'Cut' },
  rinkHockey: { run: 'Skate' },
  iceHockey: { run: 'Skate', dribble: 'Carry', handOff: 'Drop pass' },
};

/** What coaches of this sport call the line. */
export function getLineLabel(kind: SurfaceKind, lineStyle: LineStyle): string {
  return LABEL_OVERRIDES[kind]?.[lineStyle] ?? LINE_LABELS[lineStyle];
}

/** The line styles that occur in `items`, in legend order. */
export function listUsedLineStyles(items: readonly BoardItem[]): LineStyle[] {
  return LINE_STYLES.filter(lineStyle =>
    items.some(
      item => item.type === 'line' && (item.lineStyle ?? 'pass') === lineStyle,
    ),
  );
}
