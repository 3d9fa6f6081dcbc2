import { createHmac, randomBytes, randomInt } from 'node:crypto';

export function createSecretToken() {
  return randomBytes(32).toString('base64url');
}

/** The hash is keyed, so a copy of the database cannot be searched for a short code or a number. */
export function hashSecret(config, secret) {
  return createHmac('sha256', config.JWT_SECRET).update(`secret:${secret}`).digest('base64url');
}

export function generateRandomCode(alphabet, length) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function formatBasicAuthorization(username, password) {
  return `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
}
