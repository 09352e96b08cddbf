import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { calculateControlPoint } from '../../domain/board/lines';
import type { Drag } from '../../domain/boardInput/drag';
import type { LineStyle } from '../../domain/documents/types';
import { buildLinePaths, type ScreenLine } from '../../domain/shapes/linePaths';
import { getLinePaint } from '../../domain/shapes/lineShapes';
import { getLineNotation } from '../../domain/shapes/notation';
import type { Point } from '../../domain/surfaces/geometry';
import type { Viewport } from '../../domain/surfaces/viewport';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const NO_LINE = { start: { x: 0, y: 0 }, end: { x: 0, y: 0 } };

/** A line of the frame, and which of its ends the drag moves. With neither, the drag bends it. */
export interface DraggedLine {
  line: ScreenLine;
  isStartMoved: boolean;
  isEndMoved: boolean;
}

function followDrag(
  { line, isStartMoved, isEndMoved }: DraggedLine,
  drag: Drag,
): ScreenLine {
  'worklet';
  if (!isStartMoved && !isEndMoved) {
    return {
      ...line,
      control: calculateControlPoint(line.start, drag.point, line.end),
    };
  }
  const shift = ({ x, y }: Point, share: number) => ({
    x: x + (drag.point.x - drag.origin.x) * share,
    y: y + (drag.point.y - drag.origin.y) * share,
  });
  const startShare = Number(isStartMoved);
  const endShare = Number(isEndMoved);
  return {
    ...line,
    start: shift(line.start, startShare),
    end: shift(line.end, endShare),
    control: line.control && shift(line.control, (startShare + endShare) / 2),
  };
}

interface LiveLineProps {
  viewport: Viewport;
  drag: SharedValue<Drag | undefined>;
  lineStyle: LineStyle;
  /** Omitted for the line that is being drawn. */
  draggedLine?: DraggedLine;
}

/** A line that follows the finger on the UI thread. It goes inside an `<Svg>`. */
export function LiveLine({
  viewport: { geometry, tokenRadius },
  drag,
  lineStyle,
  draggedLine,
}: LiveLineProps) {
  const notation = getLineNotation(geometry.kind, lineStyle);
  const { color, strokeWidth, dash } = getLinePaint(
    geometry.kind,
    lineStyle,
    tokenRadius,
  );
  const paths = useDerivedValue(() => {
    const current = drag.get();
    let line: ScreenLine = draggedLine?.line ?? NO_LINE;
    if (current && draggedLine) {
      line = followDrag(draggedLine, current);
    } else if (current?.kind === 'drawLine') {
      line = {
        start: current.origin,
        end: current.point,
        control: current.control,
      };
    }
    return buildLinePaths(line, notation, tokenRadius);
  });
  const strokeProps = useAnimatedProps(() => ({ d: paths.get().stroke }));
  const headProps = useAnimatedProps(() => ({ d: paths.get().head }));
  const paintProps = {
    stroke: color,
    strokeWidth,
    strokeLinejoin: 'round',
  } as const;
  return (
    <>
      <AnimatedPath
        {...paintProps}
        animatedProps={strokeProps}
        fill="none"
        strokeDasharray={dash}
      />
      <AnimatedPath {...paintProps} animatedProps={headProps} fill={color} />
    </>
  );
}
