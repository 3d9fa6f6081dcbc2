import { useQuery } from '@tanstack/react-query';
import { fetchAllItems, readBody } from '../../api/client';
import { PERSISTED_QUERY } from '../../api/queryClient';
import { CALENDARS_KEY } from '../../api/queryKeys';
import { useApi } from '../../api/SessionProvider';

const LIST_STALE_TIME_MS = 60 * 60 * 1000;

/** The whole list, so that search and distance run on the device. */
export function useCalendars() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...CALENDARS_KEY, 'list'],
    queryFn: () => fetchAllItems((query) => api.GET('/v1/calendars', { params: { query } })),
    staleTime: LIST_STALE_TIME_MS,
  });
}

export function useCalendar(calendarId) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...CALENDARS_KEY, calendarId],
    queryFn: () =>
      readBody(api.GET('/v1/calendars/{calendarId}', { params: { path: { calendarId } } })),
  });
}
