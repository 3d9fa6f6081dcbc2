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
