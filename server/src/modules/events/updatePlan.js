import { BadRequestError } from '../../lib/errors.js';
import { addDays } from '../../lib/time.js';
import {
  getHorizonDate,
  listRecurrenceDates,
  scheduleOccurrence,
} from '../recurrence/expansion.js';
import { pairOccurrences } from '../recurrence/reconcile.js';
import { createRuleError, listRuleDates } from '../recurrence/rules.js';
import { diffEvents } from './diff.js';
import {
  createRow,
  extractResolvedSchedule,
  hasSameTimes,
  listEventRows,
  markRescheduled,
  overrideRow,
} from './occurrenceRows.js';
import { getSharedChanges } from './seriesParts.js';

// A row pairs with a date of its own month at the latest.
const MAX_PAIRING_DAY_COUNT = 30;

/**
 * @typedef {object} UpdatePlan
 * @property {object} oldEvent
 * @property {object} event The event that the edited rows belong to afterwards.
 * @property {{ before: object, after: object }[]} updates
 * @property {object[]} inserts
 * @property {object[]} deletions
 */

function planDateUpdate({ event, row }, edited) {
  const after = overrideRow(event, row, edited);
  return { oldEvent: event, event, updates: [{ before: row, after }], inserts: [], deletions: [] };
}

/** Puts `row` on the date of `schedule`. A date of a series keeps what was changed for it alone. */
function assignSchedule(event, row, schedule) {
  const assignedRow = { ...row, ...schedule, isDropped: false, isMoved: false, overrides: null };
  if (!event.rrule || !(row.isMoved || row.overrides)) return assignedRow;

  const ownSchedule = extractResolvedSchedule(row.isMoved ? row : schedule);
  return overrideRow(event, assignedRow, { ...event, ...row.overrides, ...ownSchedule });
}

/** Returns the horizon, or a later date if an import has changed a date past the horizon. */
function getPairingEndDate({ expandedUntil }, rows) {
  const lastRow = rows.findLast((row) => row.isCancelled || row.isMoved || row.overrides);
  return lastRow?.recurrenceDate > expandedUntil
    ? addDays(lastRow.recurrenceDate, MAX_PAIRING_DAY_COUNT)
    : expandedUntil;
}

function planEventUpdate({ oldEvent, event, rows, now }) {
  const endDate = getPairingEndDate(event, rows);
  const listDates = (series, fromDate) =>
    series.rrule ? listRuleDates(series, fromDate, endDate) : [];
  const rowDates = new Set(listRecurrenceDates(event, event.expandedUntil));
  // A date past the horizon can keep or take over a row, but gets no new one.
  const pairingDates = new Set([...rowDates, ...listDates(event, addDays(event.expandedUntil, 1))]);

  const { pairs, unpairedRows, newSchedules, frozenRows, excludedDates } = pairOccurrences({
    oldEvent,
    oldDates: listDates(oldEvent, oldEvent.startDate),
    isSeries: event.rrule !== null,
    stored: rows,
    expected: [...pairingDates].map((date) => scheduleOccurrence(event, date)),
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
    .filter(
      ({ recurrenceDate, startsAt }) => rowDates.has(recurrenceDate) && !takenStarts.has(startsAt),
    )
    .map((schedule) => createRow(event, schedule));
  if (updates.length + inserts.length === 0) {
    throw createRuleError('RULE_HAS_NO_DATES', event.rrule, 'leaves the event without a date');
  }

  const deletions = unpairedRows.filter((row) => !droppedRows.includes(row));
  return { oldEvent, event: { ...event, excludedDates }, updates, inserts, deletions };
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

function planScope(target, seriesRows, edited, now) {
  if (target.scope === 'this') return planDateUpdate(target, edited);

  const rows = listEventRows(target.event, seriesRows);
  const event = { ...edited, expandedUntil: getHorizonDate(now) };
  return target.scope === 'following'
    ? planSplit(target, rows, event, now)
    : planEventUpdate({ oldEvent: target.event, event, rows, now });
}

/** Throws `errorCode` if `plans` give a row the value of `property` that another row has. */
function requireDistinctValues(plans, storedRows, property, errorCode) {
  const writes = plans.flatMap(({ updates, inserts }) => [
    ...updates,
    ...inserts.map((after) => ({ after })),
  ]);
  const rowsById = new Map(storedRows.map((row) => [row.id, row]));
  for (const { after } of writes) rowsById.set(after.id, after);
  for (const { id } of plans.flatMap(({ deletions }) => deletions)) rowsById.delete(id);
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

function markRescheduledRows(plan, timeChange) {
  const updates = plan.updates.map(({ before, after }) => ({
    before,
    after: markRescheduled(before, after, timeChange),
  }));
  return { ...plan, updates };
}

/** True if the plan changes the times of a date that was already rescheduled. */
export function hasRepeatedReschedule({ updates }) {
  return updates.some(
    ({ before, after }) => before.rescheduledFrom !== null && !hasSameTimes(before, after),
  );
}

export function narrowsVisibility({ oldEvent, event }) {
  return oldEvent.visibility === 'public' && event.visibility === 'members';
}

/**
 * Computes what saving `edited` on `target` does to `seriesRows`, the stored occurrences. `parts`
 * are the other parts of a split series that the edit covers.
 * @returns {UpdatePlan[]} The plan of `target`, and then one for each part that changes.
 */
export function planUpdate({ target, parts, seriesRows, edited, timeChange, now }) {
  const plans = [planScope(target, seriesRows, edited, now)];
  for (const part of parts) {
    const editedPart = { ...part, ...getSharedChanges(part, target.snapshot, edited) };
    const hasDates = listEventRows(part, seriesRows).length > 0;
    if (hasDates && diffEvents(part, editedPart).length > 0) {
      plans.push(planScope({ scope: 'all', event: part }, seriesRows, editedPart, now));
    }
  }

  requireDistinctValues(plans, seriesRows, 'recurrenceDate', 'SERIES_PARTS_OVERLAP');
  requireDistinctValues(plans, seriesRows, 'startsAt', 'START_TAKEN');
  return plans.map((plan) => markRescheduledRows(plan, timeChange));
}
