import { runTransaction } from '../../database/transaction.js';
import { enqueueDueDigests } from './service.js';

async function enqueueDigests({ pool, adapters }) {
  await runTransaction(pool, (client) => enqueueDueDigests(client, adapters.clock.getTime()));
}

export const jobs = { enqueueDigests };
export const schedules = { enqueueDigests: '1 * * * *' };
