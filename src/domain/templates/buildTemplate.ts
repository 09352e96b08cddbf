import { addFrame, createEmptyBoard, setFrameNote } from '../board/frameEdits';
import { addToken } from '../board/itemEdits';
import { findItem, getEndPoint, roundPoint } from '../board/items';
import { addLine } from '../board/lineEdits';
import { listMovementLines } from '../board/lines';
import type { Board, DocumentContent } from '../documents/types';
import { calculateDurationMin } from '../exercise/timing';
import {
  convertToNormalized,
  getSurfaceGeometry,
  type Point,
} from '../surfaces/geometry';
import type { ExerciseTemplate, Meters, TemplateLine } from './types';

/** Template positions are exact, so a line attaches only to the token that it names. */
const SNAP_RADIUS_METERS = 0.05;

function normalizeMeters({ sport, surface }: Board, [x, y]: Meters): Point {
  const geometry = getSurfaceGeometry(sport, surface);
  return roundPoint(convertToNormalized(geometry, { x, y }));
}

/** Where the token is after the lines drawn so far in the frame. */
function locateToken(board: Board, frameIndex: number, itemId: string): Point {
  const frame = board.frames[frameIndex];
  const token = findItem(frame, itemId);
  if (!frame || !token) {
    throw new Error(`itemId "${itemId}" is not in frame ${frameIndex}`);
  }
  return getEndPoint(listMovementLines(frame.items, itemId).at(-1) ?? token);
}

function drawLine(
  board: Board,
  frameIndex: number,
  [lineStyle, sourceId, end, control]: TemplateLine,
): Board {
  const line = {
    lineStyle,
    start: locateToken(board, frameIndex, sourceId),
    end:
      typeof end === 'string'
        ? locateToken(board, frameIndex, end)
        : normalizeMeters(board, end),
    control: control && normalizeMeters(board, control),
  };
  return addLine(board, frameIndex, line, SNAP_RADIUS_METERS).board;
}

function drawTokens(template: ExerciseTemplate): Board {
  let board = createEmptyBoard(template.sport, template.surface);
  for (const [id, { at, to, ...token }] of Object.entries(template.tokens)) {
    const corner = to && normalizeMeters(board, to);
    board = addToken(board, 0, {
      ...token,
      ...normalizeMeters(board, at),
      id,
      x2: corner?.x,
      y2: corner?.y,
    }).board;
  }
  const ball = {
    id: 'ball',
    type: 'ball' as const,
    ...locateToken(board, 0, template.carrierId),
  };
  return addToken(board, 0, ball, SNAP_RADIUS_METERS).board;
}

/** Draws the template with the editor's own edits, so that it behaves like a board drawn by hand. */
function drawBoard(template: ExerciseTemplate): Board {
  let board = drawTokens(template);
  template.steps.forEach((step, frameIndex) => {
    if (frameIndex > 0) {
      board = addFrame(board).board;
    }
    for (const line of step.lines) {
      board = drawLine(board, frameIndex, line);
    }
    board = setFrameNote(board, frameIndex, step.note);
  });
  return board;
}

export function buildTemplateExercise(
  template: ExerciseTemplate,
): DocumentContent<'exercise'> {
  const { kind, title, description, objectives, tags, playerCount } = template;
  const { series, reps, workSec, restSec, intensity } = template;
  return {
    ...drawBoard(template),
    kind,
    title,
    description,
    objectives,
    tags,
    playerCount,
    series,
    reps,
    workSec,
    restSec,
    intensity,
    durationMin: calculateDurationMin(template),
  };
}
