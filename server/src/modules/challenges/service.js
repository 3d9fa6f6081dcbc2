import { DeliveryError } from '../../adapters/deliveryError.js';
import { ApiError, ConflictError } from '../../lib/errors.js';
import { createSecretToken, generateRandomCode, hashSecret } from '../../lib/secrets.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.js';
import { isOptedOut } from '../smsOptOuts/repository.js';
import { hasLink, renderChallengeMail, renderChallengeText } from './messages.js';
import { deleteChallengeByCode, upsertChallenge } from './repository.js';
import { reserveSend } from './sendLimits.js';

const CHALLENGE_LIFETIME_MS = 10 * MINUTE_MS;
const CODE_ALPHABET = '0123456789';
const CODE_LENGTH = 6;

export function requireSmsSender(adapters) {
  if (!adapters.smsSender) {
    throw new ConflictError('METHOD_UNAVAILABLE', 'SMS_GATEWAY_URL is not configured');
  }
}

async function deliverChallenge({ config, pool, adapters }, { channel, destination, ...content }) {
  if (channel === 'email') {
    await adapters.mailSender.sendMail({
      to: destination,
      ...renderChallengeMail(config, content),
    });
  } else if (!(await isOptedOut(pool, destination))) {
    // An opted-out number gets the usual response, which reveals nothing about it.
    await adapters.smsSender.sendText({ to: destination, text: renderChallengeText(content.code) });
  }
}

/**
 * Replaces the pending code of `owner` (`{ flowId }`, `{ authSessionId }` or `{ dependentId }`). The
 * new one is sent within the request, so that no job stores it and the user learns of a failure.
 */
export async function issueChallenge(context, { owner, purpose, channel, destination, now }) {
  const { config, pool, adapters, log } = context;
  if (channel === 'sms') requireSmsSender(adapters);
  await reserveSend(context, { channel, destination, now });

  const code = generateRandomCode(CODE_ALPHABET, CODE_LENGTH);
  const linkToken = channel === 'email' && hasLink(purpose) ? createSecretToken() : null;
  await upsertChallenge(pool, {
    ...owner,
    channel,
    destination,
    codeHash: hashSecret(config, code),
    linkHash: linkToken && hashSecret(config, linkToken),
    expiresAt: addMilliseconds(now, CHALLENGE_LIFETIME_MS),
  });

  try {
    await deliverChallenge(context, { channel, destination, purpose, code, linkToken });
  } catch (error) {
    if (!(error instanceof DeliveryError)) throw error;
    log.warn({ err: error }, 'Code delivery failed');
    throw new ApiError(424, 'DELIVERY_FAILED', `The ${channel} code could not be delivered`);
  }
}

/** Returns whether `code` is the pending one, which then stops working. */
export function consumeCode({ config, pool }, { code, ...challenge }) {
  return deleteChallengeByCode(pool, { ...challenge, codeHash: hashSecret(config, code) });
}

/** Names the destination in part, for a caller who has not proven that it is theirs. */
export function maskDestination({ channel, destination }) {
  return channel === 'sms' ? destination.slice(-4) : destination.replace(/(?<=.).*(?=@)/, '•••');
}

/** Describes a challenge to the caller who typed its destination. */
export function describeChallenge({ channel, destination }) {
  const destinationHint =
    channel === 'sms' ? maskDestination({ channel, destination }) : destination;
  return { channel, destinationHint };
}
