import { runTransaction } from '../../database/transaction.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { fanOutPendingBatches } from './fanOut.js';
import { deleteNotificationsBefore } from './repository.js';

const RETENTION_MS = 90 * DAY_MS;

async function fanOutChanges({ pool }, { calendarId }) {
  await runTransaction(pool, (client) => fanOutPendingBatches(client, calendarId));
}

async function pruneNotifications({ pool, adapters }) {
  await deleteNotificationsBefore(pool, addMilliseconds(adapters.clock.getTime(), -RETENTION_MS));
}

export const jobs = { fanOutChanges, pruneNotifications };
export const schedules = { pruneNotifications: '55 8 * * *' };
