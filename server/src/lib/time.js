import { Temporal } from 'temporal-polyfill';
import { BadRequestError } from './errors.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function isTimeZone(name) {
  // PostgreSQL and Temporal disagree on the meaning of offsets and abbreviations.
  if (!/^(UTC|[A-Za-z]+\/[\w/+-]+)$/.test(name)) return false;
  try {
    new Temporal.ZonedDateTime(0n, name);
    return true;
  } catch {
    return false;
  }
}

export function addMilliseconds(instant, milliseconds) {
  return new Date(instant.getTime() + milliseconds);
}

/** Returns the YYYY-MM-DD date of the Date `instant` in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDate()
    .toString();
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(date, monthCount) {
  return Temporal.PlainDate.from(date).add({ months: monthCount }).toString();
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the seconds from the Date `now` until the ISO instant `endsAt`, rounded up. */
export function countSecondsUntil(endsAt, now) {
  return Math.ceil((Date.parse(endsAt) - now) / 1000);
}

export function requireValidDateRange({ fromDate, toDate }) {
  if (toDate < fromDate) {
    const message = `toDate ${toDate} is before fromDate ${fromDate}`;
    throw new BadRequestError('INVALID_DATE_RANGE', message, { field: 'toDate' });
  }
}
