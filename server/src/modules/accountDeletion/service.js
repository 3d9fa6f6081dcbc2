import { enqueueJob } from '../../jobs/queue.js';
import { lockFamily } from '../guardianships/repository.js';
import { hideUsers, listSoleDependentIds } from './repository.js';

/** The one path of deletion, from the app and from the web. A feature adds its cleanup here. */
export async function deleteAccount(client, { userId, now }) {
  await lockFamily(client, userId);
  const userIds = [userId, ...(await listSoleDependentIds(client, userId))];
  await hideUsers(client, userIds, now);
  await enqueueJob(client, 'purgeUsers', { userIds });
  await enqueueJob(client, 'revokeUnusedAppleAuthorizations', {});
}
