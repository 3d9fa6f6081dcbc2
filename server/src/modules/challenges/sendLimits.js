import { runTransaction } from '../../database/transaction.js';
import { TooManyRequestsError } from '../../lib/errors.js';
import { hashSecret } from '../../lib/secrets.js';
import { addMilliseconds, countSecondsUntil, DAY_MS, MINUTE_MS } from '../../lib/time.js';
import { incrementSendCount } from './repository.js';

function listSendLimits(config, { channel, destination }) {
  const destinationHash = hashSecret(config, destination);
  const dailyTotal =
    channel === 'sms' ? config.DAILY_SMS_CODE_LIMIT : config.DAILY_EMAIL_CODE_LIMIT;
  return [
    { counterKey: `burst:${destinationHash}`, maxCount: 5, windowMs: 15 * MINUTE_MS },
    { counterKey: `day:${destinationHash}`, maxCount: 15, windowMs: DAY_MS },
    { counterKey: `total:${channel}`, maxCount: dailyTotal, windowMs: DAY_MS },
  ];
}

/** Counts a send against every limit. A refused send rolls back, and so uses up none of them. */
export function reserveSend({ config, pool }, { channel, destination, now }) {
  const limits = listSendLimits(config, { channel, destination });
  return runTransaction(pool, async (client) => {
    for (const { counterKey, maxCount, windowMs } of limits) {
      const { sendCount, expiresAt } = await incrementSendCount(client, {
        counterKey,
        now,
        expiresAt: addMilliseconds(now, windowMs),
      });
      if (sendCount > maxCount) {
        throw new TooManyRequestsError(
          'SEND_LIMIT_REACHED',
          `The limit of ${maxCount} ${channel} codes is reached until ${expiresAt}`,
          { retryAfterSeconds: countSecondsUntil(expiresAt, now) },
        );
      }
    }
  });
}
