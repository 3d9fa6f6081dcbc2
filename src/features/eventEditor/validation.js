import { getErrorMessage } from '../../api/errors';
import { formatDateWithYear } from '../../lib/dates';
import {
  formatLengthError,
  MAX_ADDRESS_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../lib/limits';
import { MISSING_POSTER_MESSAGE } from '../posters/messages';
import { RULE_ERROR_MESSAGES } from '../recurrence/useRulePreview';
import { getDurationMs } from './eventFields';

export const MAX_AGENDA_SESSION_COUNT = 100;
export const AGENDA_LIMIT_MESSAGE = `An itinerary can have up to ${MAX_AGENDA_SESSION_COUNT} sessions.`;

const SCHEDULE_ERROR_MESSAGES = {
  ...RULE_ERROR_MESSAGES,
  END_BEFORE_START: 'The event can’t end before it starts.',
  EVENT_TOO_LONG: 'An event can last up to 366 days.',
  START_OVERLAPS_EARLIER_DATES:
    'This would overlap the earlier dates. Pick a later start, or edit all dates.',
  ITINERARY_CANNOT_REPEAT: 'An event with sessions can’t repeat. Turn off the repeat.',
};

const COLLISION_ADVICE = {
  START_TAKEN: 'Pick another day or time, or move the other date first.',
  SERIES_PARTS_OVERLAP:
    'An earlier edit gave that date a repeat of its own, so this one can’t include it.',
};

function describeScheduleError({ code, details }) {
  if (!COLLISION_ADVICE[code]) return SCHEDULE_ERROR_MESSAGES[code];
  const date = formatDateWithYear(details.date, 'MMMM d');
  return `The event would happen twice on ${date}. ${COLLISION_ADVICE[code]}`;
}

function checkLength(text, maxLength) {
  return text.trim().length > maxLength ? formatLengthError(maxLength) : undefined;
}

function checkTitle(title, missingMessage) {
  return title.trim() === '' ? missingMessage : checkLength(title, MAX_NAME_LENGTH);
}

export const findFirstError = (errors) => Object.values(errors).find(Boolean);

export function validateVenue({ name, address }) {
  return {
    name: checkLength(name, MAX_NAME_LENGTH),
    address: checkLength(address, MAX_ADDRESS_LENGTH),
  };
}

export function validateAgendaSession(session) {
  return {
    title: checkTitle(session.title, 'Give the session a title.'),
    schedule: getDurationMs(session) < 0 ? 'The session can’t end before it starts.' : undefined,
    venue: findFirstError(validateVenue(session.venue)),
  };
}

/** The END_BEFORE_START message, for the form to show before the server refuses the schedule. */
export function checkTimeRange(fields) {
  if (fields.agendaSessions.length > 0) return undefined;
  const isReversed = fields.allDay ? fields.endDate < fields.startDate : getDurationMs(fields) < 0;
  return isReversed ? SCHEDULE_ERROR_MESSAGES.END_BEFORE_START : undefined;
}

function checkAgendaSessions(sessions) {
  if (sessions.length > MAX_AGENDA_SESSION_COUNT) return AGENDA_LIMIT_MESSAGE;
  return sessions.map((session) => findFirstError(validateAgendaSession(session))).find(Boolean);
}

/** Returns a message per invalid field. The server checks the event's schedule. */
export function validateFields(fields) {
  return {
    title: checkTitle(fields.title, 'Give the event a title.'),
    venue: findFirstError(validateVenue(fields.venue)),
    agendaSessions: checkAgendaSessions(fields.agendaSessions),
    description: checkLength(fields.description, MAX_DESCRIPTION_LENGTH),
    posterDescription: checkLength(fields.posterDescription, MAX_NOTE_LENGTH),
  };
}

/** Assigns a refused request to its field, or else to the whole form. */
export function convertRequestError(error, formMessages) {
  if (error.code === 'UNKNOWN_POSTER') return { posterUrl: MISSING_POSTER_MESSAGE };
  const schedule = describeScheduleError(error);
  return schedule ? { schedule } : { form: getErrorMessage(error, formMessages) };
}
