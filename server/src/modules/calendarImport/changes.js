import { formatVenue } from '../../lib/text.js';
import { overlapsRange } from './parser/series.js';

const getTimesKey = ({ startsAt, endsAt }) => `${Date.parse(startsAt)}/${Date.parse(endsAt)}`;

/** A value that only the calendar has, such as a cancellation or an added venue, is no difference. */
function listDifferences(row, fileOccurrence) {
  if (row.status === 'cancelled') return [];
  if (!fileOccurrence) return ['schedule'];

  const { status, title, venue } = fileOccurrence;
  if (status === 'cancelled') return ['cancellation'];
  return [
    title && title !== row.title && 'title',
    venue && formatVenue(venue) !== formatVenue(row.venue) && 'venue',
  ].filter(Boolean);
}

/**
 * Compares `draft` with the occurrence `rows` that an earlier import of it created. Returns an item
 * of `changedEvents`, or null if they agree within `range`.
 */
export function findChangedEvent({ sourceKey, occurrences }, rows, range) {
  const occurrencesByTimes = new Map(occurrences.map((item) => [getTimesKey(item), item]));
  const changes = rows
    .filter((row) => overlapsRange(row, range))
    .map((row) => ({ row, names: listDifferences(row, occurrencesByTimes.get(getTimesKey(row))) }))
    .filter(({ names }) => names.length > 0);

  const storedTimes = new Set(rows.map(getTimesKey));
  const addedOccurrence = occurrences
    .filter(
      ({ status, startDate }) => status === 'scheduled' && startDate <= rows.at(-1).expandedUntil,
    )
    .find((occurrence) => !storedTimes.has(getTimesKey(occurrence)));
  if (addedOccurrence) {
    const nextRow = rows.find(({ startDate }) => startDate >= addedOccurrence.startDate);
    changes.push({ row: nextRow ?? rows.at(-1), names: ['schedule'] });
  }
  if (changes.length === 0) return null;

  const { id: occurrenceId, title, startDate } = changes[0].row;
  const differences = [...new Set(changes.flatMap(({ names }) => names))];
  return { sourceKey, occurrenceId, title, startDate, differences };
}
