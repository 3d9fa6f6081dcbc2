import { z } from 'zod';
import { BadRequestError } from './errors.js';
import { idSchema, instantInputSchema, nameSchema } from './schemas.js';

/** Sorts before every id, for the first page of a keyset. */
export const MIN_UUID = '00000000-0000-0000-0000-000000000000';

export const instantCursorSchema = z.tuple([instantInputSchema, idSchema]);
export const nameCursorSchema = z.tuple([nameSchema, idSchema]);

export const getStartKey = ({ startsAt, id }) => [startsAt, id];
export const getCreationKey = ({ createdAt, id }) => [createdAt, id];
export const getNameKey = ({ displayName, userId }) => [displayName, userId];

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

/** Returns the JSON text of a page whose items are JSON texts. */
export function serializePage({ items, nextCursor }) {
  return `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

/** The only page of a list whose length is bounded. */
export function createSinglePage(items) {
  return { items, nextCursor: null };
}
