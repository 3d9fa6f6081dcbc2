import { runTransaction } from '../../database/transaction.js';
import { deleteDeadTokens } from '../pushTokens/repository.js';
import { enqueueChangeMails } from './service.js';

const BACKGROUND_COLLAPSE_ID = 'sync';

const hasContent = ({ kind, notification }) => kind === 'backgroundPush' || notification !== null;

function createPush({ id, userId, device, notification }) {
  if (!notification) return { id, ...device, collapseId: BACKGROUND_COLLAPSE_ID, data: {} };

  const { id: notificationId, title, body, calendarName, path } = notification;
  return {
    id,
    ...device,
    collapseId: notificationId,
    alert: { title, body: calendarName ? `${body}\n${calendarName}` : body },
    data: { notificationId, userId, path },
  };
}

/** Returns the deliveries that need no further attempt. */
export async function sendPushBatch({ pool, adapters, logger }, deliveries) {
  const pushes = deliveries.filter(hasContent).map(createPush);
  if (pushes.length === 0 || !adapters.pushSender) return deliveries;

  const failures = await adapters.pushSender.sendPushes(pushes).catch((error) => {
    logger.warn({ err: error }, 'Push batch failed');
    return pushes.map(({ id }) => ({ id, isTokenDead: false }));
  });
  const failuresById = new Map(failures.map((failure) => [failure.id, failure]));
  const hasDeadToken = ({ id }) => failuresById.get(id)?.isTokenDead;

  const deadTokens = pushes.filter(hasDeadToken).map(({ token }) => token);
  if (deadTokens.length > 0) {
    await runTransaction(pool, async (client) =>
      enqueueChangeMails(client, await deleteDeadTokens(client, deadTokens)),
    );
  }
  return deliveries.filter((delivery) => !failuresById.has(delivery.id) || hasDeadToken(delivery));
}
