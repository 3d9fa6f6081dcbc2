import { groupBy } from '../../lib/collections.js';
import { addMonths, getLocalDate, requireValidDateRange } from '../../lib/time.js';
import { runParser } from '../eventBatches/parserPool.js';
import { flagDuplicates } from '../eventBatches/service.js';
import { findChangedEvent } from './changes.js';
import { listImportedOccurrences } from './repository.js';

const WORKER_URL = new URL('worker.js', import.meta.url);
const DEFAULT_RANGE_MONTH_COUNT = 24;

function resolveRange(query, today) {
  const { fromDate = today, toDate = addMonths(fromDate, DEFAULT_RANGE_MONTH_COUNT) } = query;
  requireValidDateRange({ fromDate, toDate });
  return { fromDate, toDate };
}

async function listChangedEvents(client, calendarId, drafts, range) {
  const sourceKeys = drafts.map(({ sourceKey }) => sourceKey);
  const rows = await listImportedOccurrences(client, calendarId, sourceKeys);
  const rowsByKey = groupBy(rows, ({ sourceKey }) => sourceKey);
  return drafts
    .filter(({ sourceKey }) => rowsByKey.has(sourceKey))
    .map((draft) => findChangedEvent(draft, rowsByKey.get(draft.sourceKey), range))
    .filter(Boolean);
}

export async function previewImport(client, caller, { calendar, bytes, query }) {
  const range = resolveRange(query, getLocalDate(caller.now, calendar.timeZone));
  const { drafts, cancelledDrafts, skippedEntries } = await runParser(WORKER_URL, {
    bytes,
    range,
    timeZone: query.timeZone,
    calendarTimeZone: calendar.timeZone,
  });
  const allDrafts = [...drafts, ...cancelledDrafts];
  return {
    drafts: await flagDuplicates(client, calendar.id, drafts),
    skippedEntries,
    changedEvents: await listChangedEvents(client, calendar.id, allDrafts, range),
  };
}
