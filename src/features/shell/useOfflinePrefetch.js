import { useCalendars } from '../calendars/api';
import { useProfile } from '../currentUser/api';
import { useBookmarks, useUpcomingOccurrences } from '../occurrences/api';
import { useSavedOccurrences } from '../occurrences/savedOccurrences';
import { useSubscriptions } from '../phoneCalendar/api';
import { usePosterPrefetch } from '../sync/usePosterPrefetch';

/** Keeps the queries that must open offline active, whichever screen is showing. */
export function useOfflinePrefetch() {
  useProfile();
  useUpcomingOccurrences();
  useBookmarks();
  useSavedOccurrences();
  useCalendars();
  useSubscriptions();
  usePosterPrefetch();
}
