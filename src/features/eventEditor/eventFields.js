// `fields` is the form's state, and also the request body that publishes it.
import { deduplicateById } from '../../lib/collections';
import { addDaysToDate, countDaysBetween } from '../../lib/dates';

const DEFAULT_TIMES = { startTime: '19:00', endTime: '20:30' };
const DEFAULT_AGENDA_SESSION_MS = 60 * 60 * 1000;

const extractVenue = (venue) => ({ name: venue?.name ?? '', address: venue?.address ?? '' });

function extractAgendaSession({ id, title, startDate, startTime, endDate, endTime, venue }) {
  return { id, title, startDate, startTime, endDate, endTime, venue: extractVenue(venue) };
}

// Wall-clock values are read as UTC, where arithmetic has no offset changes.
const parseWallClock = (date, time) => Date.parse(`${date}T${time ?? '00:00'}:00Z`);
const parseStart = ({ startDate, startTime }) => parseWallClock(startDate, startTime);

export function getDurationMs(schedule) {
  return parseWallClock(schedule.endDate, schedule.endTime) - parseStart(schedule);
}

const sortAgendaSessions = (sessions) =>
  [...sessions].sort((a, b) => parseStart(a) - parseStart(b));

/** Returns the form's fields for an event or an occurrence. */
export function extractFields(event) {
  return {
    title: event.title,
    type: event.type,
    allDay: event.allDay,
    startDate: event.startDate,
    startTime: event.startTime,
    endDate: event.endDate,
    endTime: event.endTime,
    timeZone: event.timeZone,
    rrule: event.rrule ?? null,
    venue: extractVenue(event.venue),
    description: event.description ?? '',
    visibility: event.visibility,
    posterUrl: event.posterUrl ?? null,
    posterDescription: event.posterDescription ?? '',
    agendaSessions: sortAgendaSessions(event.agendaSessions ?? []).map(extractAgendaSession),
  };
}

export function createBlankFields({ timeZone }, today) {
  const date = addDaysToDate(today, 1);
  return extractFields({
    title: '',
    type: 'meeting',
    allDay: false,
    startDate: date,
    endDate: date,
    ...DEFAULT_TIMES,
    timeZone,
    visibility: 'public',
  });
}

function createTimes({ startDate, startTime }, durationMs) {
  const end = new Date(parseWallClock(startDate, startTime) + durationMs).toISOString();
  return {
    startDate,
    startTime,
    endDate: end.slice(0, 10),
    endTime: startTime && end.slice(11, 16),
  };
}

/** Returns the changes that move the start and keep the event's length. */
export function moveStart(schedule, startChanges) {
  return createTimes({ ...schedule, ...startChanges }, Math.max(0, getDurationMs(schedule)));
}

/** Returns the changes that turn all-day on or off. Times are kept, for turning it off again. */
export function switchAllDay(schedule, allDay) {
  return allDay || schedule.startTime ? { allDay } : { allDay, ...DEFAULT_TIMES };
}

/** A new session starts when the last one ends, or else with the event. */
export function createAgendaSession(fields, id) {
  const lastSession = fields.agendaSessions.at(-1);
  const start = lastSession
    ? { startDate: lastSession.endDate, startTime: lastSession.endTime }
    : { startDate: fields.startDate, startTime: fields.startTime ?? DEFAULT_TIMES.startTime };
  return extractAgendaSession({ id, title: '', ...createTimes(start, DEFAULT_AGENDA_SESSION_MS) });
}

export function removeAgendaSession(sessions, sessionId) {
  return sessions.filter(({ id }) => id !== sessionId);
}

export function upsertAgendaSession(sessions, session) {
  return sortAgendaSessions(deduplicateById([...sessions, session]));
}

/** Moves every session by the same number of days, so that the first is on `firstDate`. */
export function moveAgendaSessions(sessions, firstDate) {
  const dayCount = countDaysBetween(sessions[0].startDate, firstDate);
  return sessions.map((session) => ({
    ...session,
    startDate: addDaysToDate(session.startDate, dayCount),
    endDate: addDaysToDate(session.endDate, dayCount),
  }));
}
