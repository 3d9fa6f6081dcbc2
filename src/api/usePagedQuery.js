import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readBody } from './client';

/** Loads a list one page at a time. `requestPage` receives the cursor. Returns `{ query, items }`. */
export function usePagedQuery(queryKey, requestPage) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readBody(requestPage(pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { query, items };
}
