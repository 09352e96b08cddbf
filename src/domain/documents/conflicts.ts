import { getSketchBoard } from '../notes/sketch';
import { getFormationBoard } from '../matchDay/matchDayEdits';
import { isDeepEqual } from './content';
import type { Board, ClubDocument } from './types';

export type ConflictChoice = 'current' | 'copy' | 'both';

/**
 * Returns the documents to write for the coach's choice. The kept content
 * takes the id of `current`, which sessions and events link to, and the other
 * content is deleted under the copy's id, where it can still be restored.
 */
export function resolveConflict(
  current: ClubDocument,
  copy: ClubDocument,
  choice: ConflictChoice,
): ClubDocument[] {
  if (choice === 'both') {
    return [{ ...copy, conflictSourceId: undefined }];
  }
  if (choice === 'current') {
    return [{ ...copy, deleted: true }];
  }
  return [
    { ...copy, id: current.id, conflictSourceId: current.conflictSourceId },
    { ...current, id: copy.id, conflictSourceId: current.id, deleted: true },
  ];
}

export function getDocumentBoard(document: ClubDocument): Board | undefined {
  switch (document.documentType) {
    case 'exercise':
      return document;
    case 'matchSetup':
      return getFormationBoard(document);
    case 'note':
      return getSketchBoard(document);
    default:
      return undefined;
  }
}

/** The index of the first frame that differs, or undefined for equal drawings. */
export function findDifferingFrameIndex(
  first: Board | undefined,
  second: Board | undefined,
): number | undefined {
  if (!isDeepEqual(first?.surface, second?.surface)) {
    return 0;
  }
  const firstFrames = first?.frames ?? [];
  const secondFrames = second?.frames ?? [];
  const frameCount = Math.max(firstFrames.length, secondFrames.length);
  for (let index = 0; index < frameCount; index += 1) {
    if (!isDeepEqual(firstFrames[index], secondFrames[index])) {
      return index;
    }
  }
  return undefined;
}
