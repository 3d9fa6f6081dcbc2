import { createProfileQuery } from '../currentUser/api';
import { createBookmarksQuery, createUpcomingQuery } from '../occurrences/api';
import { createSavedQuery } from '../occurrences/savedOccurrences';
import { createExportQuery, getSelection } from '../phoneCalendar/selection';

/** The options of the queries that every sync fetches. */
export function listSyncedQueries(account) {
  return [
    createProfileQuery(account),
    createUpcomingQuery(account),
    createBookmarksQuery(account),
    createSavedQuery(account),
    createExportQuery(account, getSelection(account)),
  ].filter(({ enabled = true }) => enabled);
}
