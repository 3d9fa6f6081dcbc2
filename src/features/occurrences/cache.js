// Every query under OCCURRENCES_KEY holds `{ items }`, or `{ pages }` of those.
import { OCCURRENCES_KEY } from '../../api/queryKeys';
import { deduplicateById } from '../../lib/collections';

export const BOOKMARKS_KEY = [...OCCURRENCES_KEY, 'bookmarks'];

/** @returns {import('../../api/schema').components['schemas']['Occurrence'][]} */
export function listQueryOccurrences(data) {
  return data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [];
}

function listLoadedQueries(queryClient, queryKey) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: ({ state }) => Boolean(state.data) });
}

/** Returns the most recently fetched copy as `{ occurrence, updatedAt }`, or undefined. */
export function findCachedOccurrence(queryClient, occurrenceId) {
  return listLoadedQueries(queryClient, OCCURRENCES_KEY)
    .map(({ state }) => ({
      occurrence: listQueryOccurrences(state.data).find(({ id }) => id === occurrenceId),
      updatedAt: state.dataUpdatedAt,
    }))
    .filter(({ occurrence }) => occurrence)
    .sort((a, b) => b.updatedAt - a.updatedAt)[0];
}

/** Applies `updateItems` to each cached list, without changing when the list counts as fetched. */
export function updateCachedItems(queryClient, queryKey, updateItems) {
  const updatePage = (page) => ({ ...page, items: updateItems(page.items) });

  for (const query of listLoadedQueries(queryClient, queryKey)) {
    const { data } = query.state;
    query.setState({
      data: data.pages ? { ...data, pages: data.pages.map(updatePage) } : updatePage(data),
    });
  }
}

/** Writes the occurrence that a write returned into every cached list. */
export function storeOccurrence(queryClient, occurrence) {
  updateCachedItems(queryClient, OCCURRENCES_KEY, (items) =>
    items.map((item) => (item.id === occurrence.id ? occurrence : item)),
  );
  updateCachedItems(queryClient, BOOKMARKS_KEY, (items) =>
    deduplicateById([...items, occurrence]).filter((item) => item.isBookmarked),
  );
  // A fetch in progress may have read the occurrence before the write.
  queryClient.invalidateQueries({ queryKey: OCCURRENCES_KEY, fetchStatus: 'fetching' });
}
