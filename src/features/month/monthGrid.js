import { addDaysToDate, getMonthEnd, listDates, parseDate } from '../../lib/dates';
import { sortOccurrences } from '../occurrences/dayRows';
import { getLastDate } from '../occurrences/schedule';

/** The Sunday and the Saturday that enclose the month. */
export function getGridRange(monthStart) {
  const monthEnd = getMonthEnd(monthStart);
  return {
    fromDate: addDaysToDate(monthStart, -parseDate(monthStart).getDay()),
    toDate: addDaysToDate(monthEnd, 6 - parseDate(monthEnd).getDay()),
  };
}

/** Returns the weeks of the month's grid, each a list of seven dates. */
export function listMonthWeeks(monthStart) {
  const { fromDate, toDate } = getGridRange(monthStart);
  const dates = listDates(fromDate, toDate);
  return Array.from({ length: dates.length / 7 }, (_, index) =>
    dates.slice(index * 7, index * 7 + 7),
  );
}

/** Maps each date of the month's grid to its occurrences. A multi-day one is on each of its days. */
export function groupOccurrencesByDate(occurrences, monthStart) {
  const { fromDate, toDate } = getGridRange(monthStart);
  const gridOccurrences = sortOccurrences(
    occurrences.filter(({ startDate, endDate }) => startDate <= toDate && endDate >= fromDate),
  );
  return new Map(
    listDates(fromDate, toDate).map((date) => [
      date,
      gridOccurrences.filter(
        (occurrence) => occurrence.startDate <= date && getLastDate(occurrence) >= date,
      ),
    ]),
  );
}

export function findNextEventDate(occurrencesByDate, afterDate) {
  return [...occurrencesByDate.keys()].find(
    (date) => date > afterDate && occurrencesByDate.get(date).length > 0,
  );
}
