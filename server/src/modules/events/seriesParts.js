// An edit with scope "following" divides a series into parts: events that share a `seriesId`.
import { isDeepStrictEqual } from 'node:util';
import { addDays, countDaysBetween } from '../../lib/time.js';
import { diffEvents } from './diff.js';
import { isRowUpcoming, listEventRows, OVERRIDABLE_FIELDS } from './occurrenceRows.js';
import { listOtherRepeatingParts } from './repository.js';

const SHARED_FIELDS = [...OVERRIDABLE_FIELDS, 'visibility'];

/** Lists the other parts of the series that an action on `event` with `scope` also applies to. */
export async function listCoveredParts(client, { userId }, event, scope = 'all') {
  if (!event.seriesId || !event.rrule || scope === 'this') return [];
  const parts = await listOtherRepeatingParts(client, { event, userId });
  return scope === 'all' ? parts : parts.filter(({ startDate }) => startDate > event.startDate);
}

/** Returns the times, zone and length of `event`, for a start on `startDate`. */
function extractTimes(event, startDate) {
  const { allDay, startTime, endTime, timeZone } = event;
  const endDate = addDays(startDate, countDaysBetween(event.startDate, event.endDate));
  return { allDay, startTime, endDate, endTime, timeZone };
}

/**
 * Returns the fields that `part` takes over when another part changes from `before` to `after`.
 * Its rule and start date are its own, and an event that stops repeating leaves the series.
 */
export function getSharedChanges(part, before, after) {
  if (!after.rrule) return {};

  const [oldTimes, newTimes] = [before, after].map((event) => extractTimes(event, part.startDate));
  const entries = diffEvents(before, after)
    .filter(({ field }) => SHARED_FIELDS.includes(field))
    .map(({ field }) => [field, after[field]]);
  // What was entered for members only must not appear on a public part.
  const hasPrivateContent = entries.length > 0 && after.visibility === 'members';
  return {
    ...Object.fromEntries(entries),
    ...(hasPrivateContent && { visibility: 'members' }),
    ...(!isDeepStrictEqual(oldTimes, newTimes) && newTimes),
  };
}

/** Lists the unfinished `parts` whose days stay although those of `before` change in `after`. */
export function listRetainedRules({ parts, seriesRows, before, after, now }) {
  if (before.rrule === after.rrule && before.startDate === after.startDate) return [];
  return parts.flatMap((part) => {
    const nextRow = listEventRows(part, seriesRows).find((row) => isRowUpcoming(row, now));
    return nextRow ? [{ nextDate: nextRow.startDate, rrule: part.rrule }] : [];
  });
}
