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
  lockSeriesOccurrences,
  updateOccurrences,
} from './occurrenceRepository.js';
import { isRowCancelled } from './occurrenceRows.js';
import {
  findEditorName,
  insertEvents,
  listCalendarVenues,
  saveNextVersions,
} from './repository.js';
import { listCoveredParts, listRetainedRules } from './seriesParts.js';
import { getEventSnapshot, lockEditTarget, resolveEditedFields } from './targets.js';
import { hasRepeatedReschedule, narrowsVisibility, planUpdate } from './updatePlan.js';

export async function createEvent(client, caller, { calendarId, fields, source = 'app' }) {
  const [event] = await createEvents(client, caller, { calendarId, source, drafts: [fields] });
  return event;
}

function describePlan({ oldEvent, event, updates, deletions }, isCorrection) {
  return [
    ...updates.flatMap((update) => describeUpdate({ ...update, oldEvent, event, isCorrection })),
    ...deletions.map((row) => describeDeletion(oldEvent, row)),
  ];
}

async function prepareUpdate(client, caller, edit) {
  const { fields, scope, timeChange } = edit;
  const target = await lockEditTarget(client, caller, edit);
  const { event, snapshot } = target;
  if (fields.posterUrl) {
    const { calendarId } = event;
    await requireCalendarPoster(client, { posterUrl: fields.posterUrl, calendarId });
  }

  const edited = resolveEditedFields(snapshot, fields, target.scope);
  const series = {
    parts: await listCoveredParts(client, caller, event, scope),
    seriesRows: await lockSeriesOccurrences(client, event),
    now: caller.now,
  };
  const plans = planUpdate({ ...series, target, edited, timeChange });
  const isCorrection = timeChange === 'correct' && plans.some(hasRepeatedReschedule);
  return {
    target,
    plans,
    changes: plans.flatMap((plan) => describePlan(plan, isCorrection)),
    retainedRules: listRetainedRules({ ...series, before: snapshot, after: edited }),
  };
}

/** Validates `edit` as updateEvent does, and returns what an editor must decide before saving. */
export async function previewEventUpdate(client, caller, edit) {
  const { target, plans, changes, retainedRules } = await prepareUpdate(client, caller, edit);
  return {
    changes,
    retainedRules,
    hidesPublicDates: target.event.visibility === 'members' && plans.some(narrowsVisibility),
    isAlreadyRescheduled: plans.some(hasRepeatedReschedule),
    droppedDates: plans
      .flatMap(({ updates }) => updates)
      .filter(({ before, after }) => after.isDropped && !isRowCancelled(before))
      .map(({ before }) => ({
        startDate: before.startDate,
        participantCount: before.participantIds.length,
      })),
  };
}

async function saveOccurrencePlans(client, plans) {
  const deletedRows = plans.flatMap(({ deletions }) => deletions);
  const updatedRows = plans.flatMap(({ updates }) => updates.map(({ after }) => after));
  const insertedRows = plans.flatMap(({ inserts }) => inserts);
  await deleteOccurrences(client, deletedRows);
  await updateOccurrences(client, updatedRows);
  await insertOccurrences(client, insertedRows);
}

/**
 * Saves `edit`: `{ eventId, scope?, occurrenceId?, baseVersion, fields, timeChange?, permission? }`.
 * Scope "following" ends the series and continues it as a new event, which is the one returned.
 */
export async function updateEvent(client, caller, edit) {
  const { target, plans, changes } = await prepareUpdate(client, caller, edit);
  const [event, ...otherParts] = plans.map((plan) => plan.event);

  if (target.scope === 'following') {
    const earlierPart = { ...target.event, rrule: target.earlier.rrule, seriesId: event.seriesId };
    await saveNextVersions(client, caller, [earlierPart, ...otherParts]);
    await insertEvents(client, caller, [{ ...event, version: event.version + 1 }]);
  } else {
    await saveNextVersions(client, caller, [event, ...otherParts]);
  }
  await saveOccurrencePlans(client, plans);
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
  await saveNextVersions(client, caller, [event]);
  await recordChanges(client, caller, describeUpdate({ oldEvent: event, event, before, after }));
}

export function cancelOccurrence(client, caller, edit) {
  return setCancellation(client, caller, edit, true);
}

export function restoreOccurrence(client, caller, edit) {
  return setCancellation(client, caller, edit, false);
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
