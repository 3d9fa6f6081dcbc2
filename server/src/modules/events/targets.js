import { BadRequestError, ConflictError, NotFoundError } from '../../lib/errors.js';
import { requirePermission } from '../permissions/service.js';
import { listRecurrenceDates } from '../recurrence/expansion.js';
import { splitSeries } from '../recurrence/split.js';
import { diffEvents } from './diff.js';
import { normalizeEvent } from './normalize.js';
import { findOccurrenceRow } from './occurrenceRepository.js';
import { applyRow, OVERRIDABLE_FIELDS } from './occurrenceRows.js';
import { findVisibleEvent, lockEvent } from './repository.js';
import { eventSchema } from './schemas.js';

/**
 * @typedef {object} EditTarget The part of an event that an edit applies to.
 * @property {'this' | 'following' | 'all'} scope "all" wherever the part is the whole event.
 * @property {object} event The stored event.
 * @property {object} snapshot The event's fields as they apply to the part.
 * @property {object} [row] The occurrence row, unless `scope` is "all".
 * @property {{ rrule: string, lastDate: string }} [earlier] What "following" leaves of the series.
 */

async function findEventAndRow(client, { userId }, { eventId, occurrenceId }) {
  if (!occurrenceId) return { event: await findVisibleEvent(client, { eventId, userId }) };

  // A split moves occurrences to a new event, so the row takes precedence over eventId.
  const ownerId = (await findOccurrenceRow(client, occurrenceId))?.eventId;
  const event = await findVisibleEvent(client, { eventId: ownerId, userId });
  // Read after the event, so that the row is never older than the version it is returned with.
  const row = await findOccurrenceRow(client, occurrenceId);
  return row ? { event, row } : {};
}

/** @returns {Promise<EditTarget>} */
async function getEditTarget(client, caller, { eventId, scope = 'all', occurrenceId }) {
  if (scope === 'this' && !occurrenceId) {
    throw new BadRequestError('OCCURRENCE_REQUIRED', 'scope "this" requires occurrenceId', {
      field: 'occurrenceId',
    });
  }
  const { event, row } = await findEventAndRow(client, caller, { eventId, occurrenceId });
  if (!event)
    throw new NotFoundError(occurrenceId ? 'Occurrence' : 'Event', occurrenceId ?? eventId);

  if (event.rrule && scope === 'this') return { scope, event, row, snapshot: applyRow(event, row) };

  const split =
    event.rrule && scope === 'following' && row && splitSeries(event, row.recurrenceDate);
  if (!split) return { scope: 'all', event, snapshot: event };
  return { scope, event, row, snapshot: { ...event, ...split.later }, earlier: split.earlier };
}

/** Returns the fields that an edit of `{ eventId, scope, occurrenceId }` starts from. */
export async function getEventSnapshot(client, caller, selector) {
  return (await getEditTarget(client, caller, selector)).snapshot;
}

/**
 * Locks the event for the rest of the transaction, and requires `permission` and `baseVersion`.
 * @returns {Promise<EditTarget>}
 */
export async function lockEditTarget(client, caller, edit) {
  const { baseVersion, permission = 'editEvents' } = edit;
  const { id, calendarId } = await getEventSnapshot(client, caller, { ...edit, scope: 'all' });
  await requirePermission(client, caller, calendarId, permission);

  await lockEvent(client, id);
  const target = await getEditTarget(client, caller, edit);
  if (target.event.id !== id || target.event.version !== baseVersion) {
    throw new ConflictError(
      'VERSION_CONFLICT',
      `Event ${target.event.id} has version ${target.event.version}; baseVersion is ${baseVersion}`,
      eventSchema.parse(target.snapshot),
    );
  }
  return target;
}

function requirePerDateChanges(changes) {
  const change = changes.find(({ field }) => ![...OVERRIDABLE_FIELDS, 'schedule'].includes(field));
  if (change) {
    const { field } = change;
    const message = `${field} belongs to the whole series and cannot change with scope "this"`;
    throw new BadRequestError('FIELD_NOT_PER_DATE', message, { field });
  }
}

/** Validates `fields` as an edit of `snapshot`, and returns the result as it is stored. */
export function resolveEditedFields(snapshot, fields, scope) {
  const edited = normalizeEvent({ ...snapshot, ...fields });
  if (snapshot.rrule && scope === 'this') requirePerDateChanges(diffEvents(snapshot, edited));
  // Throws if the rule matches no date.
  else listRecurrenceDates(edited, edited.startDate);
  return edited;
}
