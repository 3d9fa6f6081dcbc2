import { createSearchFilter } from '../../lib/search';

const searchOccurrences = createSearchFilter(({ title, description, venue, calendarName }) =>
  [title, description, venue?.name, venue?.address, calendarName].join(' '),
);

export function filterOccurrences(occurrences, { type, search }) {
  const ofType = type ? occurrences.filter((occurrence) => occurrence.type === type) : occurrences;
  return searchOccurrences(ofType, search);
}
