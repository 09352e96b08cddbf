import type { BoardItem } from '../documents/types';
import { formatInitials } from '../text';
import { getFormationLabel, isPositionToken } from './matchFormat';
import {
  listMembers,
  listStarters,
  type MatchDay,
  type Member,
  type Position,
  type Squad,
} from './squad';

/** The server's limits. */
const MAX_STORED_SUB_COUNT = 40;
const MAX_UNAVAILABLE_COUNT = 60;

/** Beside real shirt numbers a formation's number would mislead, so a player without one shows initials. */
function getTokenLabel({ token, member }: Position, hasShirtNumbers: boolean) {
  if (member?.number !== undefined) {
    return String(member.number);
  }
  return member && hasShirtNumbers
    ? formatInitials(member.name)
    : getFormationLabel(token);
}

/** Unavailability is stored by id, so a typed name is given one. */
function assignGuestIds(squad: Squad): (Member & { id: string })[] {
  const usedIds = new Set(listMembers(squad).map(member => member.id));
  let guestNumber = 0;
  const createGuestId = () => {
    do {
      guestNumber += 1;
    } while (usedIds.has(`guest-${guestNumber}`));
    return `guest-${guestNumber}`;
  };
  return squad.unavailable
    .slice(0, MAX_UNAVAILABLE_COUNT)
    .map(member => ({ ...member, id: member.id ?? createGuestId() }));
}

/** Stores `squad` in the match day. Every line-up edit ends here, so the board and the lists agree. */
export function writeSquad<Stored extends MatchDay>(
  matchDay: Stored,
  squad: Squad,
): Stored {
  const starters = listStarters(squad);
  const subs = squad.subs.slice(0, MAX_STORED_SUB_COUNT);
  const unavailable = assignGuestIds(squad);
  const hasShirtNumbers = starters.some(({ number }) => number !== undefined);
  const tokens = squad.positions.map((position): BoardItem => ({
    ...position.token,
    label: getTokenLabel(position, hasShirtNumbers),
    playerName: position.member?.name,
  }));
  const { formationFrame } = matchDay;
  const otherItems = formationFrame.items.filter(
    item => !isPositionToken(item),
  );
  return {
    ...matchDay,
    formationFrame: { ...formationFrame, items: [...tokens, ...otherItems] },
    starters: starters.map(member => member.name),
    subs: subs.map(member => member.name),
    unavailablePlayerIds: unavailable.map(member => member.id),
    playerIdsByName: Object.fromEntries(
      [...starters, ...subs, ...unavailable].flatMap(({ name, id }) =>
        id === undefined ? [] : [[name, id]],
      ),
    ),
  };
}
