import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../api/SessionProvider';

/** Reports the event of `occurrenceId` or, without one, the calendar. Takes `{ category, note }`. */
export function useSendReport({ calendarId, occurrenceId }) {
  const api = useApi();
  return useMutation({
    mutationFn: (body) =>
      occurrenceId
        ? api.POST('/v1/occurrences/{occurrenceId}/reports', {
            params: { path: { occurrenceId } },
            body,
          })
        : api.POST('/v1/calendars/{calendarId}/reports', {
            params: { path: { calendarId } },
            body,
          }),
  });
}
