import { runTransaction } from '../../database/transaction.js';
import { enqueueJob } from '../../jobs/queue.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { RETENTION_DAY_COUNT } from './limits.js';
import { deletePostersUnusedSince, markReferencedPostersAsUsed } from './repository.js';

async function deleteUnusedPosters({ pool, adapters }) {
  const now = adapters.clock.getTime();
  const retentionStart = addMilliseconds(now, -RETENTION_DAY_COUNT * DAY_MS);

  await runTransaction(pool, async (client) => {
    await markReferencedPostersAsUsed(client, now);
    const posterIds = await deletePostersUnusedSince(client, retentionStart);
    if (posterIds.length > 0) await enqueueJob(client, 'deletePosterFiles', { posterIds });
  });
}

async function deletePosterFiles({ adapters }, { posterIds }) {
  for (const posterId of posterIds) await adapters.posterStore.deleteImages(posterId);
}

export const jobs = { deleteUnusedPosters, deletePosterFiles };
export const schedules = { deleteUnusedPosters: '40 8 * * *' };
