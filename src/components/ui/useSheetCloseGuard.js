import { createContext, useContext, useEffect, useState } from 'react';
import { useConfirmation } from './ConfirmDialog';
import { DISCARD_CONFIRMATION } from './useUnsavedChangesGuard';

export const SetSheetGuardContext = createContext(null);

/** Makes the enclosing Sheet ask before the user closes it while `hasUnsavedChanges`. */
export function useSheetCloseGuard(hasUnsavedChanges) {
  const setIsGuarded = useContext(SetSheetGuardContext);

  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    setIsGuarded(true);
    return () => setIsGuarded(false);
  }, [hasUnsavedChanges, setIsGuarded]);
}

/** Sheet's side of the guard. `requestClose` calls `onClose`, after a confirmation if guarded. */
export function useGuardedClose(onClose) {
  const requestConfirmation = useConfirmation();
  const [isGuarded, setIsGuarded] = useState(false);

  async function requestClose() {
    if (!isGuarded || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  return { isGuarded, setIsGuarded, requestClose };
}
