// Speaks the request format of the relay appleboy/gorush.
import { APPLICATION_ID } from '../lib/application.js';
import { DeliveryError } from './deliveryError.js';
import { sendDeliveryRequest } from './deliveryRequest.js';

/** The relay's default `core.max_notification`. It refuses a longer request with status 400. */
export const MAX_PUSH_BATCH_SIZE = 100;

// Keeps a payload under the 4 KB that APNs and FCM accept.
const MAX_BODY_LENGTH = 400;
// Both match the app's src/adapters/pushGateway.js.
const UPDATE_CHANNEL_ID = 'updates';
const SILENT_CHANNEL_ID = 'terms';
// The relay passes on the reason of APNs or the message of FCM, and has no error codes.
const INVALID_TOKEN_PATTERN =
  /unregistered|NotRegistered|BadDeviceToken|ExpiredToken|entity was not found|not a valid FCM registration token/i;

function createIosFields({ collapseId, alert }) {
  // content_available starts the app's background task, for an alert too.
  const fields = {
    platform: 1,
    topic: APPLICATION_ID,
    collapse_id: collapseId,
    content_available: true,
  };
  if (!alert) return { ...fields, push_type: 'background' };

  const presentation = alert.isSilent ? { interruption_level: 'passive' } : { sound: 'default' };
  return { ...fields, push_type: 'alert', ...presentation };
}

function createAndroidFields({ collapseId, alert }) {
  const notification = alert && {
    tag: collapseId,
    channel_id: alert.isSilent ? SILENT_CHANNEL_ID : UPDATE_CHANNEL_ID,
  };
  return { platform: 2, android: { collapse_key: collapseId, notification } };
}

function createRelayNotification(push) {
  const { id, token, platform, collapseId, alert, data } = push;
  return {
    // The relay masks tokens in its response, so each entry has one token and an id of its own.
    notif_id: String(id),
    tokens: [token],
    priority: alert ? 'high' : 'normal',
    title: alert?.title,
    message: alert?.body.slice(0, MAX_BODY_LENGTH).toWellFormed(),
    // expo-notifications hands `body` to the app, and replaces an Android alert with the same `tag`.
    data: { body: data, tag: collapseId },
    ...(platform === 'ios' ? createIosFields(push) : createAndroidFields(push)),
  };
}

export function createPushSender({ PUSH_RELAY_URL, SEND_TIMEOUT_MS }) {
  return {
    /**
     * Sends `{ id, token, platform, collapseId, data, alert?: { title, body, isSilent } }` objects;
     * one without `alert` is a background push. Returns `{ id, isTokenInvalid }` for each that
     * failed. Rejects with a DeliveryError if the relay does not take the request.
     */
    async sendPushes(pushes) {
      const response = await sendDeliveryRequest(PUSH_RELAY_URL, {
        serviceName: 'Push relay',
        timeoutMs: SEND_TIMEOUT_MS,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: pushes.map(createRelayNotification) }),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new DeliveryError(`Push relay responded with status ${response.status}`);
      }

      const { logs } = await response.json();
      return logs
        .filter(({ type }) => type === 'failed-push')
        .map((log) => ({
          id: Number(log.notif_id),
          isTokenInvalid: INVALID_TOKEN_PATTERN.test(log.error),
        }));
    },
  };
}
