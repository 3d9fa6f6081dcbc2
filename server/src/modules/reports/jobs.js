import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { deleteClosedReportsBefore } from './repository.js';

const RETENTION_MS = 90 * DAY_MS;

async function pruneReports({ pool, adapters }) {
  await deleteClosedReportsBefore(pool, addMilliseconds(adapters.clock.getTime(), -RETENTION_MS));
}

export const jobs = { pruneReports };
export const schedules = { pruneReports: '50 8 * * *' };
