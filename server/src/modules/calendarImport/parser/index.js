import { groupBy } from '../../../lib/collections.js';
import { BadRequestError } from '../../../lib/errors.js';
import { addDays } from '../../../lib/time.js';
import { requireWithinLimit } from '../../eventBatches/limits.js';
import { truncateSourceText } from '../../eventBatches/sourceText.js';
import { MAX_OCCURRENCE_DAY_COUNT } from '../../recurrence/schedule.js';
import { createDraft } from './drafts.js';
import { readEntry } from './entries.js';
import { parseBlock, readCalendarFile } from './file.js';
import { createSingleEvent, expandMaster, overlapsRange } from './series.js';
import { createZoneResolver, findNamedZone } from './timeZones.js';

// A zone offset moves a date by at most this much.
const RANGE_MARGIN_DAY_COUNT = 2;

const isZoneDefinition = ({ name }) => name === 'VTIMEZONE';

function groupBlocksByUid(blocks) {
  return [...groupBy(blocks, (block) => block.uid ?? block).values()];
}

/** Most of an export is past one-off events, which need no parsing. */
function removeDistantGroups(groups, { fromDate, toDate }) {
  const earliestDate = addDays(fromDate, -MAX_OCCURRENCE_DAY_COUNT - RANGE_MARGIN_DAY_COUNT);
  const latestDate = addDays(toDate, RANGE_MARGIN_DAY_COUNT);
  const isDistant = ({ isRecurring, startDate }) =>
    !isRecurring && (startDate < earliestDate || startDate > latestDate);
  return groups.filter((blocks) => !blocks.every(isDistant));
}

/** `entries` share a UID and are in SEQUENCE order, so the latest revision comes last. */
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

/** Returns the `events` of the blocks of one UID, and the `skipReason` of any that is left out. */
function readGroup(blocks, context) {
  if (blocks[0].name !== 'VEVENT') return { events: [], skipReason: 'NOT_AN_EVENT' };
  try {
    const entries = blocks.map((block) => readEntry(parseBlock(block), context));
    const events = expandGroup(
      entries.sort((first, second) => first.sequence - second.sequence),
      context,
    );
    return { events, skipReason: events.some(({ isCancelled }) => isCancelled) && 'CANCELLED' };
  } catch (error) {
    // ical.js, Temporal and zod each throw their own error for a malformed value.
    return { events: [], skipReason: error instanceof BadRequestError ? error.code : 'UNREADABLE' };
  }
}

function readGroups(groups, context) {
  const eventsByUid = new Map();
  const cancelledEvents = [];
  const skippedEntries = [];
  let occurrenceCount = 0;

  for (const blocks of groups) {
    const { events, skipReason } = readGroup(blocks, context);
    if (skipReason)
      skippedEntries.push({
        sourceText: truncateSourceText(blocks[0].summary),
        reason: skipReason,
      });
    for (const event of events) {
      if (event.isCancelled) cancelledEvents.push(event);
      else eventsByUid.set(event.uid, event);
      occurrenceCount += event.instances.length;
    }
    requireWithinLimit('TOO_MANY_EVENTS', eventsByUid.size);
    requireWithinLimit('TOO_MANY_OCCURRENCES', occurrenceCount);
  }
  return { events: [...eventsByUid.values()], cancelledEvents, skippedEntries };
}

/**
 * Returns `{ drafts, cancelledDrafts, skippedEntries }` for the entries that overlap `range`.
 * Floating times are in `timeZone`, else in the file's X-WR-TIMEZONE, else in `calendarTimeZone`.
 */
export function parseCalendarFile({ bytes, range, timeZone, calendarTimeZone }) {
  const { blocks, timeZoneName = '' } = readCalendarFile(bytes);
  const context = {
    range,
    localZone: calendarTimeZone,
    floatingZone: timeZone ?? findNamedZone(timeZoneName) ?? calendarTimeZone,
    resolveZone: createZoneResolver({
      definitionBlocks: blocks.filter(isZoneDefinition),
      rangeYear: Number(range.fromDate.slice(0, 4)),
      preferredZone: calendarTimeZone,
    }),
  };

  const groups = groupBlocksByUid(blocks.filter((block) => !isZoneDefinition(block)));
  const nearGroups = removeDistantGroups(groups, range);
  const { events, cancelledEvents, skippedEntries } = readGroups(nearGroups, context);
  const drafts = events.map(createDraft);
  drafts.sort((first, second) =>
    first.occurrences[0].startsAt.localeCompare(second.occurrences[0].startsAt),
  );
  return { drafts, cancelledDrafts: cancelledEvents.map(createDraft), skippedEntries };
}
