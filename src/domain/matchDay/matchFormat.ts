import type { BoardItem, MatchSetup } from '../documents/types';
import {
  buildFormationSlots,
  getDefaultTeamSize,
  getFormations,
} from '../formations/formations';
import type { Formation } from '../formations/types';
import { getSurfaceGeometry, getSurfaceKind } from '../surfaces/geometry';

export type MatchFormat = Pick<MatchSetup, 'sport' | 'surface' | 'teamSize'>;

const POSITION_ID_PREFIX = 'position-';

export function getMatchTeamSize({
  sport,
  surface,
  teamSize,
}: MatchFormat): number {
  return teamSize ?? getDefaultTeamSize(getSurfaceKind(sport, surface));
}

export function listMatchFormations(format: MatchFormat) {
  const kind = getSurfaceKind(format.sport, format.surface);
  return getFormations(kind, getMatchTeamSize(format));
}

/** A token for each position. Its id keeps the formation's own label, since `label` will show a shirt number. */
export function buildPositionTokens(
  format: MatchFormat,
  formation: Formation = listMatchFormations(format)[0],
): BoardItem[] {
  const geometry = getSurfaceGeometry(format.sport, format.surface);
  return buildFormationSlots(geometry, formation, 'playerA', 'teamSheet').map(
    slot => ({
      ...slot,
      id: POSITION_ID_PREFIX + slot.label,
    }),
  );
}

export function getFormationLabel({ id, label }: BoardItem): string {
  return id.startsWith(POSITION_ID_PREFIX)
    ? id.slice(POSITION_ID_PREFIX.length)
    : label;
}

export function isPositionToken({ type }: BoardItem): boolean {
  return type === 'playerA' || type === 'goalkeeper';
}
