import {
  addDaysToDate,
  countDaysBetween,
  formatDate,
  formatDateWithYear,
  formatIsoDate,
  formatIsoTime,
  formatTime,
} from '../../lib/dates';
import { joinDetails } from '../../lib/text';

const EVENING_START_TIME = '17:00';

export const isScheduled = (occurrence) => occurrence.status === 'scheduled';

/** An all-day occurrence lasts through its last date in the device's zone. */
export function hasEnded(occurrence, now) {
  return occurrence.allDay
    ? occurrence.endDate < formatIsoDate(now)
    : Date.parse(occurrence.endsAt) <= now;
}

/** The last date that the occurrence takes up; one that ends at midnight ends the day before. */
export function getLastDate({ startDate, endDate, endTime }) {
  return endTime === '00:00' && endDate > startDate ? addDaysToDate(endDate, -1) : endDate;
}

/** False for an event that only runs past midnight. */
function isMultiDay({ allDay, startDate, startTime, endDate, endTime }) {
  if (startDate === endDate) return false;
  return allDay || countDaysBetween(startDate, endDate) > 1 || endTime >= startTime;
}

/** Returns the zone's abbreviation if the event's clock differs from the device's, else "". */
export function getZoneLabel({ allDay, startsAt, startTime, timeZone }) {
  if (allDay || !startsAt || formatIsoTime(startsAt) === startTime) return '';
  // The abbreviation ends the formatted text, as in "2027, PDT".
  const options = { timeZone, year: 'numeric', timeZoneName: 'short' };
  return new Intl.DateTimeFormat('en-US', options).format(new Date(startsAt)).split(/\s/).at(-1);
}

function appendZoneLabel(text, schedule) {
  return `${text} ${getZoneLabel(schedule)}`.trim();
}

/** "8:00 – 11:00 AM", "9:00 PM – 1:00 AM", or the start alone when both are equal. */
export function formatTimeRange({ startTime, endTime }) {
  const [start, end] = [formatTime(startTime), formatTime(endTime)];
  if (start === end) return start;
  const sharesPeriod = start.slice(-2) === end.slice(-2) && startTime < endTime;
  return `${sharesPeriod ? start.slice(0, -3) : start} – ${end}`;
}

function formatDateRange({ startDate, endDate }) {
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const end = formatDateWithYear(endDate, isSameMonth ? 'd' : 'MMM d');
  return `${formatDate(startDate, 'MMM d')} – ${end}`;
}

/** The times of a one-day event, or the dates of a longer one. */
export function formatTimeSummary(schedule) {
  if (!isMultiDay(schedule)) {
    return schedule.allDay ? 'All day' : appendZoneLabel(formatTimeRange(schedule), schedule);
  }
  if (schedule.agendaSessions) return formatDateRange(schedule);

  const start =
    !schedule.allDay && appendZoneLabel(`from ${formatTime(schedule.startTime)}`, schedule);
  return joinDetails(formatDateRange(schedule), start);
}

/** The time line of a card under the header of `date`. An overnight event only ends on its second. */
export function formatTimeOnDate(schedule, date) {
  const { startDate, endDate, endTime } = schedule;
  const isContinuation = date === endDate && date > startDate && !isMultiDay(schedule);
  if (!isContinuation) return formatTimeSummary(schedule);
  return appendZoneLabel(`Until ${formatTime(endTime)}`, schedule);
}

function formatStartDay({ startDate, startTime }, today) {
  const dayCount = countDaysBetween(today, startDate);
  if (dayCount === 0) return startTime >= EVENING_START_TIME ? 'Tonight' : 'Today';
  if (dayCount === 1) return 'Tomorrow';
  return formatDateWithYear(startDate, 'EEE, MMM d');
}

/** The date and start in one line: "Tonight · 7:00 PM", "Sat, Mar 13 · All day". */
export function formatStartSummary(schedule, today) {
  if (isMultiDay(schedule)) return formatTimeSummary(schedule);
  const time = schedule.allDay
    ? 'All day'
    : appendZoneLabel(formatTime(schedule.startTime), schedule);
  return joinDetails(formatStartDay(schedule, today), time);
}

/** The two lines of the detail's time row. */
export function formatFullSchedule(schedule) {
  const { allDay, startDate, startTime, endDate, endTime } = schedule;
  if (!isMultiDay(schedule)) {
    return {
      dates: formatDateWithYear(startDate, 'EEEE, MMMM d'),
      times: formatTimeSummary(schedule),
    };
  }
  return {
    dates: `${formatDate(startDate, 'EEE, MMM d')} – ${formatDateWithYear(endDate, 'EEE, MMM d')}`,
    times: allDay
      ? 'All day'
      : appendZoneLabel(`Starts ${formatTime(startTime)}, ends ${formatTime(endTime)}`, schedule),
  };
}

/** The start that a moved occurrence had before: "Saturday, March 13 at 10:00 AM". */
export function formatEarlierStart({ rescheduledFromDate, rescheduledFromTime }) {
  const date = formatDateWithYear(rescheduledFromDate, 'EEEE, MMMM d');
  return rescheduledFromTime ? `${date} at ${formatTime(rescheduledFromTime)}` : `${date}, all day`;
}
