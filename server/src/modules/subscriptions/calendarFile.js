import ICAL from 'ical.js';
import { formatVenue } from '../../lib/text.js';
import { addDays } from '../../lib/time.js';

export const CALENDAR_CONTENT_TYPE = 'text/calendar; charset=utf-8';
const REFRESH_INTERVAL = 'PT1H';

// ical.js does not count the space that starts a continuation line towards the limit of 75 octets.
ICAL.foldLength = 74;

/** iCalendar text allows no control character but the tab, and ical.js escapes only "\n". */
function normalizeText(text) {
  return text.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/[^\P{Cc}\n\t]/gu, '');
}

function createTextProperty(name, text) {
  return text && [name, {}, 'text', normalizeText(text)];
}

function createInstantProperty(name, instant) {
  return [name, {}, 'date-time', `${instant.slice(0, 19)}Z`];
}

function listScheduleProperties({ allDay, startDate, endDate, startsAt, endsAt }) {
  if (allDay) {
    return [
      ['dtstart', {}, 'date', startDate],
      ['dtend', {}, 'date', addDays(endDate, 1)],
    ];
  }
  // DTEND must be later than DTSTART; without it, the event has no duration.
  return [
    createInstantProperty('dtstart', startsAt),
    endsAt > startsAt && createInstantProperty('dtend', endsAt),
  ];
}

function findFirstVenue({ venue, agendaSessions }) {
  return venue ?? agendaSessions?.find((session) => session.venue)?.venue;
}

// Google Calendar hides an event with STATUS:CANCELLED, so the title carries the cancellation.
function createEventComponent(occurrence, publicUrl) {
  const { id, version, updatedAt, title, status, description } = occurrence;
  const isCancelled = status === 'cancelled';
  const properties = [
    ['uid', {}, 'text', id],
    ['sequence', {}, 'integer', version],
    createInstantProperty('dtstamp', updatedAt),
    ...listScheduleProperties(occurrence),
    createTextProperty('summary', isCancelled ? `Cancelled: ${title}` : title),
    createTextProperty('location', formatVenue(findFirstVenue(occurrence))),
    createTextProperty('description', description),
    ['url', {}, 'uri', `${publicUrl}/occurrences/${id}`],
    isCancelled && ['transp', {}, 'text', 'TRANSPARENT'],
  ];
  return ['vevent', properties.filter(Boolean), []];
}

/** Returns an iCalendar file with one VEVENT per occurrence. Equal input gives equal text. */
export function writeCalendarFile({ name, occurrences, publicUrl }) {
  const properties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Trestle//Calendar//EN'],
    createTextProperty('x-wr-calname', name),
    ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
    ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
  ];
  const events = occurrences.map((occurrence) => createEventComponent(occurrence, publicUrl));
  return ICAL.stringify(['vcalendar', properties, events]);
}
