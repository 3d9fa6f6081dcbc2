import { addDaysToDate } from '../../lib/dates';

const DEFAULT_TIMES = { startTime: '19:00', endTime: '20:30' };
const EMPTY_VENUE = { name: '', address: '' };

export function createBlankFields({ timeZone }, today) {
  const date = addDaysToDate(today, 1);
  return {
    title: '',
    type: 'meeting',
    allDay: false,
    startDate: date,
    endDate: date,
    ...DEFAULT_TIMES,
    timeZone,
    rrule: null,
    venue: EMPTY_VENUE,
    description: '',
  };
}

export function extractFields(event) {
  const {
    title,
    type,
    allDay,
    startDate,
    startTime,
    endDate,
    endTime,
    timeZone,
    rrule,
    description,
  } = event;
  const { name, address } = event.venue ?? EMPTY_VENUE;
  return {
    title,
    type,
    allDay,
    startDate,
    startTime,
    endDate,
    endTime,
    timeZone,
    rrule,
    venue: { name, address },
    description,
  };
}

// Wall-clock values are read as UTC, where arithmetic has no offset changes.
const parseWallClock = (date, time) => Date.parse(`${date}T${time ?? '00:00'}:00Z`);

/** Returns the changes that move the start and keep the event's length. */
export function moveStart(schedule, startChanges) {
  const { startDate, startTime } = { ...schedule, ...startChanges };
  const lengthMs =
    parseWallClock(schedule.endDate, schedule.endTime) -
    parseWallClock(schedule.startDate, schedule.startTime);
  const end = new Date(parseWallClock(startDate, startTime) + Math.max(0, lengthMs)).toISOString();

  return {
    startDate,
    startTime,
    endDate: end.slice(0, 10),
    endTime: startTime && end.slice(11, 16),
  };
}

/** Returns the changes that turn all-day on or off. Times are kept, for turning it off again. */
export function switchAllDay(schedule, allDay) {
  return allDay || schedule.startTime ? { allDay } : { allDay, ...DEFAULT_TIMES };
}
