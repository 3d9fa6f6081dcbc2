import { TooManyRequestsError, UnauthorizedError } from '../../lib/errors.js';
import { addMilliseconds, countSecondsUntil, MINUTE_MS } from '../../lib/time.js';
import { deleteAttempts, incrementAttemptCount } from './repository.js';

const MAX_ATTEMPT_COUNT = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;
const FAILURES = {
  password: { code: 'INVALID_CREDENTIALS', message: 'email and password match no account' },
  code: { code: 'CODE_NOT_ACCEPTED', message: 'code is wrong, expired or already used' },
};

/**
 * Runs `checkSecret`, and rejects unless it resolves to true. The attempt is counted first, so that
 * concurrent requests cannot exceed the limit. Takes the pool, as the count must outlive a rollback.
 */
export async function runAttempt(pool, { kind, identifier, now }, checkSecret) {
  const { attemptCount, expiresAt } = await incrementAttemptCount(pool, {
    kind,
    identifier,
    now,
    expiresAt: addMilliseconds(now, LOCK_DURATION_MS),
    maxAttemptCount: MAX_ATTEMPT_COUNT,
  });
  const remainingAttemptCount = MAX_ATTEMPT_COUNT - attemptCount;
  const lockDetails = { retryAfterSeconds: countSecondsUntil(expiresAt, now) };

  if (remainingAttemptCount < 0) {
    const message = `${MAX_ATTEMPT_COUNT} ${kind} attempts failed; locked until ${expiresAt}`;
    throw new TooManyRequestsError('SIGN_IN_LOCKED', message, lockDetails);
  }
  if (!(await checkSecret())) {
    const details = { remainingAttemptCount, ...(remainingAttemptCount === 0 && lockDetails) };
    throw new UnauthorizedError(FAILURES[kind].code, FAILURES[kind].message, details);
  }
  await deleteAttempts(pool, { kind, identifier });
}
