import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/context';
import { fetchAllItems, readBody } from '../../api/client';
import { PERSISTED_QUERY } from '../../api/queryClient';
import { CALENDARS_KEY } from '../../api/queryKeys';
import { useApi } from '../../api/SessionProvider';
import { useRefreshQueries } from '../../api/useRefreshQueries';

export const HOURS_KEY = ['hours'];
export const ATTENDANCE_KEY = ['attendance'];

export function useFamilyHourTotals() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...HOURS_KEY, 'familyTotals'],
    queryFn: () => readBody(api.GET('/v1/me/hour-totals')),
    staleTime: 0,
  });
}

export function useUserEntries(userId) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...HOURS_KEY, 'userEntries', userId],
    queryFn: () =>
      fetchAllItems((query) =>
        api.GET('/v1/users/{userId}/hour-entries', { params: { path: { userId }, query } }),
      ),
    staleTime: 0,
  });
}

/** `range` is `{ fromDate, toDate }`, or undefined for the current term. */
export function useCalendarHourTotals(calendarId, range) {
  const api = useApi();
  const params = { path: { calendarId }, query: range };
  return useQuery({
    queryKey: [...HOURS_KEY, 'calendarTotals', calendarId, range],
    queryFn: () => readBody(api.GET('/v1/calendars/{calendarId}/hour-totals', { params })),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useCalendarEntries(calendarId, filters) {
  const api = useApi();
  return useQuery({
    queryKey: [...HOURS_KEY, 'calendarEntries', calendarId, filters],
    queryFn: () =>
      fetchAllItems((page) =>
        api.GET('/v1/calendars/{calendarId}/hour-entries', {
          params: { path: { calendarId }, query: { ...filters, ...page } },
        }),
      ),
    staleTime: 0,
  });
}

/** The calendar's key covers the term total on the Manage screen. */
export function useRefreshHours(calendarId, ...otherKeys) {
  return useRefreshQueries(HOURS_KEY, [...CALENDARS_KEY, calendarId], ...otherKeys);
}

function useEntryMutation(calendarId, sendRequest) {
  const api = useApi();
  const refreshHours = useRefreshHours(calendarId, ATTENDANCE_KEY);
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSettled() {
      refreshHours();
    },
  });
}

export function requestEntryDeletion(api, { id: entryId, version: baseVersion }) {
  return api.DELETE('/v1/hour-entries/{entryId}', {
    params: { path: { entryId }, query: { baseVersion } },
  });
}

export function useCreateEntries(calendarId) {
  return useEntryMutation(calendarId, (api, body) =>
    api.POST('/v1/calendars/{calendarId}/hour-entries', { params: { path: { calendarId } }, body }),
  );
}

export function useUpdateEntry({ id: entryId, calendarId }) {
  return useEntryMutation(calendarId, (api, body) =>
    api.PUT('/v1/hour-entries/{entryId}', { params: { path: { entryId } }, body }),
  );
}

export function useDeleteEntry(calendarId) {
  return useEntryMutation(calendarId, requestEntryDeletion);
}

/** Takes the report's name, downloads its CSV file and opens the share sheet. */
export function useShareReport(calendarId, { fromDate, toDate }) {
  const api = useApi();
  const { sharing } = useAdapters();
  return useMutation({
    async mutationFn(report) {
      // Decoding the response as text would remove its byte order mark.
      const buffer = await readBody(
        api.GET('/v1/calendars/{calendarId}/hour-export', {
          params: { path: { calendarId }, query: { report, fromDate, toDate } },
          parseAs: 'arrayBuffer',
        }),
      );
      await sharing.shareFile({
        name: `${report}-${fromDate}-to-${toDate}.csv`,
        mimeType: 'text/csv',
        bytes: new Uint8Array(buffer),
      });
    },
  });
}
