import { addDays } from '../../lib/time.js';

const getDateKey = (date) => date;
const getWeekKey = (date) => addDays(date, -new Date(date).getUTCDay());
const getMonthKey = (date) => date.slice(0, 7);
const getConstantKey = () => 'any';

/** Pairs stored rows with expected schedules, in order, where `getKey` maps their dates alike. */
function pairByKey({ pairs, stored, expected }, getKey) {
  const candidatesByKey = new Map();
  for (const schedule of expected) {
    const key = getKey(schedule.recurrenceDate);
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, []);
    candidatesByKey.get(key).push(schedule);
  }

  const newPairs = [];
  const unpairedRows = [];
  for (const row of stored) {
    const schedule = candidatesByKey.get(getKey(row.recurrenceDate))?.shift();
    if (schedule) newPairs.push({ row, schedule });
    else unpairedRows.push(row);
  }
  return {
    pairs: [...pairs, ...newPairs],
    stored: unpairedRows,
    expected: [...candidatesByKey.values()].flat(),
  };
}

/**
 * Plans how an event's stored occurrence rows become its expected schedules. Both lists are in
 * `recurrenceDate` order. Rows of a series that have ended keep their times; the others keep their
 * date where the rule still produces it, and otherwise pair up within their week, then their month.
 * A one-off event's row follows it to any date.
 */
export function planOccurrenceChanges({ stored, expected, wasSeries, isSeries, now }) {
  const hasEnded = ({ endsAt }) => Date.parse(endsAt) <= now;
  const frozenRows = wasSeries || isSeries ? stored.filter(hasEnded) : [];
  const frozenDates = new Set(frozenRows.map((row) => row.recurrenceDate));
  const storedDates = new Set(stored.map((row) => row.recurrenceDate));

  const isOpen = ({ recurrenceDate }) => !frozenDates.has(recurrenceDate);
  const isNewPastDate = (schedule) =>
    isSeries && hasEnded(schedule) && !storedDates.has(schedule.recurrenceDate);

  const keyFunctions = [getDateKey, getWeekKey, getMonthKey];
  if (!wasSeries || !isSeries) keyFunctions.push(getConstantKey);

  const result = keyFunctions.reduce(pairByKey, {
    pairs: [],
    stored: stored.filter(isOpen),
    expected: expected.filter((schedule) => isOpen(schedule) && !isNewPastDate(schedule)),
  });

  return {
    updates: result.pairs.map(({ row, schedule }) => ({ id: row.id, ...schedule })),
    inserts: result.expected,
    droppedIds: result.stored.map((row) => row.id),
  };
}
