import { useCalendarResource } from '../calendars/api';

export function useManageSummary(calendarId) {
  return useCalendarResource(calendarId, '/v1/calendars/{calendarId}/manage-summary');
}
