import { TooManyRequestsError } from '../../lib/errors.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.js';
import { incrementAttemptCount } from './repository.js';

const MAX_ATTEMPT_COUNT = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

/**
 * Counts an attempt before its secret is checked, so that concurrent requests cannot exceed the
 * limit. Takes the pool because the count must outlive a rollback. Returns the attempts remaining.
 */
export async function reserveAttempt(pool, { kind, identifier, now }) {
  const { attemptCount, expiresAt } = await incrementAttemptCount(pool, {
    kind,
    identifier,
    now,
    expiresAt: addMilliseconds(now, LOCK_DURATION_MS),
    maxAttemptCount: MAX_ATTEMPT_COUNT,
  });

  if (attemptCount > MAX_ATTEMPT_COUNT) {
    throw new TooManyRequestsError(
      'SIGN_IN_LOCKED',
      `${MAX_ATTEMPT_COUNT} ${kind} attempts failed; locked until ${expiresAt}`,
      { retryAfterSeconds: Math.ceil((Date.parse(expiresAt) - now) / 1000) },
    );
  }
  return MAX_ATTEMPT_COUNT - attemptCount;
}
