import { BadRequestError } from '../../lib/errors.js';
import { expandEvent, getHorizonDate, listRecurrenceDates } from '../recurrence/expansion.js';
import { pairOccurrences } from '../recurrence/reconcile.js';
import { createRuleError } from '../recurrence/rules.js';
import {
  createRow,
  extractResolvedSchedule,
  markRescheduled,
  overrideRow,
} from './occurrenceRows.js';
import { resolveEditedFields } from './targets.js';

/**
 * @typedef {object} UpdatePlan
 * @property {object} event The event that the edited rows belong to afterwards.
 * @property {{ before: object, after: object }[]} updates
 * @property {object[]} inserts
 * @property {object[]} deletions
 */

function planDateUpdate({ event, row }, edited) {
  const after = overrideRow(event, row, edited);
  return { event, updates: [{ before: row, after }], inserts: [], deletions: [] };
}

/** Puts `row` on the date of `schedule`. A date of a series keeps what was changed for it alone. */
function assignSchedule(event, row, schedule) {
  const assignedRow = { ...row, ...schedule, isDropped: false, isMoved: false, overrides: null };
  if (!event.rrule || !(row.isMoved || row.overrides)) return assignedRow;

  const ownSchedule = extractResolvedSchedule(row.isMoved ? row : schedule);
  return overrideRow(event, assignedRow, { ...event, ...row.overrides, ...ownSchedule });
}

function planEventUpdate({ oldEvent, event, rows, now }) {
  const { pairs, unpairedRows, newSchedules, frozenRows, excludedDates } = pairOccurrences({
    oldEvent,
    oldDates: listRecurrenceDates(oldEvent, event.expandedUntil),
    isSeries: event.rrule !== null,
    stored: rows,
    expected: expandEvent(event, event.expandedUntil),
    now,
  });
  const droppedRows = unpairedRows.filter(
    (row) => row.isCancelled || row.participantIds.length > 0,
  );
  const updates = [
    ...pairs.map(({ row, schedule }) => [row, assignSchedule(event, row, schedule)]),
    ...droppedRows.map((row) => [row, { ...row, isDropped: true }]),
    ...frozenRows.map((row) => [row, row]),
  ].map(([before, after]) => ({ before, after: { ...after, eventId: event.id } }));

  // A date that was moved to a start which the rule now produces stands for that start.
  const takenStarts = new Set(updates.map(({ after }) => !after.isDropped && after.startsAt));
  const inserts = newSchedules
    .filter(({ startsAt }) => !takenStarts.has(startsAt))
    .map((schedule) => createRow(event, schedule));
  if (updates.length + inserts.length === 0) {
    throw createRuleError('RULE_HAS_NO_DATES', event.rrule, 'leaves the event without a date');
  }

  const deletions = unpairedRows.filter((row) => !droppedRows.includes(row));
  return { event: { ...event, excludedDates }, updates, inserts, deletions };
}

function planSplit({ snapshot, row, earlier }, rows, event, now) {
  if (event.startDate <= earlier.lastDate) {
    throw new BadRequestError(
      'START_OVERLAPS_EARLIER_DATES',
      `startDate is ${event.startDate}; scope "following" requires a date after ${earlier.lastDate}`,
      { field: 'startDate' },
    );
  }
  return planEventUpdate({
    oldEvent: snapshot,
    event: { ...event, id: crypto.randomUUID(), seriesId: event.seriesId ?? event.id },
    rows: listFollowingRows({ row, earlier }, rows),
    now,
  });
}

/** Lists the rows that a target with scope "following" covers. */
export function listFollowingRows({ row, earlier }, rows) {
  // Dropped dates between the two parts go with the part whose rule can produce them again.
  return rows.filter(({ recurrenceDate, isDropped }) =>
    isDropped ? recurrenceDate > earlier.lastDate : recurrenceDate >= row.recurrenceDate,
  );
}

function planScope(target, rows, edited, now) {
  if (target.scope === 'this') return planDateUpdate(target, edited);

  const event = { ...edited, expandedUntil: getHorizonDate(now) };
  return target.scope === 'following'
    ? planSplit(target, rows, event, now)
    : planEventUpdate({ oldEvent: target.event, event, rows, now });
}

/** Throws `errorCode` if `plan` gives a row the value of `property` that another row has. */
function requireDistinctValues({ updates, inserts, deletions }, storedRows, property, errorCode) {
  const writes = [...updates, ...inserts.map((after) => ({ after }))];
  const rowsById = new Map(storedRows.map((row) => [row.id, row]));
  for (const { after } of writes) rowsById.set(after.id, after);
  for (const { id } of deletions) rowsById.delete(id);
  const activeRows = [...rowsById.values()].filter((row) => !row.isDropped);

  for (const { before, after } of writes) {
    const value = after[property];
    const isNewValue = !after.isDropped && (before?.isDropped || before?.[property] !== value);
    if (isNewValue && activeRows.some((row) => row !== after && row[property] === value)) {
      throw new BadRequestError(errorCode, `The series would repeat ${property} ${value}`, {
        field: 'startDate',
        date: after.startDate,
      });
    }
  }
}

/**
 * Computes what saving `fields` on `target` does to `rows`, the event's stored occurrences.
 * `siblingRows` belong to the other parts of a split series.
 * @returns {UpdatePlan}
 */
export function planUpdate({ target, rows, siblingRows, fields, timeChange, now }) {
  const edited = resolveEditedFields(target.snapshot, fields, target.scope);
  const plan = planScope(target, rows, edited, now);

  const seriesRows = [...rows, ...siblingRows];
  requireDistinctValues(plan, seriesRows, 'recurrenceDate', 'SERIES_PARTS_OVERLAP');
  requireDistinctValues(plan, seriesRows, 'startsAt', 'START_TAKEN');
  const updates = plan.updates.map(({ before, after }) => ({
    before,
    after: markRescheduled(before, after, timeChange),
  }));
  return { ...plan, updates };
}
