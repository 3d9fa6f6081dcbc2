import { enqueueJob } from '../../jobs/queue.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { listOccurrences } from '../occurrences/service.js';
import { renderDigestMail } from './mail.js';
import { getDigestPeriod } from './periods.js';
import {
  findDigestRecipient,
  findRecentChangeTypes,
  insertDigestMails,
  listDigestSettings,
} from './repository.js';

// Gmail cuts off a mail after about 100 KB.
const MAX_OCCURRENCE_COUNT = 100;

export async function enqueueDueDigests(client, now) {
  const periods = (await listDigestSettings(client))
    .map((setting) => ({ ...setting, ...getDigestPeriod(setting, now) }))
    .filter(({ isDue }) => isDue);
  const mailCount = await insertDigestMails(client, { periods, now });
  if (mailCount > 0) await enqueueJob(client, 'sendMails', {});
}

/** Returns null if the recipient has unsubscribed or the rest of the period has no event. */
export async function createDigestMail({ config, pool, adapters }, { userId }) {
  const recipient = await findDigestRecipient(pool, userId);
  if (!recipient) return null;

  const now = adapters.clock.getTime();
  const period = getDigestPeriod(recipient, now);
  const query = { fromDate: period.today, toDate: period.endDate, limit: MAX_OCCURRENCE_COUNT };
  const { items, nextCursor } = await listOccurrences(pool, { userId, now }, query);
  if (items.length === 0) return null;

  const changeTypes = await findRecentChangeTypes(pool, {
    occurrenceIds: items.map(({ id }) => id),
    sinceTime: addMilliseconds(now, -period.dayCount * DAY_MS),
  });
  const occurrences = items.map((occurrence) => ({
    ...occurrence,
    recentChangeTypes: changeTypes.get(occurrence.id) ?? [],
  }));
  return {
    ...renderDigestMail(config, { recipient, period, occurrences, hasMore: nextCursor !== null }),
    key: `digest.${period.startDate}.${userId}`,
  };
}
