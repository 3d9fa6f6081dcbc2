import { countDaysBetween } from '../../lib/dates';
import { isScheduled } from '../occurrences/schedule';

const MAX_FEATURED_DAY_COUNT = 7;

/** True after the first day of an event that lasts for weeks, such as a sale. */
function isLongRunning({ startDate, endDate }, today) {
  return startDate < today && countDaysBetween(startDate, endDate) > MAX_FEATURED_DAY_COUNT;
}

/** The soonest of the sorted `occurrences`, except one that would hold the card for weeks. */
export function findFeaturedOccurrence(occurrences, today) {
  return occurrences.find(
    (occurrence) => isScheduled(occurrence) && !isLongRunning(occurrence, today),
  );
}
