import { BadRequestError } from '../../lib/errors.js';
import { geocodeAddress } from '../places/service.js';
import { normalizeRule } from '../recurrence/rules.js';
import { resolveSchedule, validateSchedule } from '../recurrence/schedule.js';

function normalizeVenue(venue) {
  if (!venue?.name && !venue?.address) return null;

  const place = venue.address ? geocodeAddress(venue.address) : null;
  return {
    name: venue.name ?? '',
    address: venue.address ?? '',
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
  };
}

function normalizeAgendaSession(session, timeZone) {
  const { id = crypto.randomUUID(), title, startDate, startTime, endTime } = session;
  const times = { startDate, startTime, endDate: session.endDate ?? startDate, endTime };
  if (`${times.endDate} ${endTime}` < `${startDate} ${startTime}`) {
    throw new BadRequestError(
      'SESSION_END_BEFORE_START',
      `Agenda session "${title}" ends before its start at ${startDate} ${startTime}`,
      { field: 'agendaSessions' },
    );
  }
  const { startsAt, endsAt } = resolveSchedule({ ...times, allDay: false, timeZone });
  return { id, title, ...times, startsAt, endsAt, venue: normalizeVenue(session.venue) };
}

/** Sorts the sessions, and takes the event's start and end from them. */
function normalizeItinerary(fields) {
  if (fields.rrule) {
    throw new BadRequestError(
      'ITINERARY_CANNOT_REPEAT',
      `rrule is "${fields.rrule}"; expected null for an event with agendaSessions`,
      { field: 'rrule' },
    );
  }
  const agendaSessions = fields.agendaSessions
    .map((session) => normalizeAgendaSession(session, fields.timeZone))
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
  if (new Set(agendaSessions.map(({ id }) => id)).size < agendaSessions.length) {
    throw new BadRequestError('DUPLICATE_SESSION_ID', 'agendaSessions repeats an id', {
      field: 'agendaSessions',
    });
  }

  const { startDate, startTime } = agendaSessions[0];
  const { endDate, endTime } = agendaSessions.reduce((a, b) => (a.endsAt > b.endsAt ? a : b));
  return { ...fields, agendaSessions, allDay: false, startDate, startTime, endDate, endTime };
}

function normalizeSchedule(fields) {
  if (fields.agendaSessions?.length > 0) return normalizeItinerary(fields);
  const times = fields.allDay && { startTime: null, endTime: null };
  return { ...fields, ...times, agendaSessions: null };
}

/** Validates the rules that span several fields, and returns the event as it is stored. */
export function normalizeEvent(fields) {
  const event = normalizeSchedule(fields);
  validateSchedule(event);
  return {
    ...event,
    rrule: event.rrule ? normalizeRule(event) : null,
    venue: normalizeVenue(event.venue),
    description: event.description ?? '',
    posterUrl: event.posterUrl ?? null,
    posterDescription: event.posterDescription ?? '',
  };
}
