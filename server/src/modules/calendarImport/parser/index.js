import { BadRequestError } from '../../../lib/errors.js';
import { MAX_BATCH_EVENT_COUNT, MAX_IMPORT_OCCURRENCE_COUNT } from '../../eventBatches/limits.js';
import { truncateSourceText } from '../../eventBatches/sourceText.js';
import { createDraft } from './drafts.js';
import { readEntry } from './entries.js';
import { createFileError } from './errors.js';
import { readCalendarFile } from './file.js';
import { createSingleEvent, expandMaster, overlapsRange } from './series.js';
import { createZoneResolver, findNamedZone } from './timeZones.js';

const isZoneDefinition = ({ component }) => component?.name === 'vtimezone';
const createSkippedEntry = (title, reason) => ({
  sourceText: truncateSourceText(title ?? ''),
  reason,
});

/** Returns the items of `readItems`, or lists `title` in `skippedEntries` with why it failed. */
function readOrSkip(title, skippedEntries, readItems) {
  try {
    return readItems();
  } catch (error) {
    // ical.js, Temporal and zod each throw their own error for a malformed value.
    skippedEntries.push(
      createSkippedEntry(title, error instanceof BadRequestError ? error.code : 'UNREADABLE'),
    );
    return [];
  }
}

function readEntries(blocks, context, skippedEntries) {
  return blocks.flatMap(({ component, summary }) => {
    if (component?.name === 'vevent')
      return readOrSkip(summary, skippedEntries, () => [readEntry(component, context)]);
    skippedEntries.push(createSkippedEntry(summary, component ? 'NOT_AN_EVENT' : 'UNREADABLE'));
    return [];
  });
}

/** Groups entries by UID, each group in SEQUENCE order so that the latest revision comes last. */
function groupEntries(entries) {
  const groups = new Map(entries.map(({ uid }) => [uid, []]));
  for (const entry of entries.toSorted((first, second) => first.sequence - second.sequence)) {
    groups.get(entry.uid).push(entry);
  }
  return [...groups.values()];
}

function expandGroup(entries, context) {
  const overrides = entries.filter(({ recurrenceId }) => recurrenceId);
  const masters = entries.filter(({ recurrenceId }) => !recurrenceId);
  if (masters.length === 0) {
    return overrides
      .filter(({ schedule }) => overlapsRange(schedule, context.range))
      .map((entry) => createSingleEvent(entry, `${entry.uid}/${entry.recurrenceId.date}`));
  }

  // Some generators give different events one UID.
  const [master, ...otherMasters] = masters.filter(
    ({ sequence }) => sequence === masters.at(-1).sequence,
  );
  const getIdentity = ({ uid, fields, schedule }) =>
    [uid, fields.title, schedule.startDate, schedule.startTime].join('/');
  return [
    ...expandMaster(master, overrides, context),
    ...otherMasters
      .filter((entry) => getIdentity(entry) !== getIdentity(master))
      .flatMap((entry) => expandMaster({ ...entry, uid: getIdentity(entry) }, [], context)),
  ];
}

function requireLimit(code, count, limit, unit) {
  if (count > limit)
    throw createFileError(code, `file has more than ${limit} ${unit} in the date range`, { limit });
}

function listEvents(groups, context, skippedEntries) {
  const eventsByUid = new Map();
  let occurrenceCount = 0;
  for (const entries of groups) {
    for (const event of readOrSkip(entries[0].fields.title, skippedEntries, () =>
      expandGroup(entries, context),
    )) {
      if (event.isCancelled) {
        skippedEntries.push(createSkippedEntry(event.fields.title, 'CANCELLED'));
      } else {
        eventsByUid.set(event.uid, event);
        occurrenceCount += event.instances.length;
      }
    }
    requireLimit('TOO_MANY_EVENTS', eventsByUid.size, MAX_BATCH_EVENT_COUNT, 'events');
    requireLimit(
      'TOO_MANY_OCCURRENCES',
      occurrenceCount,
      MAX_IMPORT_OCCURRENCE_COUNT,
      'occurrences',
    );
  }
  return [...eventsByUid.values()];
}

/**
 * Returns `{ drafts, skippedEntries }` for the entries of an iCalendar file that overlap `range`.
 * Floating times are in `timeZone`, else in the file's X-WR-TIMEZONE, else in `calendarTimeZone`.
 */
export function parseCalendarFile({ bytes, range, timeZone, calendarTimeZone }) {
  const { blocks, timeZoneName = '' } = readCalendarFile(bytes);
  const context = {
    range,
    localZone: calendarTimeZone,
    floatingZone: timeZone ?? findNamedZone(timeZoneName) ?? calendarTimeZone,
    resolveZone: createZoneResolver({
      definitions: blocks.filter(isZoneDefinition).map(({ component }) => component),
      rangeYear: Number(range.fromDate.slice(0, 4)),
      preferredZone: calendarTimeZone,
    }),
  };

  const skippedEntries = [];
  const entries = readEntries(
    blocks.filter((block) => !isZoneDefinition(block)),
    context,
    skippedEntries,
  );
  const drafts = listEvents(groupEntries(entries), context, skippedEntries).map(createDraft);
  drafts.sort((first, second) =>
    first.occurrences[0].startsAt.localeCompare(second.occurrences[0].startsAt),
  );
  return { drafts, skippedEntries };
}
