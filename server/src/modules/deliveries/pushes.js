import { runTransaction } from '../../database/transaction.js';
import { enqueueChangeMails } from '../outbox/service.js';
import { deleteInvalidTokens } from '../pushTokens/repository.js';

const BACKGROUND_COLLAPSE_ID = 'sync';
// Terms are evaluated at 00:05 local time.
const SILENT_TYPES = ['termBegan', 'termEnded'];

const hasContent = ({ kind, notification }) => kind === 'backgroundPush' || notification !== null;

function createPush({ id, userId, device, notification }) {
  if (!notification) return { id, ...device, collapseId: BACKGROUND_COLLAPSE_ID, data: {} };

  const { id: notificationId, type, title, body, calendarName, path } = notification;
  return {
    id,
    ...device,
    collapseId: notificationId,
    alert: {
      title,
      body: calendarName ? `${body}\n${calendarName}` : body,
      isSilent: SILENT_TYPES.includes(type),
    },
    data: { notificationId, userId, path },
  };
}

/** Returns the deliveries that need no further attempt. */
export async function sendPushBatch({ pool, adapters, logger }, deliveries) {
  const pushes = deliveries.filter(hasContent).map(createPush);
  if (pushes.length === 0 || !adapters.pushSender) return deliveries;

  const failures = await adapters.pushSender.sendPushes(pushes).catch((error) => {
    logger.warn({ err: error }, 'Push batch failed');
    return pushes.map(({ id }) => ({ id, isTokenInvalid: false }));
  });
  const failuresById = new Map(failures.map((failure) => [failure.id, failure]));
  const hasInvalidToken = ({ id }) => failuresById.get(id)?.isTokenInvalid;

  const invalidTokens = pushes.filter(hasInvalidToken).map(({ token }) => token);
  if (invalidTokens.length > 0) {
    await runTransaction(pool, async (client) =>
      enqueueChangeMails(client, await deleteInvalidTokens(client, invalidTokens)),
    );
  }
  return deliveries.filter(
    (delivery) => !failuresById.has(delivery.id) || hasInvalidToken(delivery),
  );
}
