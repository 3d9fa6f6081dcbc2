import { isDeepStrictEqual } from 'node:util';
import { scheduleFanOut } from '../notifications/fanOut.js';
import { insertEventChanges } from './changeRepository.js';
import { diffEvents, isAgendaSessionField } from './diff.js';
import {
  applyRow,
  extractResolvedSchedule,
  hasSameTimes,
  isRowCancelled,
  isRowUpcoming,
} from './occurrenceRows.js';

/** The `oldValue` or `newValue` of a change record. */
function summarizeOccurrence(event, row) {
  const { title, visibility, venue, agendaSessions } = applyRow(event, row);
  const status = isRowCancelled(row) ? 'cancelled' : 'scheduled';
  return { title, visibility, status, venue, agendaSessions, ...extractResolvedSchedule(row) };
}

function createChange(type, row, values) {
  const { id: occurrenceId, eventId, calendarId } = row;
  return { id: crypto.randomUUID(), type, calendarId, eventId, occurrenceId, ...values };
}

/** True if a session that exists on both sides of `changes` differs in one of `properties`. */
function hasAgendaSessionChange(changes, properties) {
  return changes
    .filter(({ field, from, to }) => isAgendaSessionField(field) && from && to)
    .some(({ from, to }) => properties.some((name) => !isDeepStrictEqual(from[name], to[name])));
}

function listChangeTypes(oldValue, newValue, isCorrection) {
  if (newValue.status === 'cancelled') return oldValue.status === 'cancelled' ? [] : ['cancelled'];
  const changes = diffEvents(oldValue, newValue);
  const hasNewTimes =
    !hasSameTimes(oldValue, newValue) ||
    hasAgendaSessionChange(changes, ['startDate', 'startTime', 'endDate', 'endTime']);
  const hasNewVenue =
    changes.some(({ field }) => field === 'venue') || hasAgendaSessionChange(changes, ['venue']);

  return [
    oldValue.status === 'cancelled' && 'restored',
    hasNewTimes && (isCorrection ? 'corrected' : 'rescheduled'),
    hasNewVenue && 'venueChanged',
  ].filter(Boolean);
}

/** A new event has one record, which names its next date. */
export function describeCreation({ event, rows }, now) {
  const row = rows.find((candidate) => isRowUpcoming(candidate, now)) ?? rows.at(-1);
  return createChange('created', row, { newValue: summarizeOccurrence(event, row) });
}

/** Returns the records for the row `before` of `oldEvent` becoming the row `after` of `event`. */
export function describeUpdate({ oldEvent, event, before, after, isCorrection = false }) {
  const oldValue = summarizeOccurrence(oldEvent, before);
  const newValue = summarizeOccurrence(event, after);
  return listChangeTypes(oldValue, newValue, isCorrection).map((type) =>
    createChange(type, after, { oldValue, newValue }),
  );
}

export function describeDeletion(event, row) {
  const oldValue = summarizeOccurrence(event, row);
  const { participantIds, goingUserIds } = row;
  return createChange('deleted', row, { oldValue, participantIds, goingUserIds });
}

/** The only writer of change records. `changes` were made together and share one batch id. */
export async function recordChanges(client, caller, changes) {
  if (changes.length === 0) return;
  const batchId = crypto.randomUUID();
  await insertEventChanges(client, caller, { batchId, changes });
  await scheduleFanOut(client, batchId);
}
