import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../lib/errors.js';
import { deleteAccount } from '../accountDeletion/service.js';
import { createAuthSession, renewAuthSession } from '../authSessions/service.js';
import { maskDestination } from '../challenges/service.js';
import { attachPhone, findCredentials, insertIdentity } from '../credentials/repository.js';
import { getProfile } from '../profile/service.js';
import { scheduleTwoStepReset } from '../twoStep/service.js';
import { openStep, sendFlowCode } from './flowSteps.js';

function findFlowUser(pool, { userId, email, phone }) {
  if (userId) return findCredentials(pool, 'id', userId);
  if (email) return findCredentials(pool, 'email', email);
  return phone && findCredentials(pool, 'phone', phone);
}

/** The second step never uses the channel of the first. Returns null if none is required. */
function selectSecondStepContact(user, method) {
  const emailContact = { channel: 'email', destination: user.email };
  if (user.twoStep) {
    return method === 'sms' ? emailContact : { channel: 'sms', destination: user.phone };
  }
  return user.needsTwoStepReview && method !== 'email' ? emailContact : null;
}

async function requestInput(context, caller, step, state) {
  const { flowToken } = await openStep(context, caller, step, state);
  return { step, flowToken, suggestedName: state.suggestedName };
}

async function requestSecondStep(context, caller, state, contact) {
  const challenge = { purpose: 'secondStep', ...contact };
  const flow = await openStep(context, caller, 'secondStep', { ...state, challenge });
  const result = {
    step: 'secondStep',
    flowToken: flow.flowToken,
    challenge: { channel: contact.channel, destinationHint: maskDestination(contact) },
  };

  try {
    await sendFlowCode(context, caller, flow);
    return { ...result, isCodeSent: true };
  } catch (error) {
    // A recovery code must still work when sending fails or is over its limit.
    if (error instanceof ApiError) return { ...result, isCodeSent: false };
    throw error;
  }
}

/** A caller who is already signed in as this user keeps their auth session, which becomes recent. */
function completeSignIn({ pool, tokenSigner }, caller, { userId, phone, identity, deviceName }) {
  const { now } = caller;
  return runTransaction(pool, async (client) => {
    if (phone) await attachPhone(client, userId, phone);
    if (identity?.hasVerifiedEmail) await insertIdentity(client, userId, identity);

    const token =
      caller.userId === userId
        ? await renewAuthSession(client, tokenSigner, caller)
        : await createAuthSession(client, tokenSigner, { userId, deviceName, now });
    return { token, user: await getProfile(client, { userId, now }) };
  });
}

async function advanceFlowOfUser(context, caller, user, state) {
  const account = { userId: user.id, now: caller.now };

  if (state.intent === 'twoStepReset' && user.twoStep) {
    const twoStepResetAt = await runTransaction(context.pool, (client) =>
      scheduleTwoStepReset(client, account),
    );
    return { step: 'twoStepResetScheduled', twoStepResetAt };
  }

  const contact = !state.isSecondStepDone && selectSecondStepContact(user, state.method);
  if (contact) return requestSecondStep(context, caller, state, contact);

  if (state.intent === 'passwordReset') return requestInput(context, caller, 'newPassword', state);
  if (state.intent === 'accountDeletion') {
    await runTransaction(context.pool, (client) => deleteAccount(client, account));
    return { step: 'accountDeleted' };
  }
  return completeSignIn(context, caller, state);
}

/**
 * Decides what follows from the proofs in `state`, and returns a SignInResult. Every method ends
 * here, so none can skip the second step.
 * @param {import('./flowSteps.js').FlowState} state
 */
export async function advanceFlow(context, caller, state) {
  const user = await findFlowUser(context.pool, state);
  if (user) return advanceFlowOfUser(context, caller, user, { ...state, userId: user.id });

  if (state.intent === 'accountDeletion') return { step: 'accountDeleted' };
  const step = state.email ? 'signUp' : 'email';
  return requestInput(context, caller, step, { ...state, intent: 'signIn' });
}
