// A `Repeat` is the editor's form of an RRULE. It only converts text; the server expands rules.
import { parseDate } from '../../lib/dates';

export const WEEKDAY_NAMES = {
  SU: 'Sunday',
  MO: 'Monday',
  TU: 'Tuesday',
  WE: 'Wednesday',
  TH: 'Thursday',
  FR: 'Friday',
  SA: 'Saturday',
};
const WEEKDAYS = Object.keys(WEEKDAY_NAMES);
export const ORDINAL_NAMES = new Map([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [5, '5th'],
  [-1, 'Last'],
]);
export const MONTH_NAMES = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
];
export const FREQUENCY_UNITS = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };

const MONTHS = MONTH_NAMES.map((_, index) => index + 1);

/**
 * @typedef {object} Repeat
 * @property {keyof FREQUENCY_UNITS} frequency
 * @property {number} interval
 * @property {string[]} weekdays Empty where the start date decides.
 * @property {number[]} ordinals Weeks of the month, with -1 for the last.
 * @property {number[]} skippedMonths 1 to 12.
 * @property {string | null} untilDate
 * @property {number | null} count
 */

const DEFAULT_REPEAT = {
  interval: 1,
  weekdays: [],
  ordinals: [],
  skippedMonths: [],
  untilDate: null,
  count: null,
};

/** The weekday of `date`, and which of those in its month it is. */
export function getWeekdayPattern(date) {
  const day = parseDate(date);
  const ordinal = Math.ceil(day.getDate() / 7);
  return { weekdays: [WEEKDAYS[day.getDay()]], ordinals: [ordinal === 5 ? -1 : ordinal] };
}

/** @returns {Repeat} */
export function createRepeat(frequency, startDate) {
  const { weekdays, ordinals } = getWeekdayPattern(startDate);
  if (frequency === 'WEEKLY') return { ...DEFAULT_REPEAT, frequency, weekdays };
  if (frequency === 'MONTHLY') return { ...DEFAULT_REPEAT, frequency, weekdays, ordinals };
  return { ...DEFAULT_REPEAT, frequency };
}

const sortWeekdays = (weekdays) => WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
const sortOrdinals = (ordinals) =>
  [...ORDINAL_NAMES.keys()].filter((ordinal) => ordinals.includes(ordinal));

function listDayValues({ frequency, weekdays, ordinals }) {
  if (frequency === 'WEEKLY') return sortWeekdays(weekdays);
  if (frequency !== 'MONTHLY') return [];
  return sortOrdinals(ordinals).flatMap((ordinal) =>
    sortWeekdays(weekdays).map((weekday) => `${ordinal}${weekday}`),
  );
}

/** @param {Repeat} repeat */
export function formatRule(repeat) {
  const { frequency, interval, skippedMonths, untilDate, count } = repeat;
  const skipsMonths = frequency !== 'YEARLY' && skippedMonths.length > 0;
  const parts = {
    FREQ: frequency,
    INTERVAL: interval > 1 && interval,
    BYDAY: listDayValues(repeat).join(','),
    BYMONTH: skipsMonths && MONTHS.filter((month) => !skippedMonths.includes(month)).join(','),
    UNTIL: untilDate?.replaceAll('-', ''),
    COUNT: count,
  };
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map((entry) => entry.join('='))
    .join(';');
}

function splitRule(rrule) {
  return rrule.split(';').map((part) => part.split('='));
}

/** The first day of the week (WKST) only decides which weekdays share a skipped week. */
function dependsOnWeekStart({ frequency, interval, weekdays }) {
  return frequency === 'WEEKLY' && interval > 1 && weekdays.length > 1;
}

/** Returns text that is equal for rules that differ only in order or in redundant parts. */
function canonicalizeRule(rrule, repeat) {
  return splitRule(rrule)
    .filter(([name]) => name !== 'WKST' || dependsOnWeekStart(repeat))
    .map(([name, value]) => `${name}=${value.split(',').sort()}`)
    .filter((part) => part !== 'INTERVAL=1' && part !== 'WKST=MO')
    .sort()
    .join(';');
}

/** Returns the Repeat of `rrule`, or null if the editor's controls cannot express it. */
export function parseRule(rrule) {
  const { FREQ, INTERVAL = 1, BYDAY, BYMONTH, UNTIL, COUNT } = Object.fromEntries(splitRule(rrule));
  const dayValues = BYDAY?.split(',') ?? [];
  const months = BYMONTH?.split(',').map(Number) ?? MONTHS;

  const repeat = {
    frequency: FREQ,
    interval: Number(INTERVAL),
    weekdays: sortWeekdays(dayValues.map((value) => value.slice(-2))),
    ordinals: sortOrdinals(dayValues.map((value) => Number(value.slice(0, -2)))),
    skippedMonths: MONTHS.filter((month) => !months.includes(month)),
    untilDate: UNTIL?.replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3') ?? null,
    count: COUNT ? Number(COUNT) : null,
  };
  const isEquivalent =
    canonicalizeRule(formatRule(repeat), repeat) === canonicalizeRule(rrule, repeat);
  return isEquivalent ? repeat : null;
}

/** A rule that repeats on the weekday of `oldStartDate` follows the start to `newStartDate`. */
export function moveRuleStart(rrule, oldStartDate, newStartDate) {
  const repeat = rrule && parseRule(rrule);
  if (!repeat || oldStartDate === newStartDate) return rrule;

  const formatRuleFrom = (date) => formatRule({ ...repeat, ...getWeekdayPattern(date) });
  return formatRuleFrom(oldStartDate) === formatRule(repeat) ? formatRuleFrom(newStartDate) : rrule;
}
