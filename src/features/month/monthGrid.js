import { addDaysToDate, getMonthEnd, listDates, parseDate } from '../../lib/dates';
import { sortOccurrences } from '../occurrences/dayRows';
import { getLastDate } from '../occurrences/schedule';

/** Returns the Sunday-to-Saturday weeks that cover the month, each a list of seven dates. */
export function listMonthWeeks(monthStart) {
  const monthEnd = getMonthEnd(monthStart);
  const dates = listDates(
    addDaysToDate(monthStart, -parseDate(monthStart).getDay()),
    addDaysToDate(monthEnd, 6 - parseDate(monthEnd).getDay()),
  );
  return Array.from({ length: dates.length / 7 }, (_, index) =>
    dates.slice(index * 7, index * 7 + 7),
  );
}

/** Maps each date of the month to its occurrences. A multi-day one is listed on each of its days. */
export function groupOccurrencesByDate(occurrences, monthStart) {
  const monthEnd = getMonthEnd(monthStart);
  const monthOccurrences = sortOccurrences(
    occurrences.filter(({ startDate, endDate }) => startDate <= monthEnd && endDate >= monthStart),
  );
  return new Map(
    listDates(monthStart, monthEnd).map((date) => [
      date,
      monthOccurrences.filter(
        (occurrence) => occurrence.startDate <= date && getLastDate(occurrence) >= date,
      ),
    ]),
  );
}
