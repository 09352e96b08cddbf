import type { TokenType } from '../board/itemEdits';
import type {
  Exercise,
  ItemColor,
  LineStyle,
  Sport,
  Surface,
} from '../documents/types';

/** Meters from the attacked end line and from the long axis. */
export type Meters = readonly [x: number, y: number];

export interface TemplateToken {
  type: TokenType;
  at: Meters;
  label?: string;
  color?: ItemColor;
  rotationDegrees?: number;
  /** A zone's opposite corner. */
  to?: Meters;
}

/** A line from the token with `sourceId`, to another token or to a position. */
export type TemplateLine = readonly [
  lineStyle: LineStyle,
  sourceId: string,
  end: string | Meters,
  control?: Meters,
];

export interface TemplateStep {
  note: string;
  lines: TemplateLine[];
}

export interface ExerciseTemplate extends Pick<
  Exercise,
  | 'kind'
  | 'title'
  | 'description'
  | 'objectives'
  | 'tags'
  | 'playerCount'
  | 'series'
  | 'reps'
  | 'workSec'
  | 'restSec'
> {
  id: string;
  sport: Sport;
  surface: Surface;
  intensity: number;
  /** By item id. */
  tokens: Record<string, TemplateToken>;
  /** The id of the player who starts with the ball. */
  carrierId: string;
  /** One frame each. */
  steps: TemplateStep[];
}
