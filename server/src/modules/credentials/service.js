import { runTransaction } from '../../database/transaction.js';
import { ConflictError, UnauthorizedError } from '../../lib/errors.js';
import { enqueueAccountNotice } from '../accountNotices/service.js';
import { deleteUserFlows } from '../authFlows/repository.js';
import { deleteOtherAuthSessions } from '../authSessions/repository.js';
import { findChallenge } from '../challenges/repository.js';
import { consumeCode, describeChallenge, issueChallenge } from '../challenges/service.js';
import { deleteAttempts } from '../lockout/repository.js';
import { runAttempt } from '../lockout/service.js';
import { hashPassword } from './passwords.js';
import { lockCredentials, updateContact, updatePasswordHash } from './repository.js';

/** Signs out every device of the user but the one with `authSessionId`. */
export async function changePassword(pool, { userId, authSessionId }, password) {
  const passwordHash = await hashPassword(password);
  await runTransaction(pool, async (client) => {
    const { email } = await lockCredentials(client, userId);
    await updatePasswordHash(client, userId, passwordHash);
    await deleteOtherAuthSessions(client, { userId, authSessionId });
    await deleteUserFlows(client, userId);
    await deleteAttempts(client, { kind: 'password', identifier: email });
    await enqueueAccountNotice(client, { email, type: 'passwordChanged' });
  });
}

/** Sends the code even if another account has `destination`; only its owner learns of that. */
export async function startContactChange(context, { authSessionId, now }, contact) {
  await issueChallenge(context, {
    owner: { authSessionId },
    purpose: 'verification',
    ...contact,
    now,
  });
  return describeChallenge(contact);
}

export async function assignContact(client, userId, contact) {
  if (!(await updateContact(client, userId, contact))) {
    throw new ConflictError(
      'CONTACT_IN_USE',
      `Another account has this ${contact.channel} destination`,
    );
  }
}

async function saveContact(client, user, contact) {
  await assignContact(client, user.id, contact);
  await deleteUserFlows(client, user.id);
  if ([user.email, user.phone].includes(contact.destination)) return;

  const type = contact.channel === 'sms' ? 'phoneChanged' : 'emailChanged';
  await enqueueAccountNotice(client, { email: user.email, type });
}

/** Consumes the code of the challenge of `ownerId`, and returns the contact that it verifies. */
export async function verifyContact(context, { ownerId, code, now }) {
  const { pool } = context;
  const contact = await findChallenge(pool, ownerId);
  if (!contact) throw new UnauthorizedError('CODE_NOT_ACCEPTED', 'No challenge is pending');

  const { destination } = contact;
  await runAttempt(pool, { kind: 'code', identifier: destination, now }, () =>
    consumeCode(context, { ownerId, destination, code, now }),
  );
  return contact;
}

export async function confirmContactChange(context, { userId, authSessionId, now }, code) {
  const contact = await verifyContact(context, { ownerId: authSessionId, code, now });
  await runTransaction(context.pool, async (client) =>
    saveContact(client, await lockCredentials(client, userId), contact),
  );
}

export async function removePhone(client, userId) {
  const user = await lockCredentials(client, userId);
  if (user.twoStep) {
    throw new ConflictError('PHONE_REQUIRED', 'phone cannot be removed while twoStep is true');
  }
  await saveContact(client, user, { channel: 'sms', destination: null });
}
