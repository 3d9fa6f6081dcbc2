import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Given `onBack`, Android's back action calls it instead of leaving the focused screen. */
export function useHardwareBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) return undefined;

      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
