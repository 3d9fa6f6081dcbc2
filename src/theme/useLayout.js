import { useWindowDimensions } from 'react-native';

const RAIL_MIN_WIDTH = 768;
const SPLIT_VIEW_MIN_WIDTH = 1000;
const COMPACT_MAX_WIDTH = 350;

/** `isCompact` is true on a small phone or with large text, where rows must stack. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    hasRail: width >= RAIL_MIN_WIDTH,
    isSplit: width >= SPLIT_VIEW_MIN_WIDTH,
    isCompact: width / fontScale < COMPACT_MAX_WIDTH,
  };
}
