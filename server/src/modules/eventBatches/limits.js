import { BadRequestError } from '../../lib/errors.js';

export const MAX_PASTED_TEXT_LENGTH = 50_000;
export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_BATCH_EVENT_COUNT = 2000;
// The drafts of a file at the limit, with the overhead of JSON.
export const MAX_BATCH_BYTE_COUNT = 2 * MAX_IMPORT_BYTE_COUNT;

const PREVIEW_LIMITS = {
  TOO_MANY_DRAFTS: { field: 'text', limit: 200, unit: 'events' },
  TOO_MANY_EVENTS: {
    field: 'file',
    limit: MAX_BATCH_EVENT_COUNT,
    unit: 'events in the date range',
  },
  TOO_MANY_OCCURRENCES: { field: 'file', limit: 20_000, unit: 'occurrences in the date range' },
};

/** Throws the error `code`, a key of PREVIEW_LIMITS, if `count` exceeds its limit. */
export function requireWithinLimit(code, count) {
  const { field, limit, unit } = PREVIEW_LIMITS[code];
  if (count > limit) {
    throw new BadRequestError(code, `${field} has more than ${limit} ${unit}`, { field, limit });
  }
}
