import {
  getBasketballNumber,
  getPlayingLine,
  type PlayingLine,
} from '../team/positions';
import { isSameName } from '../team/roster';
import { getFormationLabel } from './matchFormat';
import { type Member, type Position, type Squad } from './squad';

/** Leaves room under the server's limit of 40 for the starters that a smaller formation benches. */
export const MAX_SUB_COUNT = 25;

export type Group = 'subs' | 'reserves' | 'unavailable';

/** Replaces the member named `name`, wherever they are, with `replacement` or with nobody. */
function replaceMember(
  squad: Squad,
  name: string,
  replacement?: Member,
): Squad {
  const replace = (member: Member) =>
    isSameName(member.name, name) ? replacement : member;
  const replaceAll = (members: Member[]) =>
    members.flatMap(member => replace(member) ?? []);
  return {
    ...squad,
    positions: squad.positions.map(({ token, member }) => ({
      token,
      member: member && replace(member),
    })),
    subs: replaceAll(squad.subs),
    reserves: replaceAll(squad.reserves),
    unavailable: replaceAll(squad.unavailable),
  };
}

export function isBenchFull(squad: Squad): boolean {
  return squad.subs.length >= MAX_SUB_COUNT;
}

/** Moves `member` to the end of `group`, out of wherever they were. */
export function moveToGroup(squad: Squad, member: Member, group: Group): Squad {
  const remaining = replaceMember(squad, member.name);
  return { ...remaining, [group]: [...remaining[group], member] };
}

/** Puts `member` in a position. Its holder takes their former position or bench seat, else joins the bench. */
export function moveToPosition(
  squad: Squad,
  member: Member,
  tokenId: string,
): Squad {
  const holder = squad.positions.find(
    ({ token }) => token.id === tokenId,
  )?.member;
  const isSelected = [
    ...squad.positions.map(position => position.member),
    ...squad.subs,
  ].some(other => other && isSameName(other.name, member.name));
  const swapped = replaceMember(
    squad,
    member.name,
    isSelected ? holder : undefined,
  );
  return {
    ...swapped,
    positions: swapped.positions.map(position =>
      position.token.id === tokenId ? { ...position, member } : position,
    ),
    subs: holder && !isSelected ? [...swapped.subs, holder] : swapped.subs,
  };
}

/** The line of a position, from how far forward it is among the outfield positions. */
function getPositionLine({ token }: Position, squad: Squad): PlayingLine {
  if (token.type === 'goalkeeper') {
    return 'goal';
  }
  const depths = squad.positions
    .filter(position => position.token.type !== 'goalkeeper')
    .map(position => position.token.x);
  const back = Math.max(...depths);
  const advance = (back - token.x) / (back - Math.min(...depths) || 1);
  if (advance < 0.25) {
    return 'defence';
  }
  return advance > 0.8 ? 'attack' : 'midfield';
}

type FitRule = (member: Member, label: string, line: PlayingLine) => boolean;

const isInLine: FitRule = (member, _, line) =>
  getPlayingLine(member.position) === line;
const hasNumber: FitRule = (member, label) => String(member.number) === label;

const hasBasketballNumber: FitRule = (member, label) =>
  String(getBasketballNumber(member.position)) === label;

/** From the best fit to the weakest. */
const FIT_RULES: FitRule[] = [
  (member, label) => isSameName(member.position ?? '', label),
  (...fit) => isInLine(...fit) && hasNumber(...fit),
  isInLine,
  (...fit) => !getPlayingLine(fit[0].position) && hasNumber(...fit),
  member => getPlayingLine(member.position) !== 'goal',
  () => true,
];

/** Fills the vacant positions with the reserves who fit them best, and benches the rest. */
export function fillFromTeam(squad: Squad): Squad {
  let filled = squad;
  const rules =
    squad.sport === 'basketball'
      ? [hasBasketballNumber, ...FIT_RULES]
      : FIT_RULES;
  for (const rule of rules) {
    for (const position of filled.positions.filter(({ member }) => !member)) {
      const label = getFormationLabel(position.token);
      const line = getPositionLine(position, squad);
      const member = filled.reserves.find(reserve =>
        rule(reserve, label, line),
      );
      if (member) {
        filled = moveToPosition(filled, member, position.token.id);
      }
    }
  }
  const seatCount = Math.max(0, MAX_SUB_COUNT - filled.subs.length);
  return {
    ...filled,
    subs: [...filled.subs, ...filled.reserves.slice(0, seatCount)],
    reserves: filled.reserves.slice(seatCount),
  };
}
