import { UnauthorizedError } from '../../lib/errors.js';
import { DAY_MS, HOUR_MS } from '../../lib/time.js';
import { findAuthSession, insertAuthSession, updateLastUsedAt } from './repository.js';

const TOKEN_AUDIENCE = 'authSession';
const IDLE_TIMEOUT_MS = 180 * DAY_MS;
// Writing last_used_at on every request would turn each read into a write.
const LAST_USED_PRECISION_MS = HOUR_MS;

/** Returns the bearer token of a new auth session. */
export async function createAuthSession(client, tokenSigner, { userId, now }) {
  const authSessionId = await insertAuthSession(client, { userId, now });
  return tokenSigner.signToken(TOKEN_AUDIENCE, { sub: userId, sid: authSessionId });
}

/** @returns {Promise<import('../../lib/caller.js').Caller>} */
export async function authenticateToken(client, tokenSigner, { token, now }) {
  const claims = await tokenSigner.verifyToken(TOKEN_AUDIENCE, token);
  const authSession = claims && (await findAuthSession(client, claims.sid));
  if (!authSession) {
    throw new UnauthorizedError('UNAUTHENTICATED', 'Bearer token names no active auth session');
  }

  const idleMs = now - Date.parse(authSession.lastUsedAt);
  if (idleMs > IDLE_TIMEOUT_MS) {
    throw new UnauthorizedError('UNAUTHENTICATED', 'Auth session expired after 180 idle days');
  }
  if (idleMs > LAST_USED_PRECISION_MS) await updateLastUsedAt(client, claims.sid, now);

  const { userId, isAdmin, authenticatedAt } = authSession;
  return { userId, isAdmin, authenticatedAt, authSessionId: claims.sid, now };
}
