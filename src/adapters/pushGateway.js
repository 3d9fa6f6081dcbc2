import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { pushRegistration } from './pushRegistration';
import { createAndroidChannel, subscribeToTaps } from './systemNotifications';

// Both match server/src/adapters/pushSender.js.
const UPDATE_CHANNEL_ID = 'updates';
const SILENT_CHANNEL_ID = 'terms';
const BACKGROUND_TASK_NAME = 'trestle.backgroundPush';

const isPush = ({ request }) => request.trigger?.type === 'push';
const readData = ({ request }) => request.content.data ?? {};

/** Returns the device's own APNs or FCM token, which needs no notification permission. */
async function getToken() {
  await createAndroidChannel(UPDATE_CHANNEL_ID, 'Chapter updates');
  await createAndroidChannel(SILENT_CHANNEL_ID, 'Terms of office', { isSilent: true });
  const { data, type } = await Notifications.getDevicePushTokenAsync();
  return { value: data, platform: type };
}

/** Tells the platform as well, which stops pushes even if the server cannot be reached. */
function unregisterToken(token, api) {
  return Promise.all([
    Notifications.unregisterForNotificationsAsync(),
    pushRegistration.unregister(token, api),
  ]);
}

/** Calls `handler(data)` for each tap on a push, including the one that launched the app. */
function onTap(handler) {
  return subscribeToTaps(isPush, (notification) => handler(readData(notification)));
}

export function createPushGateway() {
  let receiveHandler = null;

  return {
    getToken,
    register: pushRegistration.register,
    unregister: unregisterToken,
    onTap,

    /** Calls `handler()` for each alert or background push. There is one handler at a time. */
    onReceive(handler) {
      receiveHandler = handler;
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        if (isPush(notification)) handler();
      });
      return () => {
        receiveHandler = null;
        subscription.remove();
      };
    },

    /**
     * Awaits `handler()` for a background push that has no onReceive handler. Must be called while
     * the bundle loads, because the system starts a closed app without rendering it.
     */
    onBackgroundReceive(handler) {
      defineTask(BACKGROUND_TASK_NAME, async () => {
        await (receiveHandler ?? handler)();
        return Notifications.BackgroundNotificationTaskResult.NewData;
      });
      return Notifications.registerTaskAsync(BACKGROUND_TASK_NAME);
    },
  };
}
