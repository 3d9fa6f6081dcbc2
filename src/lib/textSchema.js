import { z } from 'zod';
import { formatLengthError } from './limits';

/** A form's trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength) {
  return z.string().trim().max(maxLength, formatLengthError(maxLength));
}

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email('Enter an email address like name@example.org.'));
