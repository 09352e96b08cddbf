import type { Board } from '../../domain/documents/types';
import { BoardLegend } from '../Board/BoardLegend';
import { Column, Sheet, Text } from '../ui';

const DRAWING_TIPS = [
  [
    'Draw from a player',
    'The line stays attached to them. Curve your stroke to bend it, or tap it and drag its handles.',
  ],
  [
    'Move things',
    'Drag a player with Move or any tool that adds items. Pinch to zoom.',
  ],
];
const ANIMATION_TIPS = [
  [
    'The arrows are the animation',
    'Press Play to watch them. Press + and everyone moves to the end of their line, ready for the next step.',
  ],
  [
    'Chain actions',
    'Lines play in the order that you draw them. Start from an arrowhead to carry on from there.',
  ],
  [
    'Frames',
    'Tap the current frame for its note and timing. Hold a frame to drag it.',
  ],
];

interface HelpSheetProps {
  board: Board;
  isAnimated: boolean;
  onClose: () => void;
}

/** The sport's notation, and the gestures that the screen does not show. */
export function HelpSheet({ board, isAnimated, onClose }: HelpSheetProps) {
  return (
    <Sheet isOpen onClose={onClose} title="Legend and tips">
      <BoardLegend board={board} isComplete />
      {[...(isAnimated ? ANIMATION_TIPS : []), ...DRAWING_TIPS].map(
        ([title, text]) => (
          <Column key={title} gap="xs">
            <Text variant="subheading">{title}</Text>
            <Text color="textSecondary">{text}</Text>
          </Column>
        ),
      )}
    </Sheet>
  );
}
