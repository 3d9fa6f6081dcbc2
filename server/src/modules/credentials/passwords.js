import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode accented characters.
const normalizePassword = (password) => password.normalize('NFKC');

export function hashPassword(password) {
  return hash(normalizePassword(password));
}

export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));

  // Equal work keeps the response time from revealing whether the account exists.
  await hashPassword(password);
  return false;
}
