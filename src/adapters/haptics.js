import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export const haptics = {
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playFailure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  playSelection: Platform.select({
    ios: () => Haptics.selectionAsync(),
    // selectionAsync runs the vibrator directly, instead of the system's touch feedback.
    android: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
  }),
};
