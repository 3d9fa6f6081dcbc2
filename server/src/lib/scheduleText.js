import { DAY_MS } from './time.js';

const FULL_DATE = { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' };
const SHORT_DATE = { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' };
const TIME = { hour: 'numeric', minute: '2-digit' };

// Creating a format costs far more than using it, and a digest uses one for every line.
const formatsByKey = new Map();

function getFormat(options, timeZone = 'UTC') {
  // Zone names are case-insensitive, and one entry per zone bounds the map.
  const key = JSON.stringify([options, timeZone.toLowerCase()]);
  if (!formatsByKey.has(key)) {
    formatsByKey.set(key, new Intl.DateTimeFormat('en-US', { ...options, timeZone }));
  }
  return formatsByKey.get(key);
}

/** Formats a YYYY-MM-DD date with Intl.DateTimeFormat `options`. */
export function formatDate(date, options = FULL_DATE) {
  return getFormat(options).format(new Date(date));
}

/** An event that only runs past midnight counts as one day. */
export function isMultiDay({ allDay, startDate, endDate, startsAt, endsAt }) {
  return allDay ? endDate > startDate : Date.parse(endsAt) - Date.parse(startsAt) >= DAY_MS;
}

export function formatDates(schedule) {
  const { startDate, endDate } = schedule;
  if (!isMultiDay(schedule)) return formatDate(startDate);
  return getFormat(SHORT_DATE).formatRange(new Date(startDate), new Date(endDate));
}

/** Gives the event's own time, with its zone unless that is `recipientTimeZone`. */
function getTimeFormat(timeZone, recipientTimeZone) {
  const timeZoneName = timeZone === recipientTimeZone ? undefined : 'short';
  return getFormat({ ...TIME, timeZoneName }, timeZone);
}

export function formatTimes(schedule, recipientTimeZone) {
  const { allDay, startDate, endDate, startsAt, endsAt, timeZone } = schedule;
  if (allDay) return 'All day';
  const timeFormat = getTimeFormat(timeZone, recipientTimeZone);
  const [start, end] = [new Date(startsAt), new Date(endsAt)];
  // The narrow spaces that Intl inserts almost vanish in Manrope.
  if (startDate === endDate) return timeFormat.formatRange(start, end).replace(/\s/g, ' ');
  return `Starts ${timeFormat.format(start)}, ends ${timeFormat.format(end)}`;
}

export const formatShortDate = (date) =>
  formatDate(date, { weekday: 'short', month: 'short', day: 'numeric' });

function formatTime(instant, timeZone, recipientTimeZone) {
  return getTimeFormat(timeZone, recipientTimeZone).format(new Date(instant)).replace(/\s/g, ' ');
}

export function formatStart({ allDay, startDate, startsAt, timeZone }, recipientTimeZone) {
  const date = formatShortDate(startDate);
  return allDay ? date : `${date}, ${formatTime(startsAt, timeZone, recipientTimeZone)}`;
}

export function formatEnd(schedule, recipientTimeZone) {
  const { endDate: startDate, endsAt: startsAt } = schedule;
  return formatStart({ ...schedule, startDate, startsAt }, recipientTimeZone);
}
