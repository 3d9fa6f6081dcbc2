import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useState } from 'react';
import { View } from 'react-native';

export const SetOpenSheetCountContext = createContext(null);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}
