import { useMemo } from 'react';
import { useOccurrenceRange, useUpcomingOccurrences } from '../occurrences/api';
import { useOccurrencesOrSaved } from '../occurrences/savedOccurrences';
import { getGridRange, groupOccurrencesByDate } from './monthGrid';

const coversDate = ({ data }, date) =>
  Boolean(data) && data.fromDate <= date && date <= data.toDate;

/** The occurrences of a month's grid. The cached upcoming range serves where it can. */
export function useMonth(monthStart) {
  const upcomingQuery = useUpcomingOccurrences();
  const isOutsideUpcoming = Boolean(upcomingQuery.data) && !coversDate(upcomingQuery, monthStart);
  const rangeQuery = useOccurrenceRange(getGridRange(monthStart), { isEnabled: isOutsideUpcoming });
  const query = isOutsideUpcoming ? rangeQuery : upcomingQuery;

  const occurrences = useOccurrencesOrSaved(query);
  const occurrencesByDate = useMemo(
    () => groupOccurrencesByDate(occurrences, monthStart),
    [occurrences, monthStart],
  );

  return { query, occurrencesByDate, isLoaded: (date) => coversDate(query, date) };
}
