import DataLoader from 'dataloader';
import { UnauthorizedError } from '../../lib/errors.js';
import { createPage, decodeCursor } from '../../lib/pagination.js';
import { idSchema } from '../../lib/schemas.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/time.js';
import {
  findAuthSessions,
  insertAuthSession,
  listAuthSessionRows,
  updateAuthenticatedAt,
  updateLastUsedAt,
} from './repository.js';

const TOKEN_AUDIENCE = 'authSession';
const IDLE_TIMEOUT_MS = 180 * DAY_MS;
const RECENT_SIGN_IN_MS = 10 * MINUTE_MS;
// Writing last_used_at on every request would turn each read into a write.
const LAST_USED_PRECISION_MS = HOUR_MS;

function signBearerToken(tokenSigner, { userId, authSessionId }) {
  return tokenSigner.signToken(TOKEN_AUDIENCE, { sub: userId, sid: authSessionId });
}

/** Returns the bearer token of a new auth session. */
export async function createAuthSession(client, tokenSigner, { userId, deviceName, now }) {
  const authSessionId = await insertAuthSession(client, { userId, deviceName, now });
  return signBearerToken(tokenSigner, { userId, authSessionId });
}

/** Records that the caller presented credentials again, and returns their bearer token. */
export async function renewAuthSession(client, tokenSigner, caller) {
  await updateAuthenticatedAt(client, caller.authSessionId, caller.now);
  return signBearerToken(tokenSigner, caller);
}

export function hasRecentSignIn({ authenticatedAt, now }) {
  return now - Date.parse(authenticatedAt) < RECENT_SIGN_IN_MS;
}

/** An auth session last used before the returned instant has expired. */
export function getIdleCutoff(now) {
  return addMilliseconds(now, -IDLE_TIMEOUT_MS);
}

export async function listAuthSessions(client, caller, { cursor, limit }) {
  const rows = await listAuthSessionRows(client, {
    ...caller,
    idleCutoff: getIdleCutoff(caller.now),
    afterId: decodeCursor(cursor, idSchema),
    limit: limit + 1,
  });
  return createPage(rows, limit, (row) => row.id);
}

/** The requests of one event loop iteration share a query. Nothing is cached. */
export function createAuthSessionLoader(pool) {
  return new DataLoader((authSessionIds) => findAuthSessions(pool, authSessionIds), {
    cache: false,
    batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
  });
}

/** @returns {Promise<import('../../lib/caller.js').Caller>} */
export async function authenticateToken({ pool, tokenSigner, authSessionLoader }, { token, now }) {
  const claims = tokenSigner.verifyToken(TOKEN_AUDIENCE, token);
  const authSession = claims && (await authSessionLoader.load(claims.sid));
  if (!authSession) {
    throw new UnauthorizedError('UNAUTHENTICATED', 'Bearer token names no active auth session');
  }

  const idleMs = now - Date.parse(authSession.lastUsedAt);
  if (idleMs > IDLE_TIMEOUT_MS) {
    throw new UnauthorizedError('UNAUTHENTICATED', 'Auth session expired after 180 idle days');
  }
  if (idleMs > LAST_USED_PRECISION_MS) await updateLastUsedAt(pool, claims.sid, now);

  const { userId, isAdmin, authenticatedAt } = authSession;
  return { userId, isAdmin, authenticatedAt, authSessionId: claims.sid, now };
}
