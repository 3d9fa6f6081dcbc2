import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchAllItems, readBody } from '../../api/client';
import { isTransientError } from '../../api/errors';
import { PERSISTED_QUERY } from '../../api/queryClient';
import {
  CALENDAR_LIST_KEY,
  CALENDARS_KEY,
  OCCURRENCES_KEY,
  PROFILE_KEY,
} from '../../api/queryKeys';
import { useApi } from '../../api/SessionProvider';
import { useRefreshQueries } from '../../api/useRefreshQueries';

const LIST_STALE_TIME_MS = 60 * 60 * 1000;

/** The whole list, so that search and distance run on the device. */
export function useCalendars() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: CALENDAR_LIST_KEY,
    queryFn: () => fetchAllItems((query) => api.GET('/v1/calendars', { params: { query } })),
    staleTime: LIST_STALE_TIME_MS,
  });
}

export function useCalendar(calendarId, options) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...CALENDARS_KEY, calendarId],
    queryFn: () =>
      readBody(api.GET('/v1/calendars/{calendarId}', { params: { path: { calendarId } } })),
    ...options,
  });
}

/** The calendar's resource at `apiPath`. It can hold other people's details, so it is not persisted. */
export function useCalendarResource(calendarId, apiPath, options) {
  const api = useApi();
  return useQuery({
    queryKey: [...CALENDARS_KEY, calendarId, apiPath],
    queryFn: () => readBody(api.GET(apiPath, { params: { path: { calendarId } } })),
    staleTime: 0,
    ...options,
  });
}

/** Every item of the calendar's paged list at `apiPath`. */
export function useCalendarList(calendarId, apiPath, options) {
  const api = useApi();
  return useCalendarResource(calendarId, apiPath, {
    queryFn: () =>
      fetchAllItems((query) => api.GET(apiPath, { params: { path: { calendarId }, query } })),
    ...options,
  });
}

/**
 * A change to a calendar, sent by `sendRequest(api, variables)`. It settles once the calendar's
 * queries and the profile are refetched; a refusal refetches too, as it means they were stale.
 */
export function useCalendarMutation(calendarId, sendRequest, dependentKeys = []) {
  const api = useApi();
  const refreshCalendar = useRefreshQueries([...CALENDARS_KEY, calendarId], PROFILE_KEY);
  const refreshDependents = useRefreshQueries(...dependentKeys);
  return useMutation({
    mutationFn: (variables) => readBody(sendRequest(api, variables)),
    onSuccess() {
      refreshDependents();
      return refreshCalendar();
    },
    onError: (error) => (isTransientError(error) ? undefined : refreshCalendar()),
  });
}

/** Takes the calendar's info fields and `baseVersion`. */
export function useUpdateCalendar(calendarId) {
  return useCalendarMutation(
    calendarId,
    (api, body) =>
      api.PUT('/v1/calendars/{calendarId}', { params: { path: { calendarId } }, body }),
    [CALENDAR_LIST_KEY, OCCURRENCES_KEY],
  );
}
