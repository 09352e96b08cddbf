import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_MIN_WIDTH } from '../theme';

const LARGE_FONT_SCALE = 1.3;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
    isLandscape: width > height,
    /** True when rows of text need to stack to stay readable. */
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
