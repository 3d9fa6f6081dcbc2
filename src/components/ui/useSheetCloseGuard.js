import { createContext, useContext, useEffect, useState } from 'react';
import { useConfirmation } from './ConfirmDialog';
import { DISCARD_CONFIRMATION } from './useUnsavedChangesGuard';

export const SheetGuardContext = createContext(null);

/** Makes the enclosing Sheet ask before the user closes it while `hasUnsavedChanges`. */
export function useSheetCloseGuard(hasUnsavedChanges) {
  const { setGuardCount } = useContext(SheetGuardContext);

  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    setGuardCount((count) => count + 1);
    return () => setGuardCount((count) => count - 1);
  }, [hasUnsavedChanges, setGuardCount]);
}

/** Returns the enclosing Sheet's `requestClose`, which resolves to whether the sheet closed. */
export function useRequestSheetClose() {
  return useContext(SheetGuardContext).requestClose;
}

/** Sheet's side of the guard. `requestClose` calls `onClose`, after a confirmation if guarded. */
export function useGuardedClose(onClose) {
  const requestConfirmation = useConfirmation();
  const [guardCount, setGuardCount] = useState(0);
  const isGuarded = guardCount > 0;

  async function requestClose() {
    const isConfirmed = !isGuarded || (await requestConfirmation(DISCARD_CONFIRMATION));
    if (isConfirmed) onClose();
    return isConfirmed;
  }

  return { isGuarded, setGuardCount, requestClose };
}
