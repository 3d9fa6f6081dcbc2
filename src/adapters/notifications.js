import * as Notifications from 'expo-notifications';
import { parsePermissionResponse } from './permissionStatus';
import { createAndroidChannel, subscribeToTaps } from './systemNotifications';

const REMINDER_CHANNEL_ID = 'reminders';
const REMINDER_ID_PREFIX = 'reminder/';

const isReminderRequest = ({ identifier }) => identifier.startsWith(REMINDER_ID_PREFIX);

/** Android 13 shows no permission prompt until the app has a channel. */
const createReminderChannel = () => createAndroidChannel(REMINDER_CHANNEL_ID, 'Event reminders');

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
  return subscribeToTaps(
    ({ request }) => isReminderRequest(request),
    ({ request }) => listener(request.content.data.occurrenceId),
  );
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
