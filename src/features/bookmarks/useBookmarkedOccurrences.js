import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../api/SessionProvider';
import { deduplicateById } from '../../lib/collections';
import { useNow } from '../../lib/useNow';
import { useBookmarks } from '../occurrences/api';
import { indexCachedOccurrences, listQueryOccurrences } from '../occurrences/cache';
import { sortOccurrences } from '../occurrences/dayRows';
import { applyQueueEntries } from '../occurrences/mutationQueue/overlay';
import { mutationQueue } from '../occurrences/mutationQueue/store';
import { hasEnded } from '../occurrences/schedule';

const selectBookmarkEntries = ({ entries }) => entries.filter((entry) => entry.type === 'bookmark');

/** The server's bookmarks with the queued ones added and removed, soonest first. */
export function useBookmarkedOccurrences() {
  const query = useBookmarks();
  const account = useAccount();
  const entries = mutationQueue.useStoreState(useShallow(selectBookmarkEntries));
  const now = useNow();

  const occurrences = useMemo(() => {
    const copiesById = indexCachedOccurrences(account);
    const queuedOccurrences = entries.map(
      ({ occurrence }) => copiesById.get(occurrence.id).occurrence,
    );
    const candidates = deduplicateById([...listQueryOccurrences(query.data), ...queuedOccurrences]);
    return sortOccurrences(
      candidates.filter(
        (occurrence) =>
          applyQueueEntries(occurrence, entries).isBookmarked && !hasEnded(occurrence, now),
      ),
    );
  }, [query.data, account, entries, now]);

  return { query, occurrences };
}
