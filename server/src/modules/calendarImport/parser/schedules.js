import { Temporal } from 'temporal-polyfill';
import { dateSchema, timeSchema } from '../../../lib/schemas.js';
import { addDays } from '../../../lib/time.js';
import { validateSchedule } from '../../recurrence/schedule.js';

/**
 * @typedef {object} WallClock
 * @property {string} date
 * @property {string | null} time Null for a DATE value.
 * @property {string} timeZone
 */

/** Reads a jCal date or date-time, and drops its seconds. */
export function parseWallClock(text, tzid, { resolveZone, floatingZone }) {
  const date = dateSchema.parse(text.slice(0, 10));
  if (text.length === 10) return { date, time: null, timeZone: floatingZone };

  const time = timeSchema.parse(text.slice(11, 16));
  if (text.endsWith('Z')) return { date, time, timeZone: 'UTC' };
  return {
    date,
    time,
    timeZone: tzid ? resolveZone(tzid, Number(date.slice(0, 4))) : floatingZone,
  };
}

export function listWallClocks(component, propertyName, context) {
  return component.getAllProperties(propertyName).flatMap((property) => {
    const [, { tzid }, , ...values] = property.toJSON();
    return values
      .filter((text) => /^\d/.test(text))
      .map((text) => parseWallClock(text, tzid, context));
  });
}

const createZonedDateTime = ({ date, time, timeZone }) =>
  Temporal.PlainDateTime.from(`${date}T${time ?? '00:00'}`).toZonedDateTime(timeZone);

function createWallClock(zonedDateTime, timeZone) {
  const text = zonedDateTime.withTimeZone(timeZone).toPlainDateTime().toString();
  return { date: dateSchema.parse(text.slice(0, 10)), time: text.slice(11, 16), timeZone };
}

export function convertToZone(wallClock, timeZone) {
  if (!wallClock.time || wallClock.timeZone === timeZone) return wallClock;
  return createWallClock(createZonedDateTime(wallClock), timeZone);
}

export function addDuration(wallClock, duration) {
  return createWallClock(createZonedDateTime(wallClock).add(duration), wallClock.timeZone);
}

/** Returns the event's schedule fields from an iCalendar start and exclusive end. */
export function createSchedule(start, end) {
  const allDay = !start.time;
  const localEnd = allDay ? end : convertToZone(end, start.timeZone);
  const endsAtMidnight = (localEnd.time ?? '00:00') === '00:00';
  const schedule = {
    allDay,
    startDate: start.date,
    startTime: start.time,
    endDate:
      allDay && endsAtMidnight && end.date > start.date ? addDays(end.date, -1) : localEnd.date,
    endTime: allDay ? null : (localEnd.time ?? '00:00'),
    timeZone: start.timeZone,
  };
  validateSchedule(schedule);
  return schedule;
}

/** All-day entries, and entries in UTC that do not repeat, take `context.localZone`. */
export function readSchedule(component, context) {
  const [start] = listWallClocks(component, 'dtstart', context);
  const duration = component.getFirstPropertyValue('duration')?.toString();
  const end =
    listWallClocks(component, 'dtend', context)[0] ??
    (duration ? addDuration(start, duration) : start);

  // Outlook writes an all-day event as midnight to midnight, with a flag.
  const hasAllDayFlag = component.getFirstPropertyValue('x-microsoft-cdo-alldayevent') === 'TRUE';
  const isConverted = start.timeZone === 'UTC' && !component.hasProperty('rrule');
  const localStart = isConverted ? convertToZone(start, context.localZone) : start;
  return !start.time || (hasAllDayFlag && start.time === '00:00')
    ? createSchedule({ date: start.date, time: null, timeZone: context.localZone }, end)
    : createSchedule(localStart, end);
}

/** Returns `schedule` with the start `wallClock` and an unchanged length. */
export function moveSchedule(schedule, wallClock) {
  const { startDate, startTime, endDate, endTime, allDay, timeZone } = schedule;
  const { date, time } = allDay ? { date: wallClock.date } : convertToZone(wallClock, timeZone);
  const start = { date, time: time ?? startTime, timeZone };
  const duration = Temporal.PlainDateTime.from(`${startDate}T${startTime ?? '00:00'}`).until(
    allDay ? addDays(endDate, 1) : `${endDate}T${endTime}`,
  );
  return createSchedule(start, addDuration(start, duration));
}
