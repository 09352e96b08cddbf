import { StyleSheet, View } from 'react-native';
import type { Board } from '../../domain/documents/types';
import { buildLegendLineShapes } from '../../domain/shapes/iconShapes';
import {
  getLineLabel,
  LINE_STYLES,
  listUsedLineStyles,
} from '../../domain/shapes/notation';
import { getSurfaceKind } from '../../domain/surfaces/geometry';
import { spacing, useTheme } from '../../theme';
import { Row, Text } from '../ui';
import { ShapeCanvas } from './ShapeCanvas';

const SAMPLE_SIZE = { width: 36, height: 16 };

interface BoardLegendProps {
  board: Board;
  /** Lists every line style, not only those on the board. */
  isComplete?: boolean;
}

/** What each kind of line means in the board's sport. */
export function BoardLegend({ board, isComplete }: BoardLegendProps) {
  const { colors } = useTheme();
  const kind = getSurfaceKind(board.sport, board.surface);
  const lineStyles = isComplete
    ? LINE_STYLES
    : listUsedLineStyles(board.frames.flatMap(frame => frame.items));
  if (lineStyles.length === 0) {
    return null;
  }
  return (
    <View style={styles.legend}>
      {lineStyles.map(lineStyle => (
        <Row key={lineStyle} gap="xs">
          <ShapeCanvas
            size={SAMPLE_SIZE}
            shapes={buildLegendLineShapes(
              kind,
              lineStyle,
              SAMPLE_SIZE,
              colors.text,
            )}
          />
          <Text variant="caption" color="textSecondary">
            {getLineLabel(kind, lineStyle)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
});
