import { addFrame, createEmptyBoard } from '../src/domain/board/frameEdits';
import { addToken, type TokenType } from '../src/domain/board/itemEdits';
import {
  findItem,
  isBall,
  isLine,
  translateItem,
} from '../src/domain/board/items';
import { addLine } from '../src/domain/board/lineEdits';
import type {
  Board,
  BoardItem,
  LineStyle,
} from '../src/domain/documents/types';
import type { Point } from '../src/domain/surfaces/geometry';

export const PASSER = { x: 0.5, y: 0.3 };
export const RECEIVER = { x: 0.4, y: 0.7 };
export const OPEN_SPACE = { x: 0.2, y: 0.4 };
export const FAR_SPACE = { x: 0.8, y: 0.8 };
export const GOAL_MOUTH = { x: 0.03, y: 0.5 };

/** Adds a token to the last frame. */
export function withToken(
  board: Board,
  id: string,
  point: Point,
  type: TokenType = 'playerA',
): Board {
  return addToken(board, board.frames.length - 1, { id, type, ...point }).board;
}

/** Adds a line to the last frame, or to the one at `frameIndex`. */
export function withLine(
  board: Board,
  lineStyle: LineStyle,
  start: Point,
  end: Point,
  frameIndex = board.frames.length - 1,
): Board {
  return addLine(board, frameIndex, { lineStyle, start, end }).board;
}

/** A football board with the players `passer` and `receiver`, and no ball. */
export function createTwoPlayerBoard(): Board {
  const board = withToken(createEmptyBoard('football'), 'passer', PASSER);
  return withToken(board, 'receiver', RECEIVER);
}

/** A football board whose only frame holds `itemCount` players in rows of ten. */
export function createCrowdedBoard(itemCount: number): Board {
  let board = createEmptyBoard('football');
  for (let index = 0; index < itemCount; index += 1) {
    const point = {
      x: 0.15 + Math.floor(index / 10) * 0.13,
      y: 0.08 + (index % 10) * 0.093,
    };
    const type = index % 2 === 0 ? 'playerA' : 'playerB';
    board = withToken(board, `player${index}`, point, type);
  }
  return board;
}

export function getItem(
  board: Board,
  frameIndex: number,
  itemId: string,
): BoardItem | undefined {
  return findItem(board.frames[frameIndex], itemId);
}

export function listBalls(board: Board, frameIndex: number): BoardItem[] {
  return board.frames[frameIndex]?.items.filter(isBall) ?? [];
}

export function listLines(board: Board, frameIndex: number): BoardItem[] {
  return board.frames[frameIndex]?.items.filter(isLine) ?? [];
}

/** 60 players in each of `frameCount` frames. Every player moves in every frame. */
export function createFullBoard(frameCount: number, durationMs = 1500): Board {
  const board = createCrowdedBoard(60);
  const players = board.frames[0]?.items ?? [];
  const frames = Array.from({ length: frameCount }, (_, index) => ({
    index,
    durationMs,
    items: players.map(player =>
      translateItem(player, { x: player.x + (index % 2) * 0.08, y: player.y }),
    ),
  }));
  return { ...board, frames };
}

/** 30 players in each of `frameCount` frames, each with a drawn run to their next position. */
export function createFullBoardWithRuns(frameCount: number): Board {
  let board = createCrowdedBoard(30);
  for (let index = 0; index < frameCount; index += 1) {
    board = index === 0 ? board : addFrame(board).board;
    const offset = index % 2 === 0 ? 0.3 : -0.3;
    for (const { x, y } of board.frames[index]?.items ?? []) {
      board = withLine(board, 'run', { x, y }, { x: x + offset, y });
    }
  }
  return board;
}
