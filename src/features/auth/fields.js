import { z } from 'zod';
import { formatLengthError, MAX_NAME_LENGTH } from '../../lib/limits';
import { createTextSchema, emailSchema } from '../../lib/textSchema';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const isPlausibleYear = (year) => year >= 1900 && year < new Date().getFullYear();

export const BIRTH_SCHEMAS = {
  birthMonth: z.number('Choose a month.'),
  birthYear: z
    .string()
    .trim()
    .regex(/^\d{4}$/, 'Enter a 4-digit year.')
    .transform(Number)
    .refine(isPlausibleYear, 'Check the year.'),
};

// Each field pairs its validation with the props of its text input.

export const EMAIL_FIELD = {
  schema: emailSchema,
  inputProps: {
    name: 'email',
    label: 'Email',
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
};

export const PHONE_FIELD = {
  schema: z.string().trim().min(1, 'Enter your mobile number.'),
  inputProps: {
    name: 'phone',
    label: 'Mobile number',
    hint: 'US numbers only. Message rates may apply. Reply STOP to end texts.',
    inputMode: 'tel',
    autoComplete: 'tel',
  },
};

export const NAME_FIELD = {
  schema: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter your name.'),
  inputProps: {
    name: 'displayName',
    label: 'First and last name',
    autoComplete: 'name',
    autoCapitalize: 'words',
    autoCorrect: false,
    characterLimit: MAX_NAME_LENGTH,
  },
};

export const PASSWORD_FIELD = {
  isSecret: true,
  schema: z.string().min(1, 'Enter your password.'),
  errorMessages: { INVALID_CREDENTIALS: 'That password isn’t right.' },
  inputProps: { name: 'password', label: 'Password', autoComplete: 'current-password' },
};

export const NEW_PASSWORD_FIELD = {
  isSecret: true,
  schema: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_PASSWORD_LENGTH, formatLengthError(MAX_PASSWORD_LENGTH)),
  inputProps: {
    name: 'password',
    label: 'New password',
    hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
    autoComplete: 'new-password',
  },
};
