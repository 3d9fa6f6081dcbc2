import { Temporal } from 'temporal-polyfill';
import { BadRequestError } from '../../lib/errors.js';
import { addDays, countDaysBetween } from '../../lib/time.js';

export const MAX_OCCURRENCE_DAY_COUNT = 366;

/**
 * @typedef {object} Schedule
 * @property {boolean} allDay
 * @property {string} startDate
 * @property {string | null} startTime
 * @property {string} endDate Inclusive.
 * @property {string | null} endTime
 * @property {string} timeZone
 */

/** @param {Schedule} schedule */
export function validateSchedule({ allDay, startDate, startTime, endDate, endTime }) {
  if (!allDay && !(startTime && endTime)) {
    const field = startTime ? 'endTime' : 'startTime';
    throw new BadRequestError('TIME_REQUIRED', `${field} is required unless allDay`, { field });
  }

  const start = allDay ? startDate : `${startDate} ${startTime}`;
  const end = allDay ? endDate : `${endDate} ${endTime}`;
  if (end < start) {
    throw new BadRequestError(
      'END_BEFORE_START',
      `endDate and endTime (${end}) are before startDate and startTime (${start})`,
      { field: 'endDate' },
    );
  }

  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount > MAX_OCCURRENCE_DAY_COUNT) {
    throw new BadRequestError(
      'EVENT_TOO_LONG',
      `startDate to endDate spans ${dayCount} days; the limit is ${MAX_OCCURRENCE_DAY_COUNT}`,
      { field: 'endDate' },
    );
  }
}

/** A wall-clock time inside the spring gap moves forward by the length of the gap. */
function resolveWallClock(date, time, timeZone) {
  const zoned = Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timeZone);
  const wallClock = zoned.toPlainDateTime().toString();
  return {
    date: wallClock.slice(0, 10),
    time: wallClock.slice(11, 16),
    instant: new Date(zoned.epochMilliseconds).toISOString(),
  };
}

/**
 * Returns `schedule` with the instants `startsAt` and `endsAt`.
 * @param {Schedule} schedule
 */
export function resolveSchedule({ allDay, startDate, startTime, endDate, endTime, timeZone }) {
  if (allDay) {
    return {
      allDay,
      timeZone,
      startDate,
      startTime: null,
      startsAt: resolveWallClock(startDate, '00:00', timeZone).instant,
      endDate,
      endTime: null,
      endsAt: resolveWallClock(addDays(endDate, 1), '00:00', timeZone).instant,
    };
  }

  const start = resolveWallClock(startDate, startTime, timeZone);
  const enteredEnd = resolveWallClock(endDate, endTime, timeZone);
  // The spring gap can move the start past the end.
  const end = enteredEnd.instant < start.instant ? start : enteredEnd;
  return {
    allDay,
    timeZone,
    startDate: start.date,
    startTime: start.time,
    startsAt: start.instant,
    endDate: end.date,
    endTime: end.time,
    endsAt: end.instant,
  };
}
