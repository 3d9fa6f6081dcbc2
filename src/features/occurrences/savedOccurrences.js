import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchAllItems } from '../../api/client';
import { PERSISTED_QUERY } from '../../api/queryClient';
import { useAccount } from '../../api/SessionProvider';
import { deduplicateById } from '../../lib/collections';
import { indexCachedOccurrences, listQueryOccurrences, SAVED_KEY } from './cache';
import { applyQueueEntries } from './mutationQueue/overlay';
import { mutationQueue } from './mutationQueue/store';

/** Every upcoming occurrence that the user answered, bookmarked or set a reminder on. */
export function createSavedQuery({ api, isGuest }) {
  const requestPage = (query) => api.GET('/v1/me/saved-occurrences', { params: { query } });
  return {
    ...PERSISTED_QUERY,
    queryKey: SAVED_KEY,
    queryFn: async () => ({ items: deduplicateById(await fetchAllItems(requestPage)) }),
    enabled: !isGuest,
  };
}

export function useSavedOccurrences() {
  return useQuery(createSavedQuery(useAccount()));
}

/** The occurrences of `query`; if it could not load, the saved ones, which are always cached. */
export function useOccurrencesOrSaved(query) {
  const savedQuery = useSavedOccurrences();
  const data = query.data ?? (query.isError ? savedQuery.data : undefined);
  return useMemo(() => listQueryOccurrences(data), [data]);
}

/**
 * Returns the newest cached copy of each saved occurrence, with its `reminderOffsets` and the queue
 * laid over it. Returns undefined until the saved list has been fetched.
 */
export function readSavedOccurrences(account) {
  const savedOccurrences = account.queryClient.getQueryData(SAVED_KEY)?.items;
  if (!savedOccurrences) return undefined;

  const { entries } = mutationQueue.getStore(account).getState();
  const copiesById = indexCachedOccurrences(account);
  const queuedOccurrences = entries.map(({ occurrence }) => occurrence);
  return deduplicateById([...queuedOccurrences, ...savedOccurrences]).map(
    ({ id, reminderOffsets }) =>
      applyQueueEntries({ ...copiesById.get(id).occurrence, reminderOffsets }, entries),
  );
}
