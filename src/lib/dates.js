// A "date" is YYYY-MM-DD and a "time" is HH:mm, as in the API. Neither has a zone.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const MINUTE_MS = 60_000;

// No zone changes its offset on this date, so every time exists on it.
const TIME_REFERENCE_DATE = '2001-01-10';

export const parseDate = (date) => parseISO(date);
export const parseTime = (time) => parseISO(`${TIME_REFERENCE_DATE}T${time}`);

export const formatIsoDate = (instant) => format(instant, 'yyyy-MM-dd');
export const formatIsoTime = (instant) => format(instant, 'HH:mm');

export const formatDate = (date, pattern) => format(parseDate(date), pattern);
export const formatTime = (time) => format(parseTime(time), 'h:mm a');

/** Formats `date` with `pattern`, and appends the year unless it is the current one. */
export function formatDateWithYear(date, pattern) {
  const isCurrentYear = parseDate(date).getFullYear() === new Date().getFullYear();
  return formatDate(date, isCurrentYear ? pattern : `${pattern}, yyyy`);
}

/** "Jan 1 – Jun 30, 2027", or "Nov 15, 2026 – Mar 14, 2027". */
export function formatPeriod(startDate, endDate) {
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const start = formatDate(startDate, isSameYear ? 'MMM d' : 'MMM d, yyyy');
  return `${start} – ${formatDate(endDate, 'MMM d, yyyy')}`;
}

/** Formats an instant in the device's zone: "Mar 7, 4:12 PM". */
export function formatInstant(instant) {
  return `${formatDateWithYear(formatIsoDate(instant), 'MMM d')}, ${format(instant, 'h:mm a')}`;
}

export const addDaysToDate = (date, dayCount) => formatIsoDate(addDays(parseDate(date), dayCount));
export const addMonthsToDate = (date, monthCount) =>
  formatIsoDate(addMonths(parseDate(date), monthCount));
export const getMonthStart = (date) => `${date.slice(0, 7)}-01`;
export const getMonthEnd = (date) => formatIsoDate(endOfMonth(parseDate(date)));

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseDate(endDate), parseDate(startDate));
}

/** Lists the dates from `startDate` through `endDate`. */
export function listDates(startDate, endDate) {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDaysToDate(startDate, index));
}
