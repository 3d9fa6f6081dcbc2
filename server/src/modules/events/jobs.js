import { runTransaction } from '../../database/transaction.js';
import { addDays } from '../../lib/time.js';
import { getHorizonDate, scheduleOccurrence } from '../recurrence/expansion.js';
import { listRuleDates } from '../recurrence/rules.js';
import { insertOccurrences } from './occurrenceRepository.js';
import { lockUnexpandedSeries, updateExpandedUntil } from './repository.js';

const BATCH_SIZE = 200;

async function extendSeriesBatch(client, horizonDate) {
  const events = await lockUnexpandedSeries(client, { horizonDate, limit: BATCH_SIZE });
  for (const event of events) {
    const dates = listRuleDates(event, addDays(event.expandedUntil, 1), horizonDate);
    const schedules = dates.map((date) => scheduleOccurrence(event, date));
    if (schedules.length > 0) await insertOccurrences(client, event, schedules);
  }

  const eventIds = events.map((event) => event.id);
  await updateExpandedUntil(client, eventIds, horizonDate);
  return events.length;
}

async function extendSeries({ pool, adapters }) {
  const horizonDate = getHorizonDate(adapters.clock.getTime());
  let eventCount;
  do {
    eventCount = await runTransaction(pool, (client) => extendSeriesBatch(client, horizonDate));
  } while (eventCount === BATCH_SIZE);
}

export const jobs = { extendSeries };
export const schedules = { extendSeries: '20 8 * * *' };
