import { NotFoundError } from '../../lib/errors.js';
import { createPage, decodeCursor } from '../../lib/pagination.js';
import {
  countUnreadNotifications,
  listNotificationRows,
  updateNotificationToRead,
} from './repository.js';
import { notificationCursorSchema } from './schemas.js';

export async function listNotifications(client, { userId }, { cursor, limit }) {
  const afterKey = decodeCursor(cursor, notificationCursorSchema);
  const rows = await listNotificationRows(client, { userId, afterKey, limit: limit + 1 });
  return {
    ...createPage(rows, limit, ({ createdAt, sequenceNumber }) => [createdAt, sequenceNumber]),
    unreadCount: await countUnreadNotifications(client, userId),
  };
}

export async function markNotificationRead(client, caller, notificationId) {
  if (!(await updateNotificationToRead(client, caller, notificationId))) {
    throw new NotFoundError('Notification', notificationId);
  }
}
