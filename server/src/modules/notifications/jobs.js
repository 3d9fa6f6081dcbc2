import { runTransaction } from '../../database/transaction.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { listPendingBatchIds } from './batchRepository.js';
import { enqueueFanOut, fanOutBatch } from './fanOut.js';
import { deleteNotificationsBefore } from './repository.js';

const RETENTION_MS = 90 * DAY_MS;

async function fanOutChanges({ pool }, { batchId }) {
  await runTransaction(pool, (client) => fanOutBatch(client, batchId));
}

/** The queue keeps a killed worker's job locked for four hours, which a cancellation cannot wait. */
async function resumeFanOuts({ pool }) {
  for (const batchId of await listPendingBatchIds(pool)) await enqueueFanOut(pool, batchId);
}

async function pruneNotifications({ pool, adapters }) {
  await deleteNotificationsBefore(pool, addMilliseconds(adapters.clock.getTime(), -RETENTION_MS));
}

export const jobs = { fanOutChanges, resumeFanOuts, pruneNotifications };
export const schedules = { resumeFanOuts: '* * * * *', pruneNotifications: '55 8 * * *' };
