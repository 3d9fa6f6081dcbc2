import { ConflictError, NotFoundError } from '../../lib/errors.js';
import { findCalendar } from '../calendars/repository.js';
import { getOccurrence } from '../occurrences/service.js';
import { requirePermission } from '../permissions/service.js';
import { requireCalendarPoster } from '../posters/service.js';
import { expandEvent, getHorizonDate } from '../recurrence/expansion.js';
import { planOccurrenceChanges } from '../recurrence/reconcile.js';
import { normalizeEvent } from './normalize.js';
import {
  dropOccurrences,
  insertOccurrences,
  lockEventOccurrences,
  updateOccurrenceCancellation,
  updateOccurrenceSchedules,
} from './occurrenceRepository.js';
import {
  findVisibleEvent,
  incrementEventVersion,
  insertEvent,
  lockEvent,
  updateEventFields,
} from './repository.js';
import { eventSchema } from './schemas.js';

export async function getEvent(client, caller, eventId) {
  const event = await findVisibleEvent(client, { eventId, userId: caller.userId });
  if (!event) throw new NotFoundError('Event', eventId);
  return event;
}

async function lockEventForEdit(client, caller, { eventId, baseVersion }) {
  await lockEvent(client, eventId);
  const event = await getEvent(client, caller, eventId);
  await requirePermission(client, caller, event.calendarId, 'editEvents');

  if (event.version !== baseVersion) {
    throw new ConflictError(
      'VERSION_CONFLICT',
      `Event ${eventId} has version ${event.version}; baseVersion is ${baseVersion}`,
      eventSchema.parse(event),
    );
  }
  return event;
}

async function prepareEvent(client, fields, now) {
  const event = { ...normalizeEvent(fields), expandedUntil: getHorizonDate(now) };
  if (event.posterUrl) await requireCalendarPoster(client, event);
  return { event, schedules: expandEvent(event, event.expandedUntil) };
}

export async function createEvent(client, caller, { calendarId, fields, source = 'app' }) {
  await requirePermission(client, caller, calendarId, 'editEvents');
  const { timeZone } = await findCalendar(client, calendarId);

  const { event, schedules } = await prepareEvent(
    client,
    { timeZone, visibility: 'public', ...fields, calendarId, source },
    caller.now,
  );
  const createdEvent = await insertEvent(client, caller, event);
  await insertOccurrences(client, createdEvent, schedules);
  return createdEvent;
}

export async function updateEvent(client, caller, { eventId, baseVersion, fields }) {
  const storedEvent = await lockEventForEdit(client, caller, { eventId, baseVersion });
  const { event, schedules } = await prepareEvent(
    client,
    { ...storedEvent, ...fields },
    caller.now,
  );

  const plan = planOccurrenceChanges({
    stored: await lockEventOccurrences(client, eventId),
    expected: schedules,
    wasSeries: storedEvent.rrule !== null,
    isSeries: event.rrule !== null,
    now: caller.now,
  });
  await dropOccurrences(client, plan.droppedIds);
  await updateOccurrenceSchedules(client, plan.updates);
  await insertOccurrences(client, event, plan.inserts);

  await updateEventFields(client, event);
  return incrementEventVersion(client, caller, eventId);
}

export async function cancelOccurrence(client, caller, { occurrenceId, baseVersion }) {
  const { eventId } = await getOccurrence(client, caller, occurrenceId);
  await lockEventForEdit(client, caller, { eventId, baseVersion });

  await updateOccurrenceCancellation(client, { occurrenceId, isCancelled: true });
  await incrementEventVersion(client, caller, eventId);
  return getOccurrence(client, caller, occurrenceId);
}
