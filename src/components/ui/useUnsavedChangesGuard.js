import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useConfirmation } from './ConfirmDialog';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'You have changes that aren’t saved yet.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen is removed while `hasUnsavedChanges`. Returns `disableGuard`, to call
 * before navigating away after a save.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges, confirmation = DISCARD_CONFIRMATION) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabledRef.current || (await requestConfirmation(confirmation))) {
      // `dispatch` defaults `source` to this screen, which makes a parent stack ignore the action.
      navigation.dispatch({ source: undefined, ...data.action });
    }
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
