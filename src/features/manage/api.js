import { useCalendarResource } from '../calendars/api';

export function useManageSummary(calendarId, options) {
  return useCalendarResource(calendarId, '/v1/calendars/{calendarId}/manage-summary', options);
}
