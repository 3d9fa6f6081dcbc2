import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchAllItems, readBody } from '../../api/client';
import { isAccessError } from '../../api/errors';
import { PERSISTED_QUERY } from '../../api/queryClient';
import { OCCURRENCES_KEY } from '../../api/queryKeys';
import { useAccount } from '../../api/SessionProvider';
import { CURSOR_PAGING } from '../../api/usePagedQuery';
import { deduplicateById } from '../../lib/collections';
import { addMonthsToDate, getMonthEnd, getMonthStart } from '../../lib/dates';
import { getToday } from '../../lib/useNow';
import { getGuestCalendarIds } from '../follows/api';
import {
  BOOKMARKS_KEY,
  indexCachedOccurrences,
  listQueryOccurrences,
  removeCachedOccurrence,
} from './cache';

const UPCOMING_KEY = [...OCCURRENCES_KEY, 'upcoming'];
const PREFETCHED_MONTH_COUNT = 3;
const CALENDAR_PAGE_SIZE = 10;

/** The server knows a user's follows; a guest sends theirs. */
function requestFollowedPage(account, query) {
  const calendarIds = account.isGuest ? getGuestCalendarIds(account) : undefined;
  return account.api.GET('/v1/occurrences', { params: { query: { ...query, calendarIds } } });
}

export function fetchOccurrence(api, occurrenceId) {
  return readBody(
    api.GET('/v1/occurrences/{occurrenceId}', { params: { path: { occurrenceId } } }),
  );
}

export async function fetchFollowedRange(account, range) {
  const items = await fetchAllItems((page) => requestFollowedPage(account, { ...range, ...page }));
  // An event that moves between two page requests can arrive twice.
  return { ...range, items: deduplicateById(items) };
}

/** Followed calendars from this month through the next three: `{ fromDate, toDate, items }`. */
export function createUpcomingQuery(account) {
  return {
    ...PERSISTED_QUERY,
    queryKey: UPCOMING_KEY,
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

/** Followed calendars within `range`: `{ fromDate, toDate }`. */
export function useOccurrenceRange(range, { isEnabled }) {
  const account = useAccount();
  return useQuery({
    queryKey: [...OCCURRENCES_KEY, 'range', range],
    queryFn: () => fetchFollowedRange(account, range),
    enabled: isEnabled,
  });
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

/** Returns a calendar's part of the cached upcoming range as one page, or undefined if it has none. */
function readCachedCalendarPages(queryClient, calendarId) {
  const today = getToday();
  const items = listQueryOccurrences(queryClient.getQueryData(UPCOMING_KEY))
    .filter((occurrence) => occurrence.calendarId === calendarId && occurrence.endDate >= today)
    .slice(0, CALENDAR_PAGE_SIZE);
  if (items.length === 0) return undefined;
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
}

export function useCalendarOccurrences(calendarId) {
  const { api, queryClient } = useAccount();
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
    initialData: () => readCachedCalendarPages(queryClient, calendarId),
    initialDataUpdatedAt: 0,
  });
}

export function createBookmarksQuery({ api, isGuest }) {
  return {
    ...PERSISTED_QUERY,
    queryKey: BOOKMARKS_KEY,
    queryFn: async () => ({
      items: await fetchAllItems((query) => api.GET('/v1/me/bookmarks', { params: { query } })),
    }),
    enabled: !isGuest,
  };
}

export function useBookmarks() {
  return useQuery(createBookmarksQuery(useAccount()));
}

/** Returns `{ query, occurrence }`, starting from any cached list that holds the occurrence. */
export function useOccurrence(occurrenceId) {
  const account = useAccount();
  const findCachedCopy = () => indexCachedOccurrences(account).get(occurrenceId);

  const query = useQuery({
    queryKey: [...OCCURRENCES_KEY, 'detail', occurrenceId],
    async queryFn() {
      try {
        return { items: [await fetchOccurrence(account.api, occurrenceId)] };
      } catch (error) {
        if (isAccessError(error)) removeCachedOccurrence(account.queryClient, occurrenceId);
        throw error;
      }
    },
    initialData() {
      const copy = findCachedCopy();
      return copy && { items: [copy.occurrence] };
    },
    initialDataUpdatedAt: () => findCachedCopy()?.updatedAt,
    staleTime: 0,
  });

  return { query, occurrence: query.data?.items[0] };
}
