import { NotFoundError } from '../../lib/errors.js';
import {
  createPage,
  decodeCursor,
  getStartKey,
  instantCursorSchema,
  serializePage,
} from '../../lib/pagination.js';
import { getLocalDate, requireValidDateRange } from '../../lib/time.js';
import { serializeOccurrences } from './occurrenceSql.js';
import {
  findVisibleOccurrenceJson,
  listBookmarkedOccurrences,
  listCalendarOccurrences,
  lockOccurrenceRow,
} from './repository.js';

const WESTERNMOST_TIME_ZONE = 'Pacific/Honolulu';

async function getOccurrencePageJson(client, caller, query, listRows) {
  const fromDate = query.fromDate ?? getLocalDate(caller.now, WESTERNMOST_TIME_ZONE);
  const { toDate } = query;
  if (toDate) requireValidDateRange({ fromDate, toDate });

  const rows = await listRows(client, {
    ...query,
    userId: caller.userId,
    fromDate,
    toDate,
    afterKey: decodeCursor(query.cursor, instantCursorSchema),
    limit: query.limit + 1,
  });
  const getKey = (occurrenceJson) => getStartKey(JSON.parse(occurrenceJson));
  return serializePage(createPage(serializeOccurrences(rows), query.limit, getKey));
}

export function listOccurrencesAsJson(client, caller, query) {
  return getOccurrencePageJson(client, caller, query, listCalendarOccurrences);
}

export function listBookmarksAsJson(client, caller, query) {
  return getOccurrencePageJson(client, caller, query, listBookmarkedOccurrences);
}

export async function listOccurrences(client, caller, query) {
  return JSON.parse(await listOccurrencesAsJson(client, caller, query));
}

export async function getOccurrenceAsJson(client, { userId }, occurrenceId) {
  const json = await findVisibleOccurrenceJson(client, { occurrenceId, userId });
  if (!json) throw new NotFoundError('Occurrence', occurrenceId);
  return json;
}

export async function getOccurrence(client, caller, occurrenceId) {
  return JSON.parse(await getOccurrenceAsJson(client, caller, occurrenceId));
}

/** Returns the occurrence, which other rows may then reference for the rest of the transaction. */
export async function lockOccurrence(client, caller, occurrenceId) {
  await lockOccurrenceRow(client, occurrenceId);
  return getOccurrence(client, caller, occurrenceId);
}
