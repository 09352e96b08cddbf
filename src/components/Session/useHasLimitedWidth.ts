import { useWindowLayout } from '../../hooks/useWindowLayout';

const NARROW_WINDOW_WIDTH = 360;

/** True on a narrow phone or with large text, where a row has room for less. */
export function useHasLimitedWidth(): boolean {
  const { width, hasLargeText } = useWindowLayout();
  return hasLargeText || width < NARROW_WINDOW_WIDTH;
}
