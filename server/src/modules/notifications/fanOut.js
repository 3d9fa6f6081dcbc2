import { enqueueJob } from '../../jobs/queue.js';
import { enqueueBackgroundPushes } from '../deliveries/service.js';
import { getChangeAudience } from './audience.js';
import { claimPendingChanges, insertPendingBatch } from './batchRepository.js';
import { createChangeMessage } from './changeMessage.js';
import { notifyUsers } from './service.js';

export function enqueueFanOut(client, batchId) {
  return enqueueJob(client, 'fanOutChanges', { batchId }, { jobKey: `fanOutChanges:${batchId}` });
}

/** All that an edit's transaction does for notifications, whatever the size of the audience. */
export async function scheduleFanOut(client, batchId) {
  await insertPendingBatch(client, batchId);
  await enqueueFanOut(client, batchId);
}

/** Fills the inboxes and the outbox for a batch of change records. A second call does nothing. */
export async function fanOutBatch(client, batchId) {
  const changes = await claimPendingChanges(client, batchId);
  if (changes.length === 0) return;

  const actor = { userId: changes[0].actorId, now: new Date(changes[0].createdAt) };
  const { groups, syncUserIds } = await getChangeAudience(client, actor, changes);
  await notifyUsers(client, actor, groups.map(createChangeMessage));
  await enqueueBackgroundPushes(client, { userIds: syncUserIds, now: actor.now });
}
