import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { formatVenue } from '../../../lib/text.js';
import { guessEventType } from '../../paste/parser/vocabulary.js';
import { resolveSchedule } from '../../recurrence/schedule.js';

/** Omits the texts that equal the series' own, so that an edit in the review reaches this date. */
function createOverride({ recurrenceDate, isCancelled, fields, schedule }, seriesFields) {
  const changes = Object.entries(fields).filter(
    ([name, value]) => !isDeepStrictEqual(value, seriesFields[name]),
  );
  return { recurrenceDate, isCancelled, fields: { ...Object.fromEntries(changes), ...schedule } };
}

function createOccurrence({ fields, schedule, isCancelled }) {
  return {
    title: fields.title,
    venue: fields.venue,
    ...resolveSchedule(schedule),
    status: isCancelled ? 'cancelled' : 'scheduled',
  };
}

export function createDraft(event) {
  const { uid, fields, schedule, rrule, excludedDates, overrides, instances } = event;
  const entries = [event, ...overrides];
  return {
    ...fields,
    ...schedule,
    sourceKey: createHash('sha256').update(uid).digest('base64url'),
    sourceText: [fields.title, formatVenue(fields.venue)].filter(Boolean).join(', '),
    type: guessEventType(fields.title ?? '') ?? 'other',
    // Visibility belongs to the whole series, so one private date makes all of it private.
    visibility: entries.some(({ isPrivate }) => isPrivate) ? 'members' : 'public',
    warnings: entries.some(({ isTruncated }) => isTruncated) ? ['TEXT_TRUNCATED'] : [],
    rrule,
    excludedDates,
    overrides: overrides.map((override) => createOverride(override, fields)),
    occurrences: instances
      .map(createOccurrence)
      .sort((first, second) => first.startsAt.localeCompare(second.startsAt)),
  };
}
