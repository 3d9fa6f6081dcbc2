// The requests that answer a step of a sign-in.
import { runTransaction } from '../../database/transaction.js';
import { getAge, MIN_ACCOUNT_AGE, requireAccountAge, requirePastBirth } from '../../lib/age.js';
import { BadRequestError, ConflictError } from '../../lib/errors.js';
import { hashSecret } from '../../lib/secrets.js';
import { deleteContactFlows } from '../authFlows/repository.js';
import { deleteChallengeByLink } from '../challenges/repository.js';
import { consumeCode } from '../challenges/service.js';
import { hashPassword } from '../credentials/passwords.js';
import { findCredentials, insertIdentity } from '../credentials/repository.js';
import { changePassword } from '../credentials/service.js';
import { runAttempt } from '../lockout/service.js';
import { consumeRecoveryCode } from '../twoStep/recoveryCodes.js';
import { advanceFlow } from './advanceFlow.js';
import { closeStep, extendStep, getFlow, sendFlowCode } from './flowSteps.js';
import { insertUser } from './repository.js';
import { requestCode } from './service.js';

const CODE_STEPS = ['code', 'secondStep'];

/** Returns the flow's state once its challenge is answered. */
function applyChallengeProof({ challenge, ...state }) {
  if (challenge.purpose === 'secondStep') return { ...state, isSecondStepDone: true };
  const contactField = challenge.channel === 'sms' ? 'phone' : 'email';
  return { ...state, method: challenge.channel, [contactField]: challenge.destination };
}

export async function verifyCode(context, caller, { flowToken, code }) {
  const { pool } = context;
  const { now } = caller;
  const { id, step, state } = await getFlow(context, caller, { flowToken, steps: CODE_STEPS });
  const { destination } = state.challenge;

  await runAttempt(pool, { kind: 'code', identifier: destination, now }, async () => {
    if (await consumeCode(context, { ownerId: id, destination, code, now })) return true;
    return step === 'secondStep' && consumeRecoveryCode(pool, state.userId, code);
  });
  return advanceFlow(context, caller, applyChallengeProof(await closeStep(pool, id)));
}

export async function verifyLink(context, caller, { linkToken, deviceName }) {
  const linkHash = hashSecret(context.config, linkToken);
  const currentUser = await findCredentials(context.pool, 'id', caller.userId);

  const state = await runTransaction(context.pool, async (client) => {
    const flowId = await deleteChallengeByLink(client, { linkHash, now: caller.now });
    if (!flowId)
      throw new BadRequestError('LINK_EXPIRED', 'linkToken is wrong, expired or already used');

    const provenState = applyChallengeProof(await closeStep(client, flowId));
    // The rollback leaves the link usable after a sign-out.
    if (currentUser && currentUser.email !== provenState.email) {
      throw new ConflictError('OTHER_ACCOUNT_SIGNED_IN', 'linkToken is not for the caller’s email');
    }
    return provenState;
  });
  return advanceFlow(context, caller, { ...state, deviceName });
}

export async function resendCode(context, caller, { flowToken }) {
  const flow = await getFlow(context, caller, { flowToken, steps: CODE_STEPS });
  await sendFlowCode(context, caller, flow);
  // A flow that already holds a proof keeps its expiry, so that resending cannot prolong the proof.
  if (!flow.state.method) await extendStep(context, caller, flow.id);
}

/** The step stays open, so that a mistyped address can be corrected. */
export async function addSignUpEmail(context, caller, { flowToken, email }) {
  const { state } = await getFlow(context, caller, { flowToken, steps: ['email'] });
  const challenge = { purpose: 'verification', channel: 'email', destination: email };
  return requestCode(context, caller, { ...state, challenge });
}

export async function signUp(context, caller, { flowToken, password, ...person }) {
  const { pool } = context;
  const { now } = caller;
  const flow = await getFlow(context, caller, { flowToken, steps: ['signUp'] });
  requirePastBirth(person, now);

  // Deleting the flows first leaves nothing stored about a child.
  if (getAge(person, now) < MIN_ACCOUNT_AGE) await deleteContactFlows(pool, flow.state);
  requireAccountAge(person, now);

  const passwordHash = password && (await hashPassword(password));
  await runTransaction(pool, async (client) => {
    const { email, identity } = await closeStep(client, flow.id);
    const userId = await insertUser(client, { ...person, email, passwordHash, now });
    if (userId && identity) await insertIdentity(client, userId, identity);
  });
  return advanceFlow(context, caller, flow.state);
}

export async function resetPassword(context, caller, { flowToken, password }) {
  const flow = await getFlow(context, caller, { flowToken, steps: ['newPassword'] });
  const state = await closeStep(context.pool, flow.id);
  await changePassword(context.pool, { ...caller, userId: state.userId }, password);
  return advanceFlow(context, caller, { ...state, intent: 'signIn' });
}
