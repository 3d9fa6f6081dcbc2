import { createPage, decodeCursor } from '../../lib/pagination.js';
import { occurrenceCursorSchema } from '../occurrences/schemas.js';
import { requirePermission } from '../permissions/service.js';
import { listPeriodOccurrences } from './repository.js';

export async function listManagedOccurrences(
  client,
  caller,
  { calendarId, period, cursor, limit },
) {
  await requirePermission(client, caller, calendarId, 'editEvents');
  const rows = await listPeriodOccurrences(client, caller, {
    calendarId,
    period,
    afterKey: decodeCursor(cursor, occurrenceCursorSchema),
    limit: limit + 1,
  });
  return createPage(rows, limit, ({ startsAt, id }) => [startsAt, id]);
}
