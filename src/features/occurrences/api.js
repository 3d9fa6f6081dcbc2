import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchAllItems, readBody } from '../../api/client';
import { PERSISTED_QUERY } from '../../api/queryClient';
import { OCCURRENCES_KEY } from '../../api/queryKeys';
import { useAccount, useApi } from '../../api/SessionProvider';
import { deduplicateById } from '../../lib/collections';
import { addMonthsToDate, getMonthEnd, getMonthStart } from '../../lib/dates';
import { getToday } from '../../lib/useNow';
import { getGuestCalendarIds } from '../follows/api';
import { BOOKMARKS_KEY, findCachedOccurrence } from './cache';

const PREFETCHED_MONTH_COUNT = 3;
const CALENDAR_PAGE_SIZE = 10;

const CURSOR_PAGING = { initialPageParam: null, getNextPageParam: (page) => page.nextCursor };

/** The server knows a user's follows; a guest sends theirs. */
function requestFollowedPage(account, query) {
  const calendarIds = account.isGuest ? getGuestCalendarIds(account) : undefined;
  return account.api.GET('/v1/occurrences', { params: { query: { ...query, calendarIds } } });
}

async function fetchFollowedRange(account, range) {
  const items = await fetchAllItems((page) => requestFollowedPage(account, { ...range, ...page }));
  // An event that moves between two page requests can arrive twice.
  return { ...range, items: deduplicateById(items) };
}

/** Followed calendars from this month through the next three: `{ fromDate, toDate, items }`. */
export function createUpcomingQuery(account) {
  return {
    ...PERSISTED_QUERY,
    queryKey: [...OCCURRENCES_KEY, 'upcoming'],
    queryFn() {
      const fromDate = getMonthStart(getToday());
      const toDate = getMonthEnd(addMonthsToDate(fromDate, PREFETCHED_MONTH_COUNT));
      return fetchFollowedRange(account, { fromDate, toDate });
    },
  };
}

export function useUpcomingOccurrences() {
  return useQuery(createUpcomingQuery(useAccount()));
}

/** Returns a query whose items include the month's; the upcoming range serves where it can. */
export function useMonthOccurrences(monthStart) {
  const account = useAccount();
  const upcomingQuery = useUpcomingOccurrences();
  const upcoming = upcomingQuery.data;
  const isOutsideUpcoming =
    Boolean(upcoming) && (monthStart < upcoming.fromDate || monthStart > upcoming.toDate);

  const monthQuery = useQuery({
    queryKey: [...OCCURRENCES_KEY, 'month', monthStart],
    queryFn: () =>
      fetchFollowedRange(account, { fromDate: monthStart, toDate: getMonthEnd(monthStart) }),
    enabled: isOutsideUpcoming,
  });
  return isOutsideUpcoming ? monthQuery : upcomingQuery;
}

/** Pages of followed calendars for `filter`: `{ fromDate, type, search }`. */
export function useOccurrencePages(filter, { isEnabled }) {
  const account = useAccount();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...OCCURRENCES_KEY, 'pages', filter],
    queryFn: ({ pageParam }) =>
      readBody(requestFollowedPage(account, { ...filter, cursor: pageParam })),
    enabled: isEnabled,
  });
}

export function useCalendarOccurrences(calendarId) {
  const api = useApi();
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    ...CURSOR_PAGING,
    queryKey: [...OCCURRENCES_KEY, 'calendar', calendarId],
    queryFn({ pageParam }) {
      const query = {
        calendarIds: [calendarId],
        fromDate: getToday(),
        limit: CALENDAR_PAGE_SIZE,
        cursor: pageParam,
      };
      return readBody(api.GET('/v1/occurrences', { params: { query } }));
    },
  });
}

export function useBookmarks() {
  const { api, isGuest } = useAccount();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: BOOKMARKS_KEY,
    queryFn: async () => ({
      items: await fetchAllItems((query) => api.GET('/v1/me/bookmarks', { params: { query } })),
    }),
    enabled: !isGuest,
  });
}

/** Returns `{ query, occurrence }`, starting from any cached list that holds the occurrence. */
export function useOccurrence(occurrenceId) {
  const { api, queryClient } = useAccount();
  const query = useQuery({
    queryKey: [...OCCURRENCES_KEY, 'detail', occurrenceId],
    async queryFn() {
      const params = { path: { occurrenceId } };
      return { items: [await readBody(api.GET('/v1/occurrences/{occurrenceId}', { params }))] };
    },
    initialData() {
      const cached = findCachedOccurrence(queryClient, occurrenceId);
      return cached && { items: [cached.occurrence] };
    },
    initialDataUpdatedAt: () => findCachedOccurrence(queryClient, occurrenceId)?.updatedAt,
    staleTime: 0,
  });

  // A cached copy must not outlive the event's deletion or the loss of access.
  const isRemoved = query.error?.status === 404;
  return { query, occurrence: isRemoved ? undefined : query.data?.items[0] };
}
