import { useFocusEffect, useNavigation } from 'expo-router';
import { createContext, useCallback, useContext } from 'react';
import { BackHandler } from 'react-native';
import { useConfirmation } from './ConfirmDialog';
import { DISCARD_CONFIRMATION } from './useUnsavedChangesGuard';

/** Sets the `{ confirmLeave }` that the tab bar awaits before it switches tabs, or null. */
export const SetTabGuardContext = createContext(null);

/**
 * Asks before a tab is left by the tab bar or by Android's back action. A tab is never removed, so
 * useUnsavedChangesGuard does not see either. `onDiscard` must be a stable function.
 */
export function useTabLeaveGuard(hasUnsavedChanges, onDiscard) {
  const setTabGuard = useContext(SetTabGuardContext);
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  useFocusEffect(
    useCallback(() => {
      if (!hasUnsavedChanges) return undefined;

      async function confirmLeave() {
        const isConfirmed = await requestConfirmation(DISCARD_CONFIRMATION);
        if (isConfirmed) onDiscard();
        return isConfirmed;
      }

      setTabGuard({ confirmLeave });
      const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
        confirmLeave().then((isConfirmed) => isConfirmed && navigation.goBack());
        return true;
      });
      return () => {
        setTabGuard(null);
        backSubscription.remove();
      };
    }, [hasUnsavedChanges, navigation, onDiscard, requestConfirmation, setTabGuard]),
  );
}
