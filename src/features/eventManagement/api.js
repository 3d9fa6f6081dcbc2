import { OCCURRENCES_KEY } from '../../api/queryKeys';
import { useApi } from '../../api/SessionProvider';
import { usePagedQuery } from '../../api/usePagedQuery';

/** `period` is "upcoming" or "past". */
export function useManagedOccurrences(calendarId, period) {
  const api = useApi();
  return usePagedQuery([...OCCURRENCES_KEY, 'managed', calendarId, period], (cursor) =>
    api.GET('/v1/calendars/{calendarId}/managed-occurrences', {
      params: { path: { calendarId }, query: { period, cursor } },
    }),
  );
}
