import { setImmediate } from 'node:timers/promises';
import { BadRequestError } from '../../lib/errors.js';
import { findCalendar } from '../calendars/repository.js';
import { requirePermission } from '../permissions/service.js';
import { requireCalendarPoster } from '../posters/service.js';
import {
  getHorizonDate,
  listRecurrenceDates,
  scheduleOccurrence,
} from '../recurrence/expansion.js';
import { createRuleError } from '../recurrence/rules.js';
import { describeCreation, recordChanges } from './changes.js';
import { normalizeEvent } from './normalize.js';
import { insertOccurrences } from './occurrenceRepository.js';
import { applyRow, createRow, overrideRow } from './occurrenceRows.js';
import { insertEvents } from './repository.js';

const MAX_BATCH_OCCURRENCE_COUNT = 20_000;

/** An override needs a row to hold it, so its date gets one even past the horizon. */
function listRowDates(event, overrideDates) {
  const { expandedUntil } = event;
  const lastDate = [expandedUntil, ...overrideDates].sort().at(-1);
  return listRecurrenceDates(event, lastDate).filter(
    (date, index) => index === 0 || date <= expandedUntil || overrideDates.includes(date),
  );
}

function applyOverride(event, row, { fields, isCancelled = false } = {}) {
  if (!fields) return { ...row, isCancelled };
  const dateFields = normalizeEvent({ ...applyRow(event, row), ...fields });
  return { ...overrideRow(event, row, dateFields), isCancelled };
}

/** Validates `draft` (see eventDraftSchema), and returns its `event` and occurrence `rows`. */
function buildEvent(draft, { calendar, source, now }) {
  const { excludedDates = [], overrides = [], ...fields } = draft;
  const excludedDateSet = new Set(excludedDates);
  const event = normalizeEvent({
    ...fields,
    id: crypto.randomUUID(),
    calendarId: calendar.id,
    version: 1,
    source,
    timeZone: fields.timeZone ?? calendar.timeZone,
    visibility: fields.visibility ?? 'public',
    excludedDates: [...excludedDateSet],
    expandedUntil: getHorizonDate(now),
    updatedAt: now.toISOString(),
  });

  const overridesByDate = new Map(overrides.map((override) => [override.recurrenceDate, override]));
  const rows = listRowDates(event, [...overridesByDate.keys()])
    .filter((date) => !excludedDateSet.has(date))
    .map((date) => createRow(event, scheduleOccurrence(event, date)))
    .map((row) => applyOverride(event, row, overridesByDate.get(row.recurrenceDate)));
  if (rows.length === 0) {
    throw createRuleError('RULE_HAS_NO_DATES', event.rrule, 'matches only excludedDates');
  }
  return { event, rows };
}

function buildBatchEvent(draft, draftIndex, context) {
  try {
    return buildEvent(draft, context);
  } catch (error) {
    if (error instanceof BadRequestError) error.details = { ...error.details, draftIndex };
    throw error;
  }
}

async function buildEvents(drafts, context) {
  const builds = [];
  let occurrenceCount = 0;
  for (const [draftIndex, draft] of drafts.entries()) {
    builds.push(buildBatchEvent(draft, draftIndex, context));
    occurrenceCount += builds.at(-1).rows.length;
    if (occurrenceCount > MAX_BATCH_OCCURRENCE_COUNT) {
      throw new BadRequestError(
        'TOO_MANY_OCCURRENCES',
        `drafts produce more than the limit of ${MAX_BATCH_OCCURRENCE_COUNT} occurrences`,
      );
    }
    // Expansion is CPU-bound, so other requests run between two drafts.
    await setImmediate();
  }
  return builds;
}

/** Creates the events of `drafts` as one change batch, and returns them in the same order. */
export async function createEvents(client, caller, { calendarId, source, drafts }) {
  await requirePermission(client, caller, calendarId, 'editEvents');
  const calendar = await findCalendar(client, calendarId);
  for (const posterUrl of new Set(drafts.map((draft) => draft.posterUrl).filter(Boolean))) {
    await requireCalendarPoster(client, { posterUrl, calendarId });
  }

  const builds = await buildEvents(drafts, { calendar, source, now: caller.now });
  const events = builds.map((build) => build.event);
  const rows = builds.flatMap((build) => build.rows);
  const changes = builds.map((build) => describeCreation(build, caller.now));

  await insertEvents(client, caller, events);
  await insertOccurrences(client, rows);
  await recordChanges(client, caller, changes);
  return events;
}
