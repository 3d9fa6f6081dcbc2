import { compareText } from '../../lib/text';
import { useCalendarList, useCalendarMutation } from '../calendars/api';

// The API's order follows the database's collation, which may sort lowercase and accents last.
const sortByName = (members) =>
  [...members].sort((a, b) => compareText(a.displayName, b.displayName));

export function useMembers(calendarId) {
  return useCalendarList(calendarId, '/v1/calendars/{calendarId}/members', { select: sortByName });
}

export function useBlockedUsers(calendarId) {
  return useCalendarList(calendarId, '/v1/calendars/{calendarId}/blocked-users');
}

/** Takes `{ userId, roleId, isAssigned }`. */
export function useSetMemberRole(calendarId) {
  return useCalendarMutation(calendarId, (api, { userId, roleId, isAssigned }) => {
    const sendRequest = isAssigned ? api.PUT : api.DELETE;
    return sendRequest('/v1/calendars/{calendarId}/members/{userId}/roles/{roleId}', {
      params: { path: { calendarId, userId, roleId } },
    });
  });
}

/** Takes `{ userId, isBlocked }`. */
export function useRemoveMember(calendarId) {
  return useCalendarMutation(calendarId, (api, { userId, isBlocked }) =>
    api.POST('/v1/calendars/{calendarId}/members/{userId}/remove', {
      params: { path: { calendarId, userId } },
      body: { isBlocked },
    }),
  );
}

/** Takes a user id. */
export function useBlockGuardian(calendarId) {
  return useCalendarMutation(calendarId, (api, userId) =>
    api.PUT('/v1/calendars/{calendarId}/blocked-users/{userId}', {
      params: { path: { calendarId, userId } },
    }),
  );
}

/** Takes a user id. */
export function useUnblockUser(calendarId) {
  return useCalendarMutation(calendarId, (api, userId) =>
    api.DELETE('/v1/calendars/{calendarId}/blocked-users/{userId}', {
      params: { path: { calendarId, userId } },
    }),
  );
}
