import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { useWindowLayout } from './useWindowLayout';

export const GRID_GAP = spacing.md;

const MIN_PHONE_CELL_WIDTH = 136;
const MIN_TABLET_CELL_WIDTH = 220;

/** The columns of a grid of cards that fills the window's width inside the screen padding. */
export function useGridLayout() {
  const { width, isWide, hasLargeText } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const gridWidth = width - insets.left - insets.right - 2 * spacing.lg;
  const minCellWidth =
    isWide || hasLargeText ? MIN_TABLET_CELL_WIDTH : MIN_PHONE_CELL_WIDTH;
  const columnCount = Math.max(
    1,
    Math.floor((gridWidth + GRID_GAP) / (minCellWidth + GRID_GAP)),
  );
  const cellWidth = (gridWidth + GRID_GAP) / columnCount - GRID_GAP;
  return { columnCount, cellWidth };
}
