import { OCCURRENCES_KEY } from '../../api/queryKeys';
import { useCalendarMutation } from '../calendars/api';

const MEMBERSHIP_PATH = '/v1/calendars/{calendarId}/memberships/{userId}';

/** Takes `{ userId, note, inviteCode? }`, and resolves to `{ status }`. */
export function useJoinCalendar(calendarId) {
  return useCalendarMutation(
    calendarId,
    (api, { userId, ...body }) =>
      api.PUT(MEMBERSHIP_PATH, { params: { path: { calendarId, userId } }, body }),
    [OCCURRENCES_KEY],
  );
}

/** Takes `{ userId, expectedStatus }`. Withdraws a request, clears a declined one or leaves. */
export function useLeaveCalendar(calendarId) {
  return useCalendarMutation(
    calendarId,
    (api, { userId, expectedStatus }) =>
      api.DELETE(MEMBERSHIP_PATH, {
        params: { path: { calendarId, userId }, query: { expectedStatus } },
      }),
    [OCCURRENCES_KEY],
  );
}
