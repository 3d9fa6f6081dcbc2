import { BadRequestError } from '../../lib/errors.js';
import { createSecretToken, hashSecret } from '../../lib/secrets.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.js';
import { deleteFlow, findFlow, insertFlow, updateFlowExpiry } from '../authFlows/repository.js';
import { issueChallenge } from '../challenges/service.js';

/**
 * @typedef {object} FlowState What an unfinished sign-in has proven, and what it is for.
 * @property {'signIn' | 'passwordReset' | 'twoStepReset' | 'accountDeletion'} intent
 * @property {'password' | 'platform' | 'email' | 'sms'} [method] The proof that names the account.
 * @property {string} [userId]
 * @property {string} [email] A verified address.
 * @property {string} [phone] A verified number.
 * @property {{ provider: string, subject: string, hasVerifiedEmail: boolean }} [identity]
 * @property {boolean} [isSecondStepDone]
 * @property {{ purpose: string, channel: string, destination: string }} [challenge] Not yet proven.
 * @property {string} [deviceName]
 * @property {string} [suggestedName]
 */

// Longer than the lock after failed attempts, so that a locked user can wait it out.
const STEP_LIFETIME_MS = 30 * MINUTE_MS;

function createExpiredFlowError() {
  return new BadRequestError('FLOW_EXPIRED', 'flowToken names no flow that waits at this step');
}

/** Stores a flow that waits at `step`. Each step has a token of its own. */
export async function openStep({ config, pool }, { now }, step, state) {
  const flowToken = createSecretToken();
  const id = await insertFlow(pool, {
    tokenHash: hashSecret(config, flowToken),
    step,
    state,
    expiresAt: addMilliseconds(now, STEP_LIFETIME_MS),
  });
  return { id, state, flowToken };
}

export async function getFlow({ config, pool }, { now }, { flowToken, steps }) {
  const flow = await findFlow(pool, { tokenHash: hashSecret(config, flowToken), steps, now });
  if (!flow) throw createExpiredFlowError();
  return flow;
}

export function extendStep({ pool }, { now }, flowId) {
  return updateFlowExpiry(pool, flowId, addMilliseconds(now, STEP_LIFETIME_MS));
}

/**
 * Ends a step, for only one of any concurrent requests.
 * @returns {Promise<FlowState>}
 */
export async function closeStep(client, flowId) {
  const state = await deleteFlow(client, flowId);
  if (!state) throw createExpiredFlowError();
  return state;
}

export function sendFlowCode(context, { now }, flow) {
  return issueChallenge(context, { owner: { flowId: flow.id }, ...flow.state.challenge, now });
}
