import { getLocalDate } from '../../lib/time.js';
import { runParser } from '../eventBatches/parserPool.js';
import { flagDuplicates, getEditableCalendar } from '../eventBatches/service.js';

const WORKER_URL = new URL('worker.js', import.meta.url);

export async function previewPaste(client, caller, { calendarId, text, referenceDate }) {
  const { timeZone } = await getEditableCalendar(client, caller, calendarId);
  const preview = await runParser(WORKER_URL, {
    text,
    timeZone,
    referenceDate: referenceDate ?? getLocalDate(caller.now, timeZone),
  });
  const drafts = preview.drafts.map((draft) => ({
    ...draft,
    visibility: 'public',
    sourceKey: crypto.randomUUID(),
  }));
  return { ...preview, drafts: await flagDuplicates(client, calendarId, drafts) };
}
