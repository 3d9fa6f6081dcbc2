import { useWindowDimensions } from 'react-native';

const RAIL_MIN_WIDTH = 768;
const SPLIT_VIEW_MIN_WIDTH = 1000;
const COMPACT_MAX_WIDTH = 350;
const SHORT_MAX_HEIGHT = 480;

/**
 * `isCompact` is true on a small phone or with large text, where rows must stack. `isShort` is true
 * on a phone in landscape or with the largest text, where a fixed panel would hide the content.
 */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    hasRail: width >= RAIL_MIN_WIDTH,
    isSplit: width >= SPLIT_VIEW_MIN_WIDTH,
    isCompact: width / fontScale < COMPACT_MAX_WIDTH,
    isShort: height / fontScale < SHORT_MAX_HEIGHT,
  };
}
