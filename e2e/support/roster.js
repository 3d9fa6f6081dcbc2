import { createMember } from '../../server/test/support/fixtures.js';

const FIRST_NAMES = 'Alexander Ben Caleb Diego Evan Finn Gabe Hugo Ian Jonah Kai Leo Noah Owen Sam';
const LAST_NAMES =
  'Baker Chen Diaz Ellis Foster Gray Hale Ito Kim Montgomery-Whitfield Novak Ortiz Patel Reed';

/** Adds `memberCount` members, at most 210, with distinct names. */
export async function createRoster(server, calendarId, memberCount, overrides) {
  const displayNames = FIRST_NAMES.split(' ').flatMap((firstName) =>
    LAST_NAMES.split(' ').map((lastName) => `${firstName} ${lastName}`),
  );
  for (const displayName of displayNames.slice(0, memberCount)) {
    await createMember(server, calendarId, { displayName, ...overrides });
  }
}
