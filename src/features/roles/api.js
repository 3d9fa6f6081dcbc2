import { useCalendarMutation, useCalendarResource } from '../calendars/api';

export function useRoles(calendarId) {
  return useCalendarResource(calendarId, '/v1/calendars/{calendarId}/roles', {
    select: (page) => page.items,
  });
}

/** Takes the role's fields and `baseVersion`. Without `roleId` it creates the role. */
export function useSaveRole(calendarId, roleId) {
  return useCalendarMutation(calendarId, (api, body) =>
    roleId
      ? api.PUT('/v1/calendars/{calendarId}/roles/{roleId}', {
          params: { path: { calendarId, roleId } },
          body,
        })
      : api.POST('/v1/calendars/{calendarId}/roles', { params: { path: { calendarId } }, body }),
  );
}

export function useDeleteRole(calendarId, roleId) {
  return useCalendarMutation(calendarId, (api) =>
    api.DELETE('/v1/calendars/{calendarId}/roles/{roleId}', {
      params: { path: { calendarId, roleId } },
    }),
  );
}
