import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { PERSISTED_QUERY } from '../../api/queryClient';
import { CALENDARS_KEY } from '../../api/queryKeys';
import { useAccount, useApi } from '../../api/SessionProvider';
import { useRefreshQueries } from '../../api/useRefreshQueries';

const CALENDAR_REQUESTS_KEY = [...CALENDARS_KEY, 'requests'];

const selectItems = (page) => page.items;

/** The user's own requests, latest first. The query has no data for a guest. */
export function useCalendarRequests() {
  const { api, isGuest } = useAccount();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: CALENDAR_REQUESTS_KEY,
    queryFn: () => readBody(api.GET('/v1/me/calendar-requests')),
    select: selectItems,
    staleTime: 0,
    enabled: !isGuest,
  });
}

/** `query` is `{ organization, name, address }`; nothing is fetched without an organization. */
export function useSimilarCalendars(query) {
  const api = useApi();
  return useQuery({
    queryKey: [...CALENDARS_KEY, 'similar', query],
    queryFn: () => readBody(api.GET('/v1/similar-calendars', { params: { query } })),
    select: selectItems,
    placeholderData: keepPreviousData,
    enabled: Boolean(query.organization),
  });
}

export function useCreateCalendarRequest({ onError }) {
  const api = useApi();
  return useMutation({
    onError,
    mutationFn: (body) => readBody(api.POST('/v1/me/calendar-requests', { body })),
    onSuccess: useRefreshQueries(CALENDAR_REQUESTS_KEY),
  });
}

export function useDeleteCalendarRequest(calendarRequestId) {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.DELETE('/v1/me/calendar-requests/{calendarRequestId}', {
        params: { path: { calendarRequestId } },
      }),
    onSuccess: useRefreshQueries(CALENDAR_REQUESTS_KEY),
  });
}
