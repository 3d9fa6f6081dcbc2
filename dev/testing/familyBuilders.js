import { CALENDAR_ID, createId, USER_ID } from './builders';

/** A dependent of the default profile. `status` is that of a membership in the default calendar. */
export function buildDependent({ status, ...overrides } = {}) {
  const membership = {
    calendarId: CALENDAR_ID,
    calendarName: 'Cedar Falls Chapter',
    organization: 'demolay',
    status,
    declineReason: status === 'declined' ? 'Come and visit first.' : null,
  };
  return {
    id: createId(),
    displayName: 'Eli Brandt',
    birthMonth: 2,
    birthYear: 2014,
    age: 13,
    canHaveAccount: true,
    memberships: status ? [membership] : [],
    guardians: [{ userId: USER_ID, displayName: 'Maya Brandt' }],
    ...overrides,
  };
}
