import { enqueueJob } from '../../jobs/queue.js';
import { enqueueBackgroundPushes } from '../outbox/service.js';
import { getChangeAudience } from './audience.js';
import {
  claimPendingBatches,
  discardCachedPlans,
  insertPendingBatch,
  listBatchChanges,
} from './batchRepository.js';
import { createChangeMessage } from './changeMessage.js';
import { notifyUsers } from './service.js';

/** All that an edit's transaction does for notifications, whatever the size of the audience. */
export async function scheduleFanOut(client, batchId) {
  const calendarId = await insertPendingBatch(client, batchId);
  await enqueueJob(client, 'fanOutChanges', { calendarId });
}

async function fanOutBatch(client, batchId) {
  const changes = await listBatchChanges(client, batchId);
  // Change records are purged after 90 days, whether or not their batch is pending.
  if (changes.length === 0) return;

  const actor = { userId: changes[0].actorId, now: new Date(changes[0].createdAt) };
  const { groups, syncUserIds } = await getChangeAudience(client, actor, changes);
  await discardCachedPlans(client);
  await notifyUsers(client, actor, groups.map(createChangeMessage));
  await enqueueBackgroundPushes(client, {
    userIds: syncUserIds,
    alertedUserIds: new Set(groups.flatMap(({ userIds }) => userIds)),
    now: actor.now,
  });
}

/** Fills the inboxes and the outbox for the calendar's edits, each once and in their order. */
export async function fanOutPendingBatches(client, calendarId) {
  for (const batchId of await claimPendingBatches(client, calendarId)) {
    await fanOutBatch(client, batchId);
  }
}
