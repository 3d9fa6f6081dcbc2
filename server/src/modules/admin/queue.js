import { z } from 'zod';
import { createPage, decodeCursor } from '../../lib/pagination.js';
import { idSchema, instantInputSchema } from '../../lib/schemas.js';
import { requireAdmin } from '../permissions/service.js';

const FIRST_KEY = ['-infinity', '00000000-0000-0000-0000-000000000000'];
const queueCursorSchema = z.tuple([instantInputSchema, idSchema]);

/**
 * Returns a page of an admin's list, oldest first. `listRows(client, { afterKey, limit, caller })`
 * selects the rows whose `(createdAt, id)` follows `afterKey`.
 */
export async function listQueuePage(client, caller, { cursor, limit }, listRows) {
  requireAdmin(caller);
  const afterKey = decodeCursor(cursor, queueCursorSchema) ?? FIRST_KEY;
  const rows = await listRows(client, { afterKey, limit: limit + 1, caller });
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}
