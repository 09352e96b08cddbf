import type { BoardItem } from '../documents/types';
import { fitPlayerName } from '../shapes/playerShapes';
import { buildPoster } from '../shapes/posterShapes';
import type { Drawing } from '../shapes/types';
import { getSurfaceGeometry, type Point } from '../surfaces/geometry';
import {
  createBoundsViewport,
  getViewBounds,
  measureItemBounds,
  positionInterval,
  projectPoint,
  type Viewport,
} from '../surfaces/viewport';
import { getMatchTitle } from './matchDayEdits';
import {
  listMembers,
  readSquad,
  type MatchDay,
  type Member,
  type Squad,
} from './squad';
import { writeSquad } from './writeSquad';

const TOKEN_RADIUS_RATIO = 0.044;
/** The room around the outermost tokens, in token radii. It holds their name plates. */
const PADDING_TOKEN_RADII = 3;
const MIN_HEIGHT_RATIO = 0.85;
const MAX_HEIGHT_RATIO = 1.3;
const PLATE_HEIGHT_TOKEN_RADII = 1.1;
const POSTER_WIDTH = 400;

function getSurname(name: string): string {
  const words = name
    .split(' ')
    .filter(word => !/^(jr|sr|ii|iii|\S)\.?$/i.test(word));
  return words.at(-1) ?? name;
}

/** The name for a plate: the surname, with an initial when it is shared, else the whole name. */
export function getShortName({ name }: Member, squad: Squad): string {
  const others = listMembers(squad).filter(member => member.name !== name);
  const getInitialName = (fullName: string) =>
    `${Array.from(fullName)[0]}. ${getSurname(fullName)}`;
  const format = [getSurname, getInitialName].find(candidate =>
    others.every(other => candidate(other.name) !== candidate(name)),
  );
  return format && name.includes(' ') ? format(name) : name;
}

/** A portrait view of the part of the surface that the line-up covers. Its height follows from `width`. */
export function createLineUpViewport(
  matchDay: MatchDay,
  width: number,
): Viewport {
  const geometry = getSurfaceGeometry(matchDay.sport, matchDay.surface);
  const { items } = writeSquad(
    matchDay,
    readSquad(matchDay, []),
  ).formationFrame;
  const view = getViewBounds(geometry);
  const content = measureItemBounds(geometry, items);
  const tokenRadius = width * TOKEN_RADIUS_RATIO;
  const padding = tokenRadius * PADDING_TOKEN_RADII;
  const contentLength = content.maxX - content.minX;
  const contentHalfWidth = Math.max(-content.minY, content.maxY);
  const scale = Math.min(
    width / (geometry.width + geometry.margin),
    (width / 2 - padding * 0.8) / contentHalfWidth,
    (width * MAX_HEIGHT_RATIO - 2 * padding) / contentLength,
  );
  const height = Math.round(
    Math.max(width * MIN_HEIGHT_RATIO, contentLength * scale + 2 * padding),
  );
  const [minX, maxX] = positionInterval(
    height / scale,
    [content.minX - (padding * 0.7) / scale, content.maxX + padding / scale],
    [view.minX, view.maxX],
  );
  const halfWidth = width / scale / 2;
  const bounds = { minX, maxX, minY: -halfWidth, maxY: halfWidth };
  return {
    ...createBoundsViewport(geometry, { width, height }, 'portrait', bounds),
    tokenRadius,
  };
}

/** The width that the name plate at `center` can take without touching a neighbor's, or the board's edge. */
function measurePlateRoom(
  center: Point,
  centers: readonly Point[],
  { width, tokenRadius }: Viewport,
): number {
  const gaps = centers
    .filter(
      other =>
        other !== center &&
        Math.abs(other.y - center.y) < tokenRadius * PLATE_HEIGHT_TOKEN_RADII,
    )
    .map(other => Math.abs(other.x - center.x));
  return Math.min(2 * center.x, 2 * (width - center.x), ...gaps);
}

/** The formation board's items, with current shirt numbers, and names short enough not to overlap. */
export function listLineUpItems(matchDay: MatchDay, squad: Squad): BoardItem[] {
  // Everything scales with the viewport's width, so any width gives the same names.
  const viewport = createLineUpViewport(matchDay, POSTER_WIDTH);
  const placedItems = writeSquad(matchDay, squad).formationFrame.items.map(
    item => ({ item, center: projectPoint(viewport, item) }),
  );
  const centers = placedItems
    .filter(({ item }) => item.playerName)
    .map(({ center }) => center);
  return placedItems.map(({ item, center }) => {
    if (!item.playerName) {
      return item;
    }
    const name = getShortName({ name: item.playerName }, squad);
    const room = measurePlateRoom(center, centers, viewport);
    return {
      ...item,
      playerName: fitPlayerName(name, room, viewport.tokenRadius),
    };
  });
}

function formatMember({ number, name }: Member): string {
  return number === undefined ? name : `${number} ${name}`;
}

/** The image for players and parents. It leaves out the notes and who is unavailable. */
export function buildLineUpPoster(
  matchDay: MatchDay,
  squad: Squad,
  subtitle: string,
): Drawing {
  const subsText = squad.subs.map(formatMember).join(', ');
  return buildPoster(
    createLineUpViewport(matchDay, POSTER_WIDTH),
    listLineUpItems(matchDay, squad),
    getMatchTitle(matchDay),
    [subtitle, subsText && `Substitutes: ${subsText}`],
  );
}
