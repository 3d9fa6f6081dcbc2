// Turns a dependent into an account. The user row stays, and with it the person's history.
import { runTransaction } from '../../database/transaction.js';
import { requireAccountAge } from '../../lib/age.js';
import { enqueueAccountNotice } from '../accountNotices/service.js';
import { describeChallenge, issueChallenge } from '../challenges/service.js';
import { assignContact, verifyContact } from '../credentials/service.js';
import { deleteGuardianInvite } from '../guardians/repository.js';
import {
  lockOwnDependent,
  requireUnblockedGuardian,
  unlinkGuardians,
} from '../guardians/service.js';
import { notifyDependentConversion } from './notices.js';
import { updateDependentToAccount } from './repository.js';

async function lockConvertibleDependent(client, caller, dependentId) {
  const dependent = await lockOwnDependent(client, caller, dependentId);
  requireAccountAge(dependent, caller.now);
  await requireUnblockedGuardian(client, { dependentId, guardianId: caller.userId });
  return dependent;
}

/** Sends the code even if another account has `email`; only its owner learns of that. */
export async function startConversion(context, caller, { dependentId, email }) {
  await lockConvertibleDependent(context.pool, caller, dependentId);
  const contact = { channel: 'email', destination: email };
  await issueChallenge(context, {
    owner: { dependentId },
    purpose: 'dependentConversion',
    ...contact,
    now: caller.now,
  });
  return describeChallenge(contact);
}

export async function confirmConversion(context, caller, { dependentId, code }) {
  const { now } = caller;
  await lockConvertibleDependent(context.pool, caller, dependentId);
  const contact = await verifyContact(context, { ownerId: dependentId, code, now });

  await runTransaction(context.pool, async (client) => {
    const { guardianIds } = await lockConvertibleDependent(client, caller, dependentId);
    await updateDependentToAccount(client, { dependentId, now });
    await assignContact(client, dependentId, contact);
    await deleteGuardianInvite(client, dependentId);
    await notifyDependentConversion(client, caller, dependentId);
    await unlinkGuardians(client, { dependentId, guardianIds, now });
    await enqueueAccountNotice(client, { email: contact.destination, type: 'dependentConverted' });
  });
}
