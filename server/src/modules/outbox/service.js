import { enqueueJob } from '../../jobs/queue.js';
import { insertAlertPushes, insertBackgroundPushes, insertChangeMails } from './repository.js';

export async function enqueueChangeMails(client, notificationIds) {
  const mailCount = await insertChangeMails(client, notificationIds);
  if (mailCount > 0) await enqueueJob(client, 'sendMails', {});
}

export async function enqueueNotificationDeliveries(client, notificationIds) {
  const pushCount = await insertAlertPushes(client, notificationIds);
  if (pushCount > 0) await enqueueJob(client, 'sendPushes', {});
  await enqueueChangeMails(client, notificationIds);
}

export async function enqueueBackgroundPushes(client, { userIds, alertedUserIds, now }) {
  const pushCount = await insertBackgroundPushes(client, { userIds, alertedUserIds, now });
  if (pushCount > 0) await enqueueJob(client, 'sendPushes', {});
}
