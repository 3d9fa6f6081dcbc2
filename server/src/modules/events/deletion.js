import { describeDeletion, recordChanges } from './changes.js';
import { deleteOccurrences, lockSeriesOccurrences } from './occurrenceRepository.js';
import { extractResolvedSchedule, listEventRows } from './occurrenceRows.js';
import { deleteEvents, saveNextVersions } from './repository.js';
import { listCoveredParts } from './seriesParts.js';
import { lockEditTarget } from './targets.js';
import { listFollowingRows } from './updatePlan.js';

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
  const parts = await listCoveredParts(client, caller, event, edit.scope);
  const seriesRows = await lockSeriesOccurrences(client, event);
  const rows = listEventRows(event, seriesRows);
  const { deletions, fields } = planDeletion(edit, target, rows);

  if (deletions.length === rows.length) {
    await deleteEvents(client, [event, ...parts]);
  } else {
    await deleteEvents(client, parts);
    await deleteOccurrences(client, deletions);
    await saveNextVersions(client, caller, [{ ...event, ...fields }]);
  }
  await recordChanges(client, caller, [
    ...deletions.map((row) => describeDeletion(event, row)),
    ...parts.flatMap((part) =>
      listEventRows(part, seriesRows).map((row) => describeDeletion(part, row)),
    ),
  ]);
}
