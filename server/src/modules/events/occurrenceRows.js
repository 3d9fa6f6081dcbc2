// Pure transformations of occurrence rows, as occurrenceRepository.js reads and writes them.
import { scheduleOccurrence } from '../recurrence/expansion.js';
import { resolveSchedule } from '../recurrence/schedule.js';
import { diffEvents } from './diff.js';

/** The fields, besides the schedule, that one date of a series can change. */
export const OVERRIDABLE_FIELDS = [
  'title',
  'type',
  'venue',
  'description',
  'posterUrl',
  'posterDescription',
];

const NOT_RESCHEDULED = {
  rescheduledFrom: null,
  rescheduledFromDate: null,
  rescheduledFromTime: null,
};

export function extractResolvedSchedule(row) {
  const { allDay, startDate, startTime, endDate, endTime, timeZone, startsAt, endsAt } = row;
  return { allDay, startDate, startTime, endDate, endTime, timeZone, startsAt, endsAt };
}

export const isRowCancelled = (row) => row.isCancelled || row.isDropped;

export const isRowUpcoming = (row, now) => !isRowCancelled(row) && Date.parse(row.endsAt) > now;

export const listEventRows = (event, rows) => rows.filter(({ eventId }) => eventId === event.id);

export function hasSameTimes(a, b) {
  return a.startsAt === b.startsAt && a.endsAt === b.endsAt;
}

export function createRow(event, schedule) {
  return {
    id: crypto.randomUUID(),
    eventId: event.id,
    calendarId: event.calendarId,
    ...schedule,
    ...NOT_RESCHEDULED,
    isCancelled: false,
    isDropped: false,
    isMoved: false,
    overrides: null,
  };
}

/** Returns the event's fields as they apply on the date of `row`. */
export function applyRow(event, row) {
  return { ...event, ...row.overrides, ...extractResolvedSchedule(row) };
}

/** Returns `row` with the values of `fields`, storing only those that differ from `event`. */
export function overrideRow(event, row, fields) {
  const seriesFields = { ...event, ...scheduleOccurrence(event, row.recurrenceDate) };
  const schedule = resolveSchedule(fields);
  const changes = diffEvents(seriesFields, { ...fields, ...schedule });
  const overrideEntries = changes
    .filter(({ field }) => OVERRIDABLE_FIELDS.includes(field))
    .map(({ field }) => [field, fields[field]]);

  return {
    ...row,
    ...schedule,
    isMoved: changes.some(({ field }) => field === 'schedule'),
    overrides: overrideEntries.length > 0 ? Object.fromEntries(overrideEntries) : null,
  };
}

/**
 * Returns the row `after` with the start that it moved from. With `timeChange` "correct", a row
 * that was already rescheduled keeps its earlier value.
 */
export function markRescheduled(before, after, timeChange) {
  if (before.startsAt === after.startsAt) return after;
  if (before.rescheduledFrom && timeChange === 'correct') {
    return before.rescheduledFrom === after.startsAt ? { ...after, ...NOT_RESCHEDULED } : after;
  }
  return {
    ...after,
    rescheduledFrom: before.startsAt,
    rescheduledFromDate: before.startDate,
    rescheduledFromTime: before.startTime,
  };
}
