import { getGroupEdges, groupBy } from '../../lib/collections';
import { countDaysBetween } from '../../lib/dates';

const getSortKey = ({ startDate, allDay, startsAt, id }) =>
  `${startDate}${allDay ? 0 : 1}${startsAt}${id}`;

/** Orders by the event's own date, then all-day first, then by instant. */
export function sortOccurrences(occurrences) {
  return occurrences
    .map((occurrence) => ({ occurrence, sortKey: getSortKey(occurrence) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ occurrence }) => occurrence);
}

function formatDistanceInDays(dayCount) {
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount < 14) return `In ${dayCount} days`;
  if (dayCount < 60) return `In ${Math.round(dayCount / 7)} weeks`;
  return `In ${Math.round(dayCount / 30)} months`;
}

/** Returns a day header and that day's occurrences as rows of an OccurrenceListScreen. */
export function createDayRows({ date, note, occurrences }) {
  return [
    { type: 'day', key: date, date, note },
    ...occurrences.map((occurrence, index) => ({
      type: 'occurrence',
      key: occurrence.id,
      date,
      occurrence,
      ...getGroupEdges(occurrences, index),
    })),
  ];
}

/** Groups sorted occurrences by start date. One that is already under way is listed under today. */
export function createUpcomingRows(occurrences, today) {
  const groups = groupBy(occurrences, ({ startDate }) => (startDate < today ? today : startDate));
  return [...groups].flatMap(([date, group]) =>
    createDayRows({
      date,
      note: formatDistanceInDays(countDaysBetween(today, date)),
      occurrences: group,
    }),
  );
}
