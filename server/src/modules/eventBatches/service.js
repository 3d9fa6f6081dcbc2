import { findCalendar } from '../calendars/repository.js';
import { createEvents } from '../events/creation.js';
import { requirePermission } from '../permissions/service.js';
import {
  findSimilarTitles,
  findUsedSourceKeys,
  insertSourceKeys,
  lockCalendarBatches,
} from './repository.js';

const listSourceKeys = (drafts) => drafts.map(({ sourceKey }) => sourceKey);

export async function getEditableCalendar(client, caller, calendarId) {
  await requirePermission(client, caller, calendarId, 'editEvents');
  return findCalendar(client, calendarId);
}

/** Adds a warning to each draft that the calendar has, or seems to have, already. */
export async function flagDuplicates(client, calendarId, drafts) {
  const usedKeys = await findUsedSourceKeys(client, calendarId, listSourceKeys(drafts));
  const newDrafts = drafts.filter(({ sourceKey }) => !usedKeys.has(sourceKey));
  const similarTitles = await findSimilarTitles(client, calendarId, newDrafts);

  return drafts.map((draft) => {
    const duplicateTitle = similarTitles.get(draft.sourceKey) ?? null;
    const warnings = [
      usedKeys.has(draft.sourceKey) && 'ALREADY_IMPORTED',
      duplicateTitle && 'LIKELY_DUPLICATE',
      ...draft.warnings,
    ];
    return { ...draft, duplicateTitle, warnings: warnings.filter(Boolean) };
  });
}

/** Creates the drafts whose `sourceKey` is new, so a retry or a second import adds nothing. */
export async function createEventBatch(client, caller, { calendarId, source, drafts }) {
  await requirePermission(client, caller, calendarId, 'editEvents');
  await lockCalendarBatches(client, calendarId);

  const usedKeys = await findUsedSourceKeys(client, calendarId, listSourceKeys(drafts));
  const draftsByKey = new Map(drafts.map((draft) => [draft.sourceKey, draft]));
  const newDrafts = [...draftsByKey.values()].filter(({ sourceKey }) => !usedKeys.has(sourceKey));
  const sourceKeys = listSourceKeys(newDrafts);

  if (newDrafts.length > 0) {
    const events = await createEvents(client, caller, {
      calendarId,
      source,
      drafts: newDrafts,
    }).catch((error) => {
      const { draftIndex, ...details } = error.details ?? {};
      if (draftIndex !== undefined)
        error.details = { ...details, sourceKey: sourceKeys[draftIndex] };
      throw error;
    });
    await insertSourceKeys(client, {
      calendarId,
      sourceKeys,
      eventIds: events.map(({ id }) => id),
    });
  }
  return { createdCount: newDrafts.length, existingCount: drafts.length - newDrafts.length };
}
