import { useMemo } from 'react';
import Toast from 'react-native-toast-message';
import { useAdapters } from '../../adapters/context';

const TOAST_DURATIONS_MS = { success: 2500, error: 6000 };

function createFeedback({ haptics, screenReader }) {
  function showToast(type, message) {
    Toast.show({ type, text1: message, visibilityTime: TOAST_DURATIONS_MS[type] });
    screenReader.announceMessage(message);
  }

  return {
    reportSuccess(message) {
      haptics.playSuccess();
      if (message) showToast('success', message);
    },
    reportFailure(message) {
      haptics.playFailure();
      if (message) showToast('error', message);
    },
  };
}

/** Reports an outcome with its haptic and, given a message, a toast that is also announced. */
export function useFeedback() {
  const adapters = useAdapters();
  return useMemo(() => createFeedback(adapters), [adapters]);
}
