import {
  createPage,
  decodeCursor,
  getCreationKey,
  instantCursorSchema,
  MIN_UUID,
} from '../../lib/pagination.js';
import { requireAdmin } from '../permissions/service.js';

const FIRST_KEY = ['-infinity', MIN_UUID];

/**
 * Returns a page of an admin's list, oldest first. `listRows(client, { afterKey, limit, caller })`
 * selects the rows whose `(createdAt, id)` follows `afterKey`.
 */
export async function listQueuePage(client, caller, { cursor, limit }, listRows) {
  requireAdmin(caller);
  const afterKey = decodeCursor(cursor, instantCursorSchema) ?? FIRST_KEY;
  const rows = await listRows(client, { afterKey, limit: limit + 1, caller });
  return createPage(rows, limit, getCreationKey);
}
