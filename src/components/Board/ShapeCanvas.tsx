import { memo, type Ref } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import type {
  CircleShape,
  Drawing,
  PathShape,
  Shape,
} from '../../domain/shapes/types';
import type { Size } from '../../domain/surfaces/viewport';
import { fonts } from '../../theme';

function getPaintProps(shape: PathShape | CircleShape) {
  return {
    fill: shape.fill ?? 'none',
    stroke: shape.stroke,
    strokeWidth: shape.strokeWidth,
    strokeDasharray: shape.dash,
    opacity: shape.opacity,
  };
}

function renderShape(shape: Shape, index: number) {
  switch (shape.kind) {
    case 'path':
      return (
        <Path
          key={index}
          d={shape.d}
          strokeLinecap={shape.lineCap ?? 'round'}
          strokeLinejoin="round"
          {...getPaintProps(shape)}
        />
      );
    case 'circle':
      return (
        <Circle
          key={index}
          cx={shape.x}
          cy={shape.y}
          r={shape.radius}
          {...getPaintProps(shape)}
        />
      );
    case 'text':
      return (
        <Text
          key={index}
          x={shape.x}
          y={shape.y}
          fill={shape.fill}
          fontFamily={`${fonts.headingBold}, sans-serif`}
          // Without a weight, iOS picks the family's face that is nearest to regular.
          fontWeight="bold"
          fontSize={shape.fontSize}
          textAnchor="middle"
        >
          {shape.text}
        </Text>
      );
  }
}

/** Paints `shapes` inside an `<Svg>`. */
export const ShapeList = memo(function ShapeList({
  shapes,
}: Pick<Drawing, 'shapes'>) {
  return <>{shapes.map(renderShape)}</>;
});

interface ShapeCanvasProps extends Drawing {
  /** Scales the drawing to another size on screen. */
  displaySize?: Size;
  ref?: Ref<Svg>;
}

/** A static drawing in its own `<Svg>`. */
export function ShapeCanvas({
  size,
  shapes,
  displaySize = size,
  ref,
}: ShapeCanvasProps) {
  return (
    <Svg
      ref={ref}
      width={displaySize.width}
      height={displaySize.height}
      viewBox={`0 0 ${size.width} ${size.height}`}
    >
      <ShapeList shapes={shapes} />
    </Svg>
  );
}
