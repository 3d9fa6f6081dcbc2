import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_EDGE_INSET = 16;

/** Height of whatever floats over the bottom of the screen, such as the tab bar. */
export const BottomOverlayContext = createContext(0);

/** Centres content at a readable width, inside the gutter. */
export const CONTENT_COLUMN_CLASS = 'w-full max-w-[680px] self-center px-4';

export function useScreenInsets() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return {
    top: Math.max(top + 8, MIN_EDGE_INSET),
    bottom: Math.max(bottom, MIN_EDGE_INSET) + useContext(BottomOverlayContext),
    left,
    right,
  };
}
