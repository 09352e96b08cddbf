/** Lines of players from the back to the front, each listed from the team's left to its right. */
export interface RowFormation {
  name: string;
  phase: 'lineUp';
  rows: string[][];
}

/** Meters from the end line and from the long axis, as seen with that goal at the top. */
export type SetPosition = readonly [label: string, x: number, y: number];

/** Positions around one goal: the opponent's in attack, the team's own in defence. */
export interface SetFormation {
  name: string;
  phase: 'attack' | 'defence';
  positions: SetPosition[];
  /** The goalkeeper is off the court, replaced by one of `positions`. */
  isGoalEmpty?: boolean;
}

export type Formation = RowFormation | SetFormation;
