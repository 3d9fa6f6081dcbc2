import { randomInt } from 'node:crypto';

// Omits the look-alikes 0 and O; 1, I and L; 2 and Z; 5 and S; 8 and B.
const CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';
const CODE_LENGTH = 8;
const CODE_PATTERN = /^[A-Z0-9]{8}$/;

/** For routes that accept a code. It limits guessing, and allows for a chapter on one network. */
export const CODE_RATE_LIMIT = { max: 200, timeWindow: '1 minute' };

export function generateInviteCode() {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

/** Returns the stored form of a typed code, or null if `text` cannot be a code. */
export function normalizeInviteCode(text) {
  const code = text.replace(/[\s-]/g, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}
