import { UnauthorizedError } from '../../lib/errors.js';
import { createAuthSession } from '../authSessions/service.js';
import { getProfile } from '../profile/service.js';
import { reserveAttempt } from './lockout.js';
import { verifyPassword } from './passwords.js';
import { deleteAttempts, findCredentialsByEmail } from './repository.js';

export async function signInWithPassword(pool, tokenSigner, { email, password, now }) {
  const attempt = { kind: 'password', identifier: email, now };
  const remainingAttemptCount = await reserveAttempt(pool, attempt);

  const credentials = await findCredentialsByEmail(pool, email);
  if (!(await verifyPassword(credentials?.passwordHash, password))) {
    throw new UnauthorizedError('INVALID_CREDENTIALS', 'email and password match no account', {
      remainingAttemptCount,
    });
  }
  await deleteAttempts(pool, attempt);

  const caller = { userId: credentials.userId, now };
  return {
    token: await createAuthSession(pool, tokenSigner, caller),
    user: await getProfile(pool, caller),
  };
}
