import { createContext, useContext, useEffect, useState } from 'react';
import { useConfirmation } from './ConfirmDialog';
import { DISCARD_CONFIRMATION } from './useUnsavedChangesGuard';

export const SetSheetGuardCountContext = createContext(null);

/** Makes the enclosing Sheet ask before the user closes it while `hasUnsavedChanges`. */
export function useSheetCloseGuard(hasUnsavedChanges) {
  const setGuardCount = useContext(SetSheetGuardCountContext);

  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    setGuardCount((count) => count + 1);
    return () => setGuardCount((count) => count - 1);
  }, [hasUnsavedChanges, setGuardCount]);
}

/** Sheet's side of the guard. `requestClose` calls `onClose`, after a confirmation if guarded. */
export function useGuardedClose(onClose) {
  const requestConfirmation = useConfirmation();
  const [guardCount, setGuardCount] = useState(0);
  const isGuarded = guardCount > 0;

  async function requestClose() {
    if (!isGuarded || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  return { isGuarded, setGuardCount, requestClose };
}
