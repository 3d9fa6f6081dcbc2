import { DAY_MS } from '../../lib/time.js';

const FULL_DATE = { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' };
const SHORT_DATE = { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' };
const TIME = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' };

const createFormat = (options, timeZone = 'UTC') =>
  new Intl.DateTimeFormat('en-US', { ...options, timeZone });

/** Formats a YYYY-MM-DD date with Intl.DateTimeFormat `options`. */
export function formatDate(date, options = FULL_DATE) {
  return createFormat(options).format(new Date(date));
}

/** An event that only runs past midnight counts as one day. */
export function isMultiDay({ allDay, startDate, endDate, startsAt, endsAt }) {
  return allDay ? endDate > startDate : Date.parse(endsAt) - Date.parse(startsAt) >= DAY_MS;
}

export function formatDates(schedule) {
  const { startDate, endDate } = schedule;
  if (!isMultiDay(schedule)) return formatDate(startDate);
  return createFormat(SHORT_DATE).formatRange(new Date(startDate), new Date(endDate));
}

/** The reader's zone is unknown, so times always name their own. */
export function formatTimes({ allDay, startDate, endDate, startsAt, endsAt, timeZone }) {
  if (allDay) return 'All day';
  const timeFormat = createFormat(TIME, timeZone);
  const [start, end] = [new Date(startsAt), new Date(endsAt)];
  // The narrow spaces that Intl inserts almost vanish in Manrope.
  if (startDate === endDate) return timeFormat.formatRange(start, end).replace(/\s/g, ' ');
  return `Starts ${timeFormat.format(start)}, ends ${timeFormat.format(end)}`;
}
