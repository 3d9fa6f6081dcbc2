import { generateRandomCode } from '../../lib/secrets.js';

// Omits the look-alikes 0 and O; 1, I and L; 2 and Z; 5 and S; 8 and B.
const CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';
const CODE_LENGTH = 8;
const CODE_PATTERN = /^[A-Z0-9]{8}$/;

export function generateInviteCode() {
  return generateRandomCode(CODE_ALPHABET, CODE_LENGTH);
}

/** Returns the stored form of a typed code, or null if `text` cannot be a code. */
export function normalizeInviteCode(text) {
  const code = text.replace(/[\s-]/g, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}
