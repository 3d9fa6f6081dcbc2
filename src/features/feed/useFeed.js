import { useMemo, useState } from 'react';
import { deduplicateById } from '../../lib/collections';
import { addDaysToDate } from '../../lib/dates';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { useNow } from '../../lib/useNow';
import { useOccurrencePages, useUpcomingOccurrences } from '../occurrences/api';
import { listQueryOccurrences } from '../occurrences/cache';
import { sortOccurrences } from '../occurrences/dayRows';
import { useOccurrencesOrSaved } from '../occurrences/savedOccurrences';
import { hasEnded } from '../occurrences/schedule';
import { filterOccurrences } from './filter';

// With fewer rows the list may not scroll, and so never reports that its end was reached.
const MIN_OCCURRENCE_COUNT = 12;

/** The cached upcoming range, filtered on the device, followed by later pages from the server. */
export function useFeed(filter) {
  const now = useNow();
  const upcomingQuery = useUpcomingOccurrences();
  const upcoming = upcomingQuery.data;
  const [hasReachedEnd, setHasReachedEnd] = useState(false);

  const upcomingOccurrences = useMemo(
    () =>
      sortOccurrences(
        listQueryOccurrences(upcoming).filter((occurrence) => !hasEnded(occurrence, now)),
      ),
    [upcoming, now],
  );
  const cachedMatches = useMemo(
    () => filterOccurrences(upcomingOccurrences, filter),
    [upcomingOccurrences, filter],
  );

  const search = useDebouncedValue(filter.search.trim());
  const laterQuery = useOccurrencePages(
    { fromDate: upcoming && addDaysToDate(upcoming.toDate, 1), type: filter.type, search },
    {
      isEnabled:
        Boolean(upcoming) && (hasReachedEnd || cachedMatches.length < MIN_OCCURRENCE_COUNT),
    },
  );

  const laterOccurrences = useOccurrencesOrSaved(laterQuery);
  const occurrences = useMemo(() => {
    const laterMatches = filterOccurrences(laterOccurrences, filter).filter(
      ({ startDate }) => startDate > upcoming?.toDate,
    );
    return deduplicateById([...cachedMatches, ...sortOccurrences(laterMatches)]);
  }, [cachedMatches, laterOccurrences, filter, upcoming]);

  function loadMore() {
    setHasReachedEnd(true);
    if (laterQuery.hasNextPage && !laterQuery.isFetching) laterQuery.fetchNextPage();
  }

  return { upcomingQuery, laterQuery, upcomingOccurrences, occurrences, loadMore };
}
