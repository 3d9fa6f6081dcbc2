import { createUser, fetchBody, getProfile } from './fixtures.js';

export function getMembershipUrl(calendarId, user) {
  return `/v1/calendars/${calendarId}/memberships/${user.id}`;
}

/** Returns a user with a pending request. */
export async function createRequester(server, calendarId, { note, inviteCode, ...overrides } = {}) {
  const user = await createUser(server, overrides);
  await fetchBody(server, user, 'PUT', getMembershipUrl(calendarId, user), { note, inviteCode });
  return user;
}

export function createInvite(server, { calendarId, advisor }, kind = 'standard') {
  return fetchBody(server, advisor, 'POST', `/v1/calendars/${calendarId}/invites`, { kind });
}

/** Returns the items of one of the calendar's lists, such as "members". */
export async function listCalendarItems(server, user, calendarId, listName) {
  const { items } = await fetchBody(server, user, 'GET', `/v1/calendars/${calendarId}/${listName}`);
  return items;
}

export async function findPresetRole(server, { calendarId, advisor }, preset) {
  const roles = await listCalendarItems(server, advisor, calendarId, 'roles');
  return roles.find((role) => role.preset === preset);
}

/** Returns the only membership of `user`, if any. */
export async function findOwnMembership(server, user) {
  const { memberships } = await getProfile(server, user);
  return memberships[0];
}

/** Sets the permissions of the calendar's default role, which the fixture's `member` has. */
export async function grantMemberPermissions({ pool }, calendarId, permissions) {
  await pool.query('update roles set permissions = $2 where calendar_id = $1 and is_default', [
    calendarId,
    permissions,
  ]);
}
