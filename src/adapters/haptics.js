import * as Haptics from 'expo-haptics';

export const haptics = {
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playFailure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  playSelection: () => Haptics.selectionAsync(),
};
