import { isDeepStrictEqual } from 'node:util';

const PLAIN_FIELDS = ['title', 'type', 'rrule', 'visibility', 'posterUrl'];
const AGENDA_SESSION_FIELD_PREFIX = 'agendaSessions.';

/**
 * @typedef {object} FieldChange
 * @property {string} field An event field, "schedule" or "agendaSessions.<id>".
 * @property {unknown} from Null for an added session.
 * @property {unknown} to Null for a removed session.
 */

export const isAgendaSessionField = (field) => field.startsWith(AGENDA_SESSION_FIELD_PREFIX);

function extractVenue(venue) {
  if (!venue?.name && !venue?.address) return null;
  return { name: venue.name ?? '', address: venue.address ?? '' };
}

function extractSchedule({ allDay, startDate, startTime, endDate, endTime, timeZone }) {
  const times = allDay ? { startTime: null, endTime: null } : { startTime, endTime };
  return { allDay, startDate, endDate, ...times, timeZone };
}

function extractAgendaSession({
  id,
  title,
  startDate,
  startTime,
  endDate = startDate,
  endTime,
  venue,
}) {
  return { id, title, startDate, startTime, endDate, endTime, venue: extractVenue(venue) };
}

/** Maps each independently editable field to its value, without derived properties. */
function flattenEvent(event) {
  const sessions = event.agendaSessions ?? [];
  return {
    ...Object.fromEntries(PLAIN_FIELDS.map((field) => [field, event[field] ?? null])),
    schedule: extractSchedule(event),
    venue: extractVenue(event.venue),
    description: event.description ?? '',
    posterDescription: event.posterDescription ?? '',
    ...Object.fromEntries(
      sessions.map((session) => [
        AGENDA_SESSION_FIELD_PREFIX + session.id,
        extractAgendaSession(session),
      ]),
    ),
  };
}

/**
 * The only definition of what differs between two states of an event or occurrence.
 * @returns {FieldChange[]}
 */
export function diffEvents(before, after) {
  const [oldValues, newValues] = [flattenEvent(before), flattenEvent(after)];
  const fields = new Set([...Object.keys(newValues), ...Object.keys(oldValues)]);

  // The start and end of an itinerary are derived from its sessions.
  const isItinerary = [before, after].every((event) => event.agendaSessions?.length > 0);
  if (isItinerary && before.timeZone === after.timeZone) fields.delete('schedule');

  return [...fields]
    .map((field) => ({ field, from: oldValues[field] ?? null, to: newValues[field] ?? null }))
    .filter(({ from, to }) => !isDeepStrictEqual(from, to));
}

/** Returns the editable fields of `event` with the `to` value of each change. */
export function applyChanges(event, changes) {
  const { schedule, ...values } = {
    ...flattenEvent(event),
    ...Object.fromEntries(changes.map(({ field, to }) => [field, to])),
  };
  const entries = Object.entries(values);
  const sessions = entries.filter(
    ([field, value]) => isAgendaSessionField(field) && value !== null,
  );
  return {
    ...Object.fromEntries(entries.filter(([field]) => !isAgendaSessionField(field))),
    ...schedule,
    agendaSessions: sessions.length > 0 ? sessions.map(([, session]) => session) : null,
  };
}

/**
 * Three-way merge of `draft` and `stored`, which both derive from `base`. A field that both changed
 * to different values is a conflict; it takes the draft's value unless `resolutions[field]` is
 * "stored". `storedChanges` and `draftChanges` are the changes that merged without a conflict.
 */
export function mergeEvents({ base, draft, stored, resolutions = {} }) {
  const includesField = (changes, { field }) => changes.some((change) => change.field === field);
  const storedChanges = diffEvents(base, stored);
  const editedChanges = diffEvents(base, draft);

  const pendingChanges = diffEvents(stored, draft).filter((change) =>
    includesField(editedChanges, change),
  );
  const conflicts = pendingChanges.filter((change) => includesField(storedChanges, change));
  const rejectedChanges = conflicts.filter(({ field }) => resolutions[field] === 'stored');
  const acceptedChanges = pendingChanges.filter((change) => !rejectedChanges.includes(change));

  return {
    fields: applyChanges(stored, acceptedChanges),
    storedChanges: storedChanges.filter((change) => !includesField(conflicts, change)),
    draftChanges: pendingChanges.filter((change) => !conflicts.includes(change)),
    conflicts,
  };
}
