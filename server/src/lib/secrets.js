import { createHmac, randomBytes } from 'node:crypto';

export function createSecretToken() {
  return randomBytes(32).toString('base64url');
}

/** The hash is keyed, so a copy of the database cannot be searched for a short code or a number. */
export function hashSecret(config, secret) {
  return createHmac('sha256', config.JWT_SECRET).update(`secret:${secret}`).digest('base64url');
}
