import * as chrono from 'chrono-node/en';
import { addDays, addMonths } from '../../../lib/time.js';
import {
  createGlobalPattern,
  createPattern,
  DAY_PART,
  getWeekdayCode,
  WEEKDAY,
  WEEKDAY_CODES,
} from './patterns.js';

// A schedule pasted in mid-term starts with dates that have passed.
const RECENT_PAST_DAY_COUNT = 60;
const MAX_PAST_DAY_COUNT = 183;

const WEEKDAY_PATTERN = createPattern`\b${WEEKDAY}\b`;
const DAY_NAME_PATTERN = createGlobalPattern`\b(?:${WEEKDAY}|${DAY_PART}|this|next|coming|the|and|through|day|to[dnm]\w+|tmrw?)\b\.?|[(|)]`;
const YEAR_PATTERN = /\d{4}|'\d\d|\/\d+\/\d\d/;
const NUMERIC_PATTERN = /(?<![\d/.-])(\d\d?)([/.-])(\d\d?)/;

const getDateWeekday = (date) => WEEKDAY_CODES[new Date(date).getUTCDay()];

/** Returns null for a day that the month does not have, or a year that the API does not accept. */
function createDate(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCDate() === day && year >= 1900 && year < 2200;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

function parseComponents(text, referenceDate) {
  const reference = { instant: new Date(`${referenceDate}T12:00Z`), timezone: 0 };
  return chrono.parse(text, reference, { forwardDate: true })[0]?.start;
}

function chooseYear({ month, day, weekday }, { referenceDate, previousDate }) {
  const referenceYear = Number(referenceDate.slice(0, 4));
  const dates = [-1, 0, 1]
    .map((offset) => createDate(referenceYear + offset, month, day))
    .filter(Boolean);
  const nextDate = dates.find((date) => date >= referenceDate);
  const pastDate = dates.find(
    (date) => date < referenceDate && date >= addDays(referenceDate, -MAX_PAST_DAY_COUNT),
  );

  const isPastLikely = previousDate
    ? pastDate >= previousDate
    : pastDate >= addDays(referenceDate, -RECENT_PAST_DAY_COUNT);
  const candidates = (isPastLikely ? [pastDate, nextDate] : [nextDate, pastDate]).filter(Boolean);
  return candidates.find((date) => getDateWeekday(date) === weekday) ?? candidates[0] ?? null;
}

function resolveExplicitDate(mention, weekday, context) {
  const text = mention.text
    .replace(DAY_NAME_PATTERN, '')
    .replace(/^\W+|(?<=\d)T$/g, '')
    .replace(/'(\d\d)/, ' 20$1')
    .replace(/febuary/i, 'feb')
    .replace(/ +/g, ' ')
    .replace(NUMERIC_PATTERN, context.isDayFirst ? '$3$2$1' : '$&');
  const components = parseComponents(text, context.referenceDate);
  if (!components) return null;

  const month = components.get('month');
  const day = mention.day ?? components.get('day');
  return components.isCertain('year')
    ? createDate(components.get('year'), month, day)
    : chooseYear({ month, day, weekday }, context);
}

/** Returns the first date from `fromDate` that is the `day` of its month. */
function findDayOfMonth(day, fromDate) {
  const dates = [0, 1, 2].map((offset) => {
    const [year, month] = addMonths(fromDate, offset).split('-').map(Number);
    return createDate(year, month, day);
  });
  return dates.find((date) => date >= fromDate) ?? null;
}

function resolveRelativeDate({ text }, context) {
  const { weekStartText, previousDate } = context;
  const weekStart = weekStartText && resolveExplicitDate({ text: weekStartText }, null, context);
  const referenceDate = weekStart ?? context.referenceDate;
  const day = Number(text.match(/\d+/)?.[0]);
  if (day) return findDayOfMonth(day, previousDate ?? referenceDate);

  const spelledText = text
    .replace(/tonite/i, 'tonight')
    .replace(/tomorow/i, 'tomorrow')
    .replace(/coming |'s/gi, '')
    .replace(/weds\b/i, 'wed');
  const components = parseComponents(spelledText, referenceDate);
  if (!components) return null;
  return createDate(components.get('year'), components.get('month'), components.get('day'));
}

function resolveMention(mention, context) {
  const weekdayName = mention.day ? undefined : mention.text.match(WEEKDAY_PATTERN)?.[0];
  const weekday = weekdayName && getWeekdayCode(weekdayName);
  const date = mention.isRelative
    ? resolveRelativeDate(mention, context)
    : resolveExplicitDate(mention, weekday, context);
  return { date, hasWeekdayMismatch: Boolean(date && weekday && getDateWeekday(date) !== weekday) };
}

const resolveMentionFrom = (fromDate, mention, context) =>
  resolveMention(mention, { ...context, referenceDate: fromDate, previousDate: fromDate });

/** In "Dec 30 - Jan 2, 2029", the start is within the year before the end. */
function resolveStartMention({ start, end }, context) {
  const endDate =
    !start.isRelative && YEAR_PATTERN.test(end?.text) && resolveMention(end, context).date;
  if (!endDate) return resolveMention(start, context);

  return resolveMentionFrom(addDays(addMonths(endDate, -12), 1), start, context);
}

function resolveEndMention(mention, startDate, context) {
  // "Jul 30-1" ends in the next month.
  if (mention.day) return { date: findDayOfMonth(mention.day, startDate) };
  return resolveMentionFrom(startDate, mention, context);
}

/** True if the numeric dates among `ranges` are valid only with the day before the month. */
export function hasDayFirstDates(ranges) {
  const matches = ranges.map(({ start }) => start.text.match(NUMERIC_PATTERN)).filter(Boolean);
  return matches.some((match) => match[1] > 12) && matches.every((match) => match[3] <= 12);
}

/**
 * Returns `{ startDate, endDate, warnings }` for a pair of DateMentions.
 * @param {{ referenceDate: string, previousDate?: string, isDayFirst: boolean }} context
 */
export function resolveDateRange(range, context) {
  const start = resolveStartMention(range, context);
  const end = start.date && range.end ? resolveEndMention(range.end, start.date, context) : {};
  const warnings = [
    (start.hasWeekdayMismatch || end.hasWeekdayMismatch) && 'WEEKDAY_MISMATCH',
    start.date && context.isDayFirst && NUMERIC_PATTERN.test(range.start.text) && 'DAY_FIRST_DATE',
  ];
  return { startDate: start.date, endDate: end.date ?? null, warnings: warnings.filter(Boolean) };
}
