import { randomBytes } from 'node:crypto';
import { NotFoundError } from '../../lib/errors.js';
import { createPage, decodeCursor } from '../../lib/pagination.js';
import { idSchema } from '../../lib/schemas.js';
import { addDays } from '../../lib/time.js';
import { getCalendar } from '../calendars/service.js';
import { writeCalendarFile } from './calendarFile.js';
import {
  deleteSubscription,
  findSubscriptionByToken,
  listFeedOccurrences,
  listUserSubscriptions,
  upsertSubscription,
} from './repository.js';

const TOKEN_BYTE_COUNT = 24;
const FEED_HISTORY_DAY_COUNT = 90;
const MAX_FEED_OCCURRENCE_COUNT = 5000;
const ALL_CALENDARS_NAME = 'Trestle chapters';

export async function createSubscription(client, caller, { calendarId = null, publicUrl }) {
  if (calendarId) await getCalendar(client, caller, calendarId);

  const { token, ...subscription } = await upsertSubscription(client, {
    userId: caller.userId,
    calendarId,
    token: randomBytes(TOKEN_BYTE_COUNT).toString('base64url'),
  });
  return { ...subscription, url: `${publicUrl}/v1/subscriptions/${token}/events.ics` };
}

export async function listSubscriptions(client, { userId }, { cursor, limit }) {
  const afterId = decodeCursor(cursor, idSchema);
  const rows = await listUserSubscriptions(client, { userId, afterId, limit: limit + 1 });
  return createPage(rows, limit, ({ id }) => id);
}

export async function revokeSubscription(client, { userId }, subscriptionId) {
  const wasDeleted = await deleteSubscription(client, { userId, subscriptionId });
  if (!wasDeleted) throw new NotFoundError('Subscription', subscriptionId);
}

/** Returns the iCalendar file of what the owner of `token` may see at `now`. */
export async function getSubscriptionFeed(client, { token, now, publicUrl }) {
  const subscription = await findSubscriptionByToken(client, token);
  if (!subscription) throw new NotFoundError('Subscription', 'token');

  const occurrences = await listFeedOccurrences(client, {
    ...subscription,
    fromDate: addDays(now.toISOString(), -FEED_HISTORY_DAY_COUNT),
    limit: MAX_FEED_OCCURRENCE_COUNT,
  });
  const name = subscription.calendarName ?? ALL_CALENDARS_NAME;
  return writeCalendarFile({ name, occurrences, publicUrl });
}
