// The requests that start a sign-in. `context` is the Fastify instance, for its decorations.
import { enqueueJob } from '../../jobs/queue.js';
import { ApiError, ConflictError, UnauthorizedError } from '../../lib/errors.js';
import { emailSchema } from '../../lib/schemas.js';
import { parseTextableNumber } from '../challenges/phoneNumbers.js';
import { describeChallenge } from '../challenges/service.js';
import { verifyPassword } from '../credentials/passwords.js';
import { findCredentials, findIdentityUserId } from '../credentials/repository.js';
import { runAttempt } from '../lockout/service.js';
import { advanceFlow } from './advanceFlow.js';
import { openStep, sendFlowCode } from './flowSteps.js';

export async function requestCode(context, caller, state) {
  const flow = await openStep(context, caller, 'code', state);
  await sendFlowCode(context, caller, flow);
  return {
    step: 'code',
    flowToken: flow.flowToken,
    challenge: describeChallenge(state.challenge),
    isCodeSent: true,
  };
}

export function startEmailSignIn(context, caller, { email, intent, deviceName }) {
  const challenge = { purpose: intent, channel: 'email', destination: email };
  return requestCode(context, caller, { intent, deviceName, challenge });
}

export function startPhoneSignIn(context, caller, { phone, deviceName }) {
  const challenge = { purpose: 'signIn', channel: 'sms', destination: parseTextableNumber(phone) };
  return requestCode(context, caller, { intent: 'signIn', deviceName, challenge });
}

export async function signInWithPassword(context, caller, { email, password, deviceName }) {
  const user = await findCredentials(context.pool, 'email', email);
  await runAttempt(context.pool, { kind: 'password', identifier: email, now: caller.now }, () =>
    verifyPassword(user?.passwordHash, password),
  );
  return advanceFlow(context, caller, {
    intent: 'signIn',
    method: 'password',
    userId: user.id,
    deviceName,
  });
}

async function verifyIdentity({ adapters: { identityVerifier }, log }, request) {
  const { provider } = request;
  if (!identityVerifier.providers.includes(provider)) {
    throw new ConflictError('METHOD_UNAVAILABLE', `provider "${provider}" is not configured`);
  }
  const claims = await identityVerifier.verifyIdToken(request).catch((error) => {
    log.warn({ err: error }, 'Key set request failed');
    throw new ApiError(424, 'PROVIDER_UNAVAILABLE', `The key set of "${provider}" is unavailable`);
  });
  if (!claims) throw new UnauthorizedError('INVALID_ID_TOKEN', 'idToken failed verification');
  return claims;
}

export async function signInWithPlatform(context, caller, request) {
  const { provider, idToken, nonce, authorizationCode, suggestedName, deviceName } = request;
  const claims = await verifyIdentity(context, { provider, idToken, nonce, now: caller.now });
  if (provider === 'apple' && authorizationCode && context.adapters.appleTokenClient) {
    const payload = { clientId: claims.clientId, authorizationCode };
    await enqueueJob(context.pool, 'storeAppleAuthorization', payload);
  }
  const email = claims.isEmailVerified ? emailSchema.safeParse(claims.email).data : undefined;
  const identity = { provider, subject: claims.subject, hasVerifiedEmail: Boolean(email) };

  return advanceFlow(context, caller, {
    intent: 'signIn',
    method: 'platform',
    userId: await findIdentityUserId(context.pool, identity),
    email,
    identity,
    suggestedName,
    deviceName,
  });
}
