import { useCalendarList, useCalendarMutation } from '../calendars/api';

export function useJoinRequests(calendarId) {
  return useCalendarList(calendarId, '/v1/calendars/{calendarId}/join-requests');
}

export function useApproveJoinRequest(calendarId, userId) {
  return useCalendarMutation(calendarId, (api) =>
    api.POST('/v1/calendars/{calendarId}/join-requests/{userId}/approve', {
      params: { path: { calendarId, userId } },
    }),
  );
}

/** Takes `{ reason, isBlocked }`. */
export function useDeclineJoinRequest(calendarId, userId) {
  return useCalendarMutation(calendarId, (api, body) =>
    api.POST('/v1/calendars/{calendarId}/join-requests/{userId}/decline', {
      params: { path: { calendarId, userId } },
      body,
    }),
  );
}
