import { MAX_PUSH_BATCH_SIZE } from '../../adapters/pushSender.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { sendMailBatch } from './mails.js';
import { sendPushBatch } from './pushes.js';
import {
  analyzeDeliveries,
  claimDeliveries,
  deleteDeliveries,
  deleteDeliveriesBefore,
} from './repository.js';

const RETRY_PERIOD_MS = 4 * DAY_MS;
const PUSH_CHANNEL = { channel: 'push', limit: MAX_PUSH_BATCH_SIZE, sendBatch: sendPushBatch };
// Each mail of a batch has its own SMTP connection.
const MAIL_CHANNEL = { channel: 'mail', limit: 4, sendBatch: sendMailBatch };

/** Sends until nothing is due or a whole batch fails. The next scheduled run continues. */
async function drainOutbox(context, { channel, limit, sendBatch }) {
  const { pool, adapters, logger } = context;
  await analyzeDeliveries(pool);

  let finishedDeliveries;
  do {
    const deliveries = await claimDeliveries(pool, {
      channel,
      limit,
      now: adapters.clock.getTime(),
    });
    finishedDeliveries = await sendBatch(context, deliveries);
    await deleteDeliveries(pool, finishedDeliveries);

    const retryCount = deliveries.length - finishedDeliveries.length;
    if (retryCount > 0) logger.warn({ channel, retryCount }, 'Deliveries will be retried');
  } while (finishedDeliveries.length > 0);
}

async function expireDeliveries({ pool, adapters, logger }) {
  const cutoffTime = addMilliseconds(adapters.clock.getTime(), -RETRY_PERIOD_MS);
  const deliveryCount = await deleteDeliveriesBefore(pool, cutoffTime);
  if (deliveryCount > 0) logger.error({ deliveryCount }, 'Deliveries expired unsent');
}

export const jobs = {
  sendPushes: (context) => drainOutbox(context, PUSH_CHANNEL),
  sendMails: (context) => drainOutbox(context, MAIL_CHANNEL),
  expireDeliveries,
};
export const schedules = {
  sendPushes: '* * * * *',
  sendMails: '* * * * *',
  expireDeliveries: '50 8 * * *',
};
