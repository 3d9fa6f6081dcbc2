import { formatVenue } from '../../lib/text.js';
import { overlapsRange } from './parser/series.js';

const getTimesKey = ({ startsAt, endsAt }) => `${Date.parse(startsAt)}/${Date.parse(endsAt)}`;

/** A value that only the calendar has, such as a cancellation or an added venue, is no difference. */
function listDifferences(row, fileOccurrence) {
  if (row.status === 'cancelled') return [];
  if (!fileOccurrence) return ['removal'];

  const { status, title, venue } = fileOccurrence;
  if (status === 'cancelled') return ['cancellation'];
  return [
    getTimesKey(fileOccurrence) !== getTimesKey(row) && 'schedule',
    title && title !== row.title && 'title',
    venue && formatVenue(venue) !== formatVenue(row.venue) && 'venue',
  ].filter(Boolean);
}

/** Pairs each row with the file's occurrence at the same times, or else with the next unpaired one. */
function listChanges(fileOccurrences, rows, range) {
  const storedTimes = new Set(rows.map(getTimesKey));
  const { expandedUntil } = rows.at(-1);
  const occurrencesByTimes = new Map(fileOccurrences.map((item) => [getTimesKey(item), item]));
  const unpairedOccurrences = fileOccurrences
    .filter(({ status, startDate }) => status === 'scheduled' && startDate <= expandedUntil)
    .filter((occurrence) => !storedTimes.has(getTimesKey(occurrence)));

  const rowChanges = rows
    .filter((row) => overlapsRange(row, range))
    .map((row) => {
      const fileOccurrence =
        occurrencesByTimes.get(getTimesKey(row)) ?? unpairedOccurrences.shift();
      return { ...row, fileOccurrence, differences: listDifferences(row, fileOccurrence) };
    });
  const additions = unpairedOccurrences.map((fileOccurrence) => ({
    ...rows.at(-1),
    startDate: fileOccurrence.startDate,
    fileOccurrence,
    differences: ['addition'],
  }));
  return [...rowChanges, ...additions].filter(({ differences }) => differences.length > 0);
}

/**
 * Compares a draft with the occurrence `rows` that an earlier import of it created. Returns an item
 * of `changedEvents`, or null if they agree within `range`.
 */
export function findChangedEvent({ sourceKey, occurrences }, rows, range) {
  const changes = listChanges(occurrences, rows, range);
  if (changes.length === 0) return null;

  const { id: occurrenceId, title, startDate, differences, fileOccurrence = null } = changes[0];
  const dateCount = changes.length;
  return { sourceKey, occurrenceId, title, startDate, differences, fileOccurrence, dateCount };
}
