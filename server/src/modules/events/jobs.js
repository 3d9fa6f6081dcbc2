import { runTransaction } from '../../database/transaction.js';
import { addDays, addMilliseconds, DAY_MS } from '../../lib/time.js';
import { getHorizonDate, scheduleOccurrence } from '../recurrence/expansion.js';
import { listRuleDates } from '../recurrence/rules.js';
import { deleteEventChangesBefore } from './changeRepository.js';
import { insertOccurrences } from './occurrenceRepository.js';
import { createRow } from './occurrenceRows.js';
import { deletePublicationsBefore } from './publicationRepository.js';
import { lockUnexpandedSeries, updateExpandedUntil } from './repository.js';

const BATCH_SIZE = 200;
const HISTORY_RETENTION_MS = 90 * DAY_MS;

/** A rule that has outgrown the iteration limit of the library must not stop the other series. */
function listNewDates(event, horizonDate, logger) {
  try {
    return listRuleDates(event, addDays(event.expandedUntil, 1), horizonDate);
  } catch (error) {
    logger.warn({ err: error, eventId: event.id }, 'Series cannot be extended');
    return [];
  }
}

async function extendSeriesBatch(client, horizonDate, logger) {
  const events = await lockUnexpandedSeries(client, { horizonDate, limit: BATCH_SIZE });
  const rows = events.flatMap((event) =>
    listNewDates(event, horizonDate, logger)
      .filter((date) => !event.excludedDates.includes(date))
      .map((date) => createRow(event, scheduleOccurrence(event, date))),
  );
  const eventIds = events.map((event) => event.id);

  await insertOccurrences(client, rows);
  await updateExpandedUntil(client, eventIds, horizonDate);
  return events.length;
}

async function extendSeries({ pool, adapters, logger }) {
  const horizonDate = getHorizonDate(adapters.clock.getTime());
  let eventCount;
  do {
    eventCount = await runTransaction(pool, (client) =>
      extendSeriesBatch(client, horizonDate, logger),
    );
  } while (eventCount === BATCH_SIZE);
}

async function purgeEventHistory({ pool, adapters }) {
  const cutoffTime = addMilliseconds(adapters.clock.getTime(), -HISTORY_RETENTION_MS);
  await deleteEventChangesBefore(pool, cutoffTime);
  await deletePublicationsBefore(pool, cutoffTime);
}

export const jobs = { extendSeries, purgeEventHistory };
export const schedules = { extendSeries: '20 8 * * *', purgeEventHistory: '40 8 * * *' };
