import { ConflictError } from '../../lib/errors.js';
import { createSinglePage } from '../../lib/pagination.js';
import { requireMemberViewer, requirePermission } from '../permissions/service.js';
import { requireCalendarPoster } from '../posters/service.js';
import { describeDeletion, describeUpdate, recordChanges } from './changes.js';
import { createEvents } from './creation.js';
import { mergeEvents } from './diff.js';
import { normalizeEvent } from './normalize.js';
import {
  deleteOccurrences,
  findOccurrenceRow,
  insertOccurrences,
  listSiblingOccurrences,
  lockEventOccurrences,
  updateOccurrences,
} from './occurrenceRepository.js';
import { extractResolvedSchedule, hasSameTimes, isRowCancelled } from './occurrenceRows.js';
import {
  deleteEventRow,
  findEditorName,
  insertEvents,
  listCalendarVenues,
  updateEventRow,
} from './repository.js';
import { getEventSnapshot, lockEditTarget } from './targets.js';
import { listFollowingRows, planUpdate } from './updatePlan.js';

const incrementVersion = (event) => ({ ...event, version: event.version + 1 });

export async function createEvent(client, caller, { calendarId, fields, source = 'app' }) {
  const [event] = await createEvents(client, caller, { calendarId, source, drafts: [fields] });
  return event;
}

async function prepareUpdate(client, caller, edit) {
  const { fields, timeChange } = edit;
  const target = await lockEditTarget(client, caller, edit);
  const { id, calendarId } = target.event;
  if (fields.posterUrl) {
    await requireCalendarPoster(client, { posterUrl: fields.posterUrl, calendarId });
  }

  const rows = await lockEventOccurrences(client, id);
  const siblingRows = await listSiblingOccurrences(client, target.event);
  const plan = planUpdate({ target, rows, siblingRows, fields, timeChange, now: caller.now });
  const context = { oldEvent: target.event, event: plan.event, timeChange };
  const changes = [
    ...plan.updates.flatMap((update) => describeUpdate({ ...update, ...context })),
    ...plan.deletions.map((row) => describeDeletion(target.event, row)),
  ];
  return { target, plan, changes };
}

/** Validates `edit` as updateEvent does, and returns what an editor must decide before saving. */
export async function previewEventUpdate(client, caller, edit) {
  const { plan, changes } = await prepareUpdate(client, caller, edit);
  return {
    changes,
    isAlreadyRescheduled: plan.updates.some(
      ({ before, after }) => before.rescheduledFrom !== null && !hasSameTimes(before, after),
    ),
    droppedDates: plan.updates
      .filter(({ before, after }) => after.isDropped && !isRowCancelled(before))
      .map(({ before }) => ({
        startDate: before.startDate,
        participantCount: before.participantIds.length,
      })),
  };
}

/**
 * Saves `edit`: `{ eventId, scope?, occurrenceId?, baseVersion, fields, timeChange?, permission? }`.
 * Scope "following" ends the series and continues it as a new event, which is the one returned.
 */
export async function updateEvent(client, caller, edit) {
  const { target, plan, changes } = await prepareUpdate(client, caller, edit);
  const { event, updates, inserts, deletions } = plan;

  if (target.scope === 'following') {
    const earlierEvent = { ...target.event, rrule: target.earlier.rrule, seriesId: event.seriesId };
    await updateEventRow(client, caller, incrementVersion(earlierEvent));
    await insertEvents(client, caller, [incrementVersion(event)]);
  } else {
    await updateEventRow(client, caller, incrementVersion(event));
  }

  const updatedRows = updates.map(({ after }) => after);
  await deleteOccurrences(client, deletions);
  await updateOccurrences(client, updatedRows);
  await insertOccurrences(client, inserts);
  await recordChanges(client, caller, changes);
  return getEventSnapshot(client, caller, target.scope === 'this' ? edit : { eventId: event.id });
}

async function setCancellation(client, caller, { occurrenceId, baseVersion }, isCancelled) {
  const { event } = await lockEditTarget(client, caller, { occurrenceId, baseVersion });
  const before = await findOccurrenceRow(client, occurrenceId);
  if (before.isDropped && !isCancelled) {
    throw new ConflictError(
      'OCCURRENCE_DROPPED',
      `Event ${event.id} no longer produces the date ${before.recurrenceDate}`,
    );
  }

  const after = { ...before, isCancelled };
  await updateOccurrences(client, [after]);
  await updateEventRow(client, caller, incrementVersion(event));
  await recordChanges(client, caller, describeUpdate({ oldEvent: event, event, before, after }));
}

export function cancelOccurrence(client, caller, edit) {
  return setCancellation(client, caller, edit, true);
}

export function restoreOccurrence(client, caller, edit) {
  return setCancellation(client, caller, edit, false);
}

/** Returns the rows that `edit` covers, and the fields that keep the series from making them. */
function planDeletion(edit, target, rows) {
  // Not target.scope, which ignores the past dates that remain from a previous rule.
  const { scope = 'all', occurrenceId } = edit;
  if (scope === 'all') return { deletions: rows };

  const row = rows.find(({ id }) => id === occurrenceId);
  if (scope === 'this') {
    const excludedDates = [...target.event.excludedDates, row.recurrenceDate];
    return { deletions: [row], fields: { excludedDates } };
  }
  if (target.earlier) {
    return { deletions: listFollowingRows(target, rows), fields: { rrule: target.earlier.rrule } };
  }
  // The rule has no earlier date, so only rows of a previous rule can remain.
  const index = rows.indexOf(row);
  const lastSchedule = index > 0 && extractResolvedSchedule(rows[index - 1]);
  return { deletions: rows.slice(index), fields: { ...lastSchedule, rrule: null } };
}

/** Deletes `{ eventId?, scope?, occurrenceId?, baseVersion }`. An event goes with its last date. */
export async function deleteEvent(client, caller, edit) {
  const target = await lockEditTarget(client, caller, edit);
  const { event } = target;
  const rows = await lockEventOccurrences(client, event.id);
  const { deletions, fields } = planDeletion(edit, target, rows);

  if (deletions.length === rows.length) {
    await deleteEventRow(client, event.id);
  } else {
    await deleteOccurrences(client, deletions);
    await updateEventRow(client, caller, incrementVersion({ ...event, ...fields }));
  }
  const changes = deletions.map((row) => describeDeletion(event, row));
  await recordChanges(client, caller, changes);
}

/** Merges `draft`, which started from `base`, with the stored event. Saves nothing. */
export async function previewMerge(client, caller, { base, draft, resolutions, ...selector }) {
  const event = await getEventSnapshot(client, caller, selector);
  await requirePermission(client, caller, event.calendarId, 'editEvents');

  const baseFields = { ...event, ...base };
  const merge = mergeEvents({
    base: baseFields,
    draft: normalizeEvent({ ...baseFields, ...draft }),
    stored: event,
    resolutions,
  });
  return { ...merge, event, editorName: await findEditorName(client, event.id) };
}

export async function listVenues(client, caller, calendarId) {
  await requireMemberViewer(client, caller, calendarId);
  const items = await listCalendarVenues(client, { calendarId, userId: caller.userId });
  return createSinglePage(items);
}
