import {
  createPage,
  decodeCursor,
  getStartKey,
  instantCursorSchema,
} from '../../lib/pagination.js';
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
    afterKey: decodeCursor(cursor, instantCursorSchema),
    limit: limit + 1,
  });
  return createPage(rows, limit, getStartKey);
}
