import { runTransaction } from '../../database/transaction.js';
import { enqueueJob } from '../../jobs/queue.js';
import { ConflictError } from '../../lib/errors.js';
import { addMilliseconds, HOUR_MS } from '../../lib/time.js';
import { enqueueAccountNotice } from '../accountNotices/service.js';
import { deleteUserFlows } from '../authFlows/repository.js';
import { requireSmsSender } from '../challenges/service.js';
import { findCredentials, lockCredentials } from '../credentials/repository.js';
import { notifyTwoStepReset } from '../notifications/notices.js';
import { isOptedOut } from '../smsOptOuts/repository.js';
import { createRecoveryCodeSet } from './recoveryCodes.js';
import {
  insertTwoStepReset,
  lockUsersWithDueReset,
  replaceRecoveryCodeHashes,
  updateTwoStep,
} from './repository.js';

const RESET_DELAY_MS = 72 * HOUR_MS;

async function requireTextablePhone(client, { phone }) {
  if (!phone) throw new ConflictError('PHONE_REQUIRED', 'Two-step requires a verified phone');
  if (await isOptedOut(client, phone)) {
    throw new ConflictError('SMS_OPTED_OUT', 'Two-step requires smsOptOut to be false');
  }
}

function requireSecondStep({ twoStep, needsTwoStepReview }) {
  if (!twoStep && !needsTwoStepReview) {
    throw new ConflictError('TWO_STEP_REQUIRED', 'Recovery codes require twoStep to be true');
  }
}

/** Turns two-step on, or replaces the codes if it is on. Returns the new recovery codes. */
export async function enableTwoStep({ pool, adapters }, userId) {
  requireSmsSender(adapters);
  // Hashing is slow, so a request is checked before it and again under the lock.
  await requireTextablePhone(pool, await findCredentials(pool, 'id', userId));
  const { codes, codeHashes } = await createRecoveryCodeSet();

  await runTransaction(pool, async (client) => {
    await requireTextablePhone(client, await lockCredentials(client, userId));
    await updateTwoStep(client, userId, true);
    await replaceRecoveryCodeHashes(client, userId, codeHashes);
    await deleteUserFlows(client, userId);
  });
  return codes;
}

async function removeTwoStep(client, user) {
  await updateTwoStep(client, user.id, false);
  await replaceRecoveryCodeHashes(client, user.id, []);
  await enqueueAccountNotice(client, { email: user.email, type: 'twoStepDisabled' });
}

export async function disableTwoStep(client, userId) {
  const user = await lockCredentials(client, userId);
  if (user.twoStep || user.needsTwoStepReview) await removeTwoStep(client, user);
}

export async function regenerateRecoveryCodes(pool, userId) {
  requireSecondStep(await findCredentials(pool, 'id', userId));
  const { codes, codeHashes } = await createRecoveryCodeSet();

  await runTransaction(pool, async (client) => {
    requireSecondStep(await lockCredentials(client, userId));
    await replaceRecoveryCodeHashes(client, userId, codeHashes);
  });
  return codes;
}

/** Returns when two-step turns off. Asking again neither postpones it nor repeats the notices. */
export async function scheduleTwoStepReset(client, { userId, now }) {
  const { email, phone, twoStepResetAt } = await lockCredentials(client, userId);
  if (twoStepResetAt) return twoStepResetAt;

  const resetId = crypto.randomUUID();
  const resetAt = addMilliseconds(now, RESET_DELAY_MS).toISOString();
  const actionPath = `/two-step-reset/${resetId}`;
  await insertTwoStepReset(client, { userId, resetId, resetAt });
  await enqueueAccountNotice(client, { email, type: 'twoStepResetRequested', actionPath });
  await enqueueJob(client, 'sendTwoStepResetText', { phone, actionPath });
  await notifyTwoStepReset(client, { userId, now });
  return resetAt;
}

export async function applyDueTwoStepResets(client, now) {
  for (const user of await lockUsersWithDueReset(client, now)) await removeTwoStep(client, user);
}
