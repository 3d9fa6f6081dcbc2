import { joinPhrases } from '../../lib/text';

// An entry is a CalendarEntry of the phoneCalendar adapter. The link that ends its notes names its
// occurrence, so the calendar itself records what was exported, even after a kill or a reinstall.
const LINK_PREFIX = 'trestle://occurrences/';
const LINK_PATTERN = new RegExp(`${LINK_PREFIX}[0-9a-f-]{36}`, 'g');
const COMPARED_FIELDS = ['title', 'location', 'notes', 'start', 'end'];

function findFirstVenue({ venue, agendaSessions }) {
  return venue ?? agendaSessions?.find((session) => session.venue)?.venue;
}

export function createEntry(occurrence) {
  const { id, title, status, description, calendarName, allDay, timeZone } = occurrence;
  const venue = findFirstVenue(occurrence);
  return {
    title: status === 'cancelled' ? `Cancelled: ${title}` : title,
    location: joinPhrases([venue?.name, venue?.address]),
    notes: `${description}\n\n${calendarName}\n${LINK_PREFIX}${id}`.trim(),
    allDay,
    start: allDay ? occurrence.startDate : occurrence.startsAt,
    end: allDay ? occurrence.endDate : occurrence.endsAt,
    timeZone,
  };
}

/** Returns undefined for an entry that the user made. A description may quote another link. */
export function getEntryOccurrenceId({ notes }) {
  return notes.match(LINK_PATTERN)?.at(-1).slice(LINK_PREFIX.length);
}

// iOS cuts the times of an update to an all-day event, so a change of allDay replaces the entry.
const getMatchKey = (entry) => `${getEntryOccurrenceId(entry)}/${entry.allDay}`;

/**
 * Returns the changes that leave exactly one current entry per occurrence of `occurrences`. Any
 * other exported entry is deleted unless `isRetained(entry)`.
 */
export function diffEntries({ storedEntries, occurrences, isRetained }) {
  const occurrenceIds = new Set(occurrences.map(({ id }) => id));
  const unmatchedEntries = new Map(
    occurrences.map(createEntry).map((entry) => [getMatchKey(entry), entry]),
  );
  const updatedEntries = [];
  const deletedIds = [];

  for (const storedEntry of storedEntries.filter(getEntryOccurrenceId)) {
    const expectedEntry = unmatchedEntries.get(getMatchKey(storedEntry));
    unmatchedEntries.delete(getMatchKey(storedEntry));

    if (!expectedEntry) {
      const isDuplicate = occurrenceIds.has(getEntryOccurrenceId(storedEntry));
      if (isDuplicate || !isRetained(storedEntry)) deletedIds.push(storedEntry.id);
    } else if (COMPARED_FIELDS.some((name) => storedEntry[name] !== expectedEntry[name])) {
      updatedEntries.push({ ...expectedEntry, id: storedEntry.id });
    }
  }
  return { createdEntries: [...unmatchedEntries.values()], updatedEntries, deletedIds };
}
