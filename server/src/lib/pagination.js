import { BadRequestError } from './errors.js';

/** Returns the keyset values of `cursor`, validated by `keySchema`, or null without a cursor. */
export function decodeCursor(cursor, keySchema) {
  if (!cursor) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new BadRequestError('INVALID_CURSOR', 'cursor is not a nextCursor value of this list');
  }
}

/** Builds a page from `rows`, which were selected with `limit + 1` to detect a following page. */
export function createPage(rows, limit, getKey) {
  if (rows.length <= limit) return { items: rows, nextCursor: null };

  const items = rows.slice(0, limit);
  const nextCursor = Buffer.from(JSON.stringify(getKey(items.at(-1)))).toString('base64url');
  return { items, nextCursor };
}

/** Returns the JSON text of a page. `serializeItem` returns the JSON text of one item. */
export function serializePage({ items, nextCursor }, serializeItem) {
  const itemsJson = items.map(serializeItem).join(',');
  return `{"items":[${itemsJson}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
