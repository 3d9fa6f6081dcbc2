// What reminders and pushes share of expo-notifications.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export async function createAndroidChannel(channelId, name, { isSilent = false } = {}) {
  if (Platform.OS !== 'android') return;
  const { LOW, HIGH } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(channelId, {
    name,
    importance: isSilent ? LOW : HIGH,
    enableVibrate: !isSilent,
  });
}

/**
 * Calls `listener(notification)` for each tap on a notification that satisfies `isMatch`, including
 * the one that launched the app. Returns the function that unsubscribes.
 */
export function subscribeToTaps(isMatch, listener) {
  function handleResponse(response) {
    if (!response || !isMatch(response.notification)) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
