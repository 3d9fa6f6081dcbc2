import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readBody } from './client';

/** Spread into the options of an infinite query for one of the API's lists. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
};

/** Loads a list one page at a time. `requestPage` receives the cursor. Returns `{ query, items }`. */
export function usePagedQuery(queryKey, requestPage) {
  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey,
    queryFn: ({ pageParam }) => readBody(requestPage(pageParam)),
    staleTime: 0,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { query, items };
}
