import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/context';
import { PressedControlContext } from './Touchable';

export const SetOpenSheetCountContext = createContext(null);

/**
 * Draws sheets above `children`. Screen readers cannot reach `children` while a sheet is open, and
 * afterwards return to the control that opened it.
 */
export function SheetHost({ children }) {
  const { screenReader } = useAdapters();
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const pressedControlRef = useRef(null);
  const hasOpenSheet = openSheetCount > 0;

  useEffect(() => {
    if (!hasOpenSheet) return undefined;
    const triggerControl = pressedControlRef.current;
    return () => screenReader.focusElement(triggerControl);
  }, [hasOpenSheet, screenReader]);

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={hasOpenSheet} className="flex-1">
          <PressedControlContext value={pressedControlRef}>{children}</PressedControlContext>
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}
