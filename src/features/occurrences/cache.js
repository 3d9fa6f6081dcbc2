// Every query under OCCURRENCES_KEY holds `{ items }`, or `{ pages }` of those.
import { OCCURRENCES_KEY } from '../../api/queryKeys';
import { mutationQueue } from './mutationQueue/store';

export const BOOKMARKS_KEY = [...OCCURRENCES_KEY, 'bookmarks'];
export const SAVED_KEY = [...OCCURRENCES_KEY, 'saved'];

/** @returns {import('../../api/schema').components['schemas']['Occurrence'][]} */
export function listQueryOccurrences(data) {
  return data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [];
}

function listLoadedQueries(queryClient, queryKey) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: ({ state }) => Boolean(state.data) });
}

/**
 * Maps each occurrence id to its most recently fetched copy, as `{ occurrence, updatedAt }`. The
 * copy in a queue entry serves when no query holds the occurrence.
 */
export function indexCachedOccurrences(account) {
  const { entries } = mutationQueue.getStore(account).getState();
  const fetchedCopies = listLoadedQueries(account.queryClient, OCCURRENCES_KEY)
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ state: { data, dataUpdatedAt } }) =>
      listQueryOccurrences(data).map((occurrence) => ({ occurrence, updatedAt: dataUpdatedAt })),
    );
  const queuedCopies = entries.map(({ occurrence }) => ({ occurrence, updatedAt: 0 }));
  return new Map([...queuedCopies, ...fetchedCopies].map((copy) => [copy.occurrence.id, copy]));
}

/** Applies `updateItems` to each cached list, without changing when the list counts as fetched. */
function updateCachedItems(queryClient, queryKey, updateItems) {
  const updatePage = (page) => ({ ...page, items: updateItems(page.items) });

  for (const query of listLoadedQueries(queryClient, queryKey)) {
    const { data } = query.state;
    query.setState({
      data: data.pages ? { ...data, pages: data.pages.map(updatePage) } : updatePage(data),
    });
  }
}

function writeToCachedLists(queryClient, writtenOccurrence) {
  // Only the saved list holds reminderOffsets, and only a reminder write returns them.
  const { reminderOffsets, ...occurrence } = writtenOccurrence;
  const isWritten = ({ id }) => id === occurrence.id;
  const listOtherItems = (items) => items.filter((item) => !isWritten(item));

  updateCachedItems(queryClient, OCCURRENCES_KEY, (items) =>
    items.map((item) => (isWritten(item) ? { ...item, ...occurrence } : item)),
  );
  updateCachedItems(queryClient, BOOKMARKS_KEY, (items) =>
    [...listOtherItems(items), occurrence].filter((item) => item.isBookmarked),
  );
  updateCachedItems(queryClient, SAVED_KEY, (items) => [
    ...listOtherItems(items),
    { ...items.find(isWritten), ...writtenOccurrence },
  ]);
}

/** Stores the occurrence that a write returned, and restarts the fetches that may predate it. */
export async function storeOccurrence(queryClient, occurrence) {
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: OCCURRENCES_KEY, fetchStatus: 'fetching' });
  const filters = { predicate: (query) => fetchingQueries.includes(query) };

  await queryClient.cancelQueries(filters);
  writeToCachedLists(queryClient, occurrence);
  queryClient.invalidateQueries(filters);
}

export function removeCachedOccurrence(queryClient, occurrenceId) {
  updateCachedItems(queryClient, OCCURRENCES_KEY, (items) =>
    items.filter(({ id }) => id !== occurrenceId),
  );
}
