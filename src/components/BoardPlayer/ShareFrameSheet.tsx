import type { Board } from '../../domain/documents/types';
import { buildPoster } from '../../domain/shapes/posterShapes';
import { getSurfaceGeometry } from '../../domain/surfaces/geometry';
import { createCroppedViewport } from '../../domain/surfaces/viewport';
import { createFileName } from '../../export/fileName';
import { ShareImageSheet } from '../Board/ShareImageSheet';

const IMAGE_SIZE = { width: 480, height: 520 };

interface ShareFrameSheetProps {
  board: Board;
  frameIndex: number;
  title: string;
  onClose: () => void;
}

/** Shares one frame, with its title and note, as a PNG. Every frame of a board has the same crop. */
export function ShareFrameSheet({
  board: { sport, surface, frames },
  frameIndex,
  title,
  onClose,
}: ShareFrameSheetProps) {
  const { items = [], note } = frames[frameIndex] ?? {};
  const allItems = frames.flatMap(frame => frame.items);
  const viewport = createCroppedViewport(
    getSurfaceGeometry(sport, surface),
    IMAGE_SIZE,
    allItems,
  );
  const position =
    frames.length > 1 ? `Frame ${frameIndex + 1} of ${frames.length}` : '';
  const details = [position, note ?? ''].filter(Boolean);
  return (
    <ShareImageSheet
      drawing={buildPoster(viewport, items, title, details)}
      fileName={createFileName(title, position)}
      onClose={onClose}
    />
  );
}
