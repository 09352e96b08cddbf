import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { BoardItem } from '../../domain/documents/types';
import {
  buildTokenShapes,
  getTokenExtent,
} from '../../domain/shapes/tokenShapes';
import type { Viewport } from '../../domain/surfaces/viewport';
import { createThemedStyles, radii } from '../../theme';
import { ShapeCanvas } from '../Board/ShapeCanvas';
import { Icon } from '../ui';

interface PositionTokenProps {
  token: BoardItem;
  viewport: Viewport;
  /** Adds a plus sign that invites a tap. */
  isVacant: boolean;
}

/** A starter's token and name plate, centered on its parent and overflowing it. */
export function PositionToken({
  token,
  viewport,
  isVacant,
}: PositionTokenProps) {
  const styles = useStyles();
  const extent = getTokenExtent(token, viewport);
  const size = { width: 2 * extent, height: 2 * extent };
  return (
    <View aria-hidden style={[styles.token, size]}>
      <ShapeCanvas
        size={size}
        shapes={buildTokenShapes(token, viewport, 'screen', {
          x: extent,
          y: extent,
        })}
      />
      {isVacant && (
        <View style={styles.plus}>
          <Icon icon={Plus} size={12} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  token: { position: 'absolute', pointerEvents: 'none' },
  plus: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
