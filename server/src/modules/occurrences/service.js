import { BadRequestError, NotFoundError } from '../../lib/errors.js';
import { createPage, decodeCursor } from '../../lib/pagination.js';
import { getLocalDate } from '../../lib/time.js';
import {
  findVisibleOccurrence,
  listBookmarkedOccurrences,
  listCalendarOccurrences,
  lockOccurrenceKey,
} from './repository.js';
import { occurrenceCursorSchema } from './schemas.js';

const WESTERNMOST_TIME_ZONE = 'Pacific/Honolulu';
const LAST_DATE = '2999-12-31';

async function getOccurrencePage(client, caller, query, listRows) {
  const fromDate = query.fromDate ?? getLocalDate(caller.now, WESTERNMOST_TIME_ZONE);
  const toDate = query.toDate ?? LAST_DATE;
  if (toDate < fromDate) {
    throw new BadRequestError(
      'INVALID_DATE_RANGE',
      `toDate ${toDate} is before fromDate ${fromDate}`,
    );
  }

  const rows = await listRows(client, {
    ...query,
    userId: caller.userId,
    fromDate,
    toDate,
    afterKey: decodeCursor(query.cursor, occurrenceCursorSchema),
    limit: query.limit + 1,
  });
  return createPage(rows, query.limit, (occurrence) => [occurrence.startsAt, occurrence.id]);
}

export function listOccurrences(client, caller, query) {
  return getOccurrencePage(client, caller, query, listCalendarOccurrences);
}

export function listBookmarks(client, caller, query) {
  return getOccurrencePage(client, caller, query, listBookmarkedOccurrences);
}

export async function getOccurrence(client, caller, occurrenceId) {
  const occurrence = await findVisibleOccurrence(client, { occurrenceId, userId: caller.userId });
  if (!occurrence) throw new NotFoundError('Occurrence', occurrenceId);
  return occurrence;
}

/** Returns the occurrence, which other rows may then reference for the rest of the transaction. */
export async function lockOccurrence(client, caller, occurrenceId) {
  await lockOccurrenceKey(client, occurrenceId);
  return getOccurrence(client, caller, occurrenceId);
}
