import { z } from 'zod';
import { BadRequestError, ForbiddenError } from './errors.js';

export const birthFields = {
  birthMonth: z.int32().min(1).max(12),
  birthYear: z.int32().min(1900).max(2199),
};

/** Whole years of age. Only the month of birth is known, so a birthday counts once it is over. */
export function getAge({ birthYear, birthMonth }, now) {
  const hasHadBirthday = now.getUTCMonth() + 1 > birthMonth;
  return now.getUTCFullYear() - birthYear - (hasHadBirthday ? 0 : 1);
}

export const MIN_ACCOUNT_AGE = 13;
const ADULT_AGE = 18;

export function isAdult(user, now) {
  return getAge(user, now) >= ADULT_AGE;
}

export function requirePastBirth(user, now) {
  if (getAge(user, now) < 0) {
    throw new BadRequestError('VALIDATION_FAILED', 'birthYear and birthMonth are not in the past');
  }
}

export function requireAccountAge(user, now) {
  if (getAge(user, now) < MIN_ACCOUNT_AGE) {
    throw new ForbiddenError(
      'UNDER_MINIMUM_AGE',
      `An account requires an age of ${MIN_ACCOUNT_AGE}`,
    );
  }
}
