import { groupBy } from '../../lib/collections.js';
import { addDays, getLocalDate } from '../../lib/time.js';

const getDateKey = (date) => date;
const getWeekKey = (date) => addDays(date, -new Date(date).getUTCDay());
const getMonthKey = (date) => date.slice(0, 7);
const getConstantKey = () => 'any';
const compareDates = (a, b) => a.recurrenceDate.localeCompare(b.recurrenceDate);

function groupByKey(items, getKey) {
  return groupBy(items.toSorted(compareDates), (item) => getKey(item.recurrenceDate));
}

/** Pairs stored rows with expected schedules, in order, where `getKey` maps their dates alike. */
function pairByKey(state, getKey) {
  const schedulesByKey = groupByKey(state.expected, getKey);
  const pairs = [...state.pairs];
  const stored = [];

  for (const [key, rows] of groupByKey(state.stored, getKey)) {
    const schedules = schedulesByKey.get(key) ?? [];
    // A dropped row returns only on its own date.
    const eligibleRows = rows.filter((row) => !row.isDropped || getKey === getDateKey);
    // With too few schedules, a deleted date must not take one from a real row.
    const pairableRows =
      eligibleRows.length > schedules.length
        ? eligibleRows.filter((row) => !row.isExclusion)
        : eligibleRows;

    for (const row of rows) {
      const schedule = pairableRows.includes(row) && schedules.shift();
      if (schedule) pairs.push({ row, schedule });
      else stored.push(row);
    }
  }
  return { pairs, stored, expected: [...schedulesByKey.values()].flat() };
}

/** Deleted dates take part in pairing as rows, so that they follow the series to its new days. */
function listExclusions(excludedDates, oldDates) {
  const producedDates = new Set(oldDates);
  return excludedDates.map((recurrenceDate) => ({
    recurrenceDate,
    isExclusion: true,
    isDropped: !producedDates.has(recurrenceDate),
  }));
}

const hasEnded = ({ endsAt }, now) => Date.parse(endsAt) <= now;

function listFrozenRows({ oldEvent, isSeries, stored, now }) {
  const today = getLocalDate(now, oldEvent.timeZone);
  const isOneOffRow = (row) =>
    !oldEvent.rrule && !isSeries && row.recurrenceDate === oldEvent.startDate;
  const isPast = (row) => hasEnded(row, now) || (row.isMoved && row.recurrenceDate < today);
  return stored.filter((row) => isPast(row) && !isOneOffRow(row));
}

/**
 * Matches the `stored` occurrence rows of `oldEvent`, whose rule produced `oldDates`, with the
 * `expected` schedules. Past rows of a series are frozen. The others keep their date where the rule
 * still produces it, and otherwise pair up within their week, then their month. The row of a
 * one-off event follows it to any date.
 */
export function pairOccurrences({ oldEvent, oldDates, isSeries, stored, expected, now }) {
  const frozenRows = listFrozenRows({ oldEvent, isSeries, stored, now });
  const frozenDates = new Set(frozenRows.map((row) => row.recurrenceDate));
  const storedDates = new Set(stored.map((row) => row.recurrenceDate));

  const isOpen = ({ recurrenceDate }) => !frozenDates.has(recurrenceDate);
  const isNewPastDate = (schedule) =>
    isSeries && hasEnded(schedule, now) && !storedDates.has(schedule.recurrenceDate);

  const keyFunctions = [getDateKey, getWeekKey, getMonthKey];
  if (!oldEvent.rrule || !isSeries) keyFunctions.push(getConstantKey);

  const exclusions = isSeries ? listExclusions(oldEvent.excludedDates, oldDates) : [];
  const result = keyFunctions.reduce(pairByKey, {
    pairs: [],
    stored: [...stored.filter(isOpen), ...exclusions],
    expected: expected.filter((schedule) => isOpen(schedule) && !isNewPastDate(schedule)),
  });

  return {
    frozenRows,
    pairs: result.pairs.filter(({ row }) => !row.isExclusion),
    unpairedRows: result.stored.filter((row) => !row.isExclusion),
    newSchedules: result.expected,
    excludedDates: [
      ...result.pairs.filter(({ row }) => row.isExclusion).map(({ schedule }) => schedule),
      ...result.stored.filter((row) => row.isExclusion),
    ].map(({ recurrenceDate }) => recurrenceDate),
  };
}
