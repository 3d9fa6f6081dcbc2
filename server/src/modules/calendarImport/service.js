import { addMonths, getLocalDate, requireValidDateRange } from '../../lib/time.js';
import { runParser } from '../eventBatches/parserPool.js';
import { flagDuplicates } from '../eventBatches/service.js';

const WORKER_URL = new URL('worker.js', import.meta.url);
const DEFAULT_RANGE_MONTH_COUNT = 24;

function resolveRange(query, today) {
  const { fromDate = today, toDate = addMonths(fromDate, DEFAULT_RANGE_MONTH_COUNT) } = query;
  requireValidDateRange({ fromDate, toDate });
  return { fromDate, toDate };
}

export async function previewImport(client, caller, { calendar, bytes, query }) {
  const preview = await runParser(WORKER_URL, {
    bytes,
    range: resolveRange(query, getLocalDate(caller.now, calendar.timeZone)),
    timeZone: query.timeZone,
    calendarTimeZone: calendar.timeZone,
  });
  return { ...preview, drafts: await flagDuplicates(client, calendar.id, preview.drafts) };
}
