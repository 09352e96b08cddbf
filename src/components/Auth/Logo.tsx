import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { MAX_BAR_FONT_SCALE, useTheme } from '../../theme';
import { Row, Text } from '../ui';

/** The mark and the name, for navy backgrounds. */
export function Logo() {
  const { accent, navy } = useTheme().colors;
  return (
    <Row gap="md">
      <Svg aria-hidden width={40} height={40} viewBox="0 0 40 40">
        <Rect width={40} height={40} rx={11} fill={accent} />
        <Circle cx={12} cy={28} r={4.5} fill={navy} />
        <Path
          d="M13 21Q16 12 26 12"
          fill="none"
          stroke={navy}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path d="M24 6.5L33 12L24 17.5Z" fill={navy} />
      </Svg>
      <Text
        role="heading"
        variant="display"
        color="onNavy"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        Chalkline
      </Text>
    </Row>
  );
}
