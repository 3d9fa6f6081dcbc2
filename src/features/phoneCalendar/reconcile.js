import { addDaysToDate } from '../../lib/dates';
import { createTaskQueue } from '../../lib/taskQueue';
import { diffEntries, getEntryOccurrenceId } from './entries';
import { createExportQuery, exportSelection, getSelection, hasExports } from './selection';

// An entry's UTC date can be a day after the local date by which the server selects it.
const RANGE_MARGIN_DAY_COUNT = 1;

const runTask = createTaskQueue();

/** Returns null if the calendar cannot be read. */
async function readEntries(phoneCalendar) {
  const isGranted = (await phoneCalendar.getPermissionStatus()) === 'granted';
  return isGranted ? phoneCalendar.listEntries() : null;
}

async function writeOccurrences(phoneCalendar, { occurrences, isRetained }) {
  const storedEntries = await readEntries(phoneCalendar);
  if (!storedEntries) return;

  const changes = diffEntries({ storedEntries, occurrences, isRetained });
  if (Object.values(changes).flat().length > 0) await phoneCalendar.applyChanges(changes);
}

/** Deletes the whole calendar, unless the user has put entries of their own in it. */
async function deleteAllEntries(phoneCalendar) {
  if ((await phoneCalendar.getPermissionStatus()) !== 'granted') return;

  await phoneCalendar.showCalendar();
  const storedEntries = await phoneCalendar.listEntries();
  if (storedEntries.every(getEntryOccurrenceId)) await phoneCalendar.deleteCalendar();
  else await writeOccurrences(phoneCalendar, { occurrences: [], isRetained: () => false });
}

/** Stops following the added occurrences that are gone, or that ended before the range. */
function pruneSelection(account, { fromDate, items }) {
  const { occurrenceIds } = getSelection(account);
  const currentIds = occurrenceIds.filter((id) =>
    items.some((item) => item.id === id && item.endDate >= fromDate),
  );
  if (currentIds.length < occurrenceIds.length) {
    exportSelection.getStore(account).setState({ occurrenceIds: currentIds });
  }
}

/**
 * Makes the Trestle calendar match the last fetch of the current selection, if that fetch was
 * complete and is still valid. Entries that ended before its range stay as history.
 */
export function reconcileExports(account, { phoneCalendar }) {
  return runTask(async () => {
    const { queryKey } = createExportQuery(account, getSelection(account));
    const query = account.queryClient.getQueryState(queryKey);
    if (account.isClosed || query?.status !== 'success' || query.isInvalidated) return;

    const firstDate = addDaysToDate(query.data.fromDate, RANGE_MARGIN_DAY_COUNT);
    await writeOccurrences(phoneCalendar, {
      occurrences: query.data.items,
      isRetained: (entry) => entry.end < firstDate,
    });
    pruneSelection(account, query.data);
  });
}

/** Adds one occurrence at once, with or without a network. */
export function exportOccurrence(account, { phoneCalendar }, occurrence) {
  return runTask(async () => {
    await writeOccurrences(phoneCalendar, { occurrences: [occurrence], isRetained: () => true });
    const occurrenceIds = [...new Set([...getSelection(account).occurrenceIds, occurrence.id])];
    exportSelection.getStore(account).setState({ occurrenceIds });
  });
}

/** Stores `changes`, and deletes the entries that they deselect without waiting for a network. */
export function updateSelection(account, { phoneCalendar }, changes) {
  return runTask(async () => {
    const previousIds = getSelection(account).occurrenceIds;
    const selection = { ...getSelection(account), ...changes };

    function isRetained(entry) {
      const id = getEntryOccurrenceId(entry);
      if (selection.occurrenceIds.includes(id)) return true;
      return selection.isExportingAll && !previousIds.includes(id);
    }

    if (hasExports(selection))
      await writeOccurrences(phoneCalendar, { occurrences: [], isRetained });
    else await deleteAllEntries(phoneCalendar);
    exportSelection.getStore(account).setState(changes);
  });
}

export function removeExports({ phoneCalendar }) {
  return runTask(() => deleteAllEntries(phoneCalendar));
}
