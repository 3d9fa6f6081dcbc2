import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { parsePermissionResponse } from './permissionStatus';

const REMINDER_CHANNEL_ID = 'reminders';
const REMINDER_ID_PREFIX = 'reminder/';

const isReminderRequest = ({ identifier }) => identifier.startsWith(REMINDER_ID_PREFIX);

/** Android 13 shows no permission prompt until the app has a channel. */
async function createReminderChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Event reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission() {
  await createReminderChannel();
  return parsePermissionResponse(await Notifications.requestPermissionsAsync());
}

/** Returns `{ id, title, body }` for each reminder that has yet to fire. */
async function listReminders() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.filter(isReminderRequest).map(({ identifier, content: { title, body } }) => ({
    id: identifier.slice(REMINDER_ID_PREFIX.length),
    title,
    body,
  }));
}

/** `fireAt` is in epoch milliseconds. */
async function scheduleReminder({ id, occurrenceId, title, body, fireAt }) {
  await createReminderChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID_PREFIX + id,
    content: { title, body, sound: true, data: { occurrenceId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

/** Calls `listener(occurrenceId)` for each tap, including the one that launched the app. */
function subscribeToReminderTaps(listener) {
  function handleResponse(response) {
    if (!response || !isReminderRequest(response.notification.request)) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data.occurrenceId);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifications() {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus: () => Notifications.getPermissionsAsync().then(parsePermissionResponse),
    requestPermission,
    listReminders,
    scheduleReminder,
    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(REMINDER_ID_PREFIX + id),
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToReminderTaps,
  };
}
