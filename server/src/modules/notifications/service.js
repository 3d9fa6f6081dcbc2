import { enqueueNotificationDeliveries } from '../outbox/service.js';
import { insertNotifications } from './repository.js';

/**
 * @typedef {object} Message
 * @property {string[]} userIds A dependent's guardians are notified instead, each once.
 * @property {string} type Chooses the icon in the app.
 * @property {string} title
 * @property {string} body
 * @property {string} path The app route that a tap opens.
 * @property {string} [calendarId] Its name is shown with the text.
 * @property {string} [subjectUserId] The user whom the text names; their deletion removes it.
 */

/**
 * Adds inbox items and queues their pushes, in the transaction of `client`. `caller.userId` is
 * never notified.
 * @param {Message | Message[]} messages
 */
export async function notifyUsers(client, caller, messages) {
  const notificationIds = await insertNotifications(client, caller, [messages].flat());
  await enqueueNotificationDeliveries(client, notificationIds);
}
