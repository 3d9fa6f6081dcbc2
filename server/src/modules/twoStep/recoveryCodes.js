import { genSalt, getSalt, hash } from 'bcryptjs';
import { generateRandomCode } from '../../lib/secrets.js';
import { deleteRecoveryCodeHash, findAnyRecoveryCodeHash } from './repository.js';

const RECOVERY_CODE_COUNT = 10;
const RECOVERY_CODE_LENGTH = 10;
// Without the look-alike characters 0, O, 1, I and L.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const generateRecoveryCode = () => generateRandomCode(ALPHABET, RECOVERY_CODE_LENGTH);

/** The codes of a set share a salt, so that checking one costs one bcrypt hash instead of ten. */
export async function createRecoveryCodeSet() {
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, generateRecoveryCode);
  const salt = await genSalt();
  const codeHashes = [];
  // bcryptjs runs on the event loop; hashing in sequence lets other requests run in between.
  for (const code of codes) codeHashes.push(await hash(code, salt));
  return { codes, codeHashes };
}

/** Returns whether `code` is an unused recovery code of the user, which then stops working. */
export async function consumeRecoveryCode(client, userId, code) {
  if (code.length !== RECOVERY_CODE_LENGTH) return false;
  const storedHash = await findAnyRecoveryCodeHash(client, userId);
  if (!storedHash) return false;
  return deleteRecoveryCodeHash(client, userId, await hash(code, getSalt(storedHash)));
}
