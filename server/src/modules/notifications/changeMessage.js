import { formatEnd, formatStart } from '../../lib/scheduleText.js';
import { formatVenue } from '../../lib/text.js';

// In order of importance.
const TITLE_PREFIXES = {
  deleted: 'Cancelled',
  cancelled: 'Cancelled',
  restored: 'Back on',
  rescheduled: 'Moved',
  venueChanged: 'New place',
  created: 'New',
};
const CHANGE_TYPES = Object.keys(TITLE_PREFIXES);
const MAX_LISTED_TITLE_COUNT = 2;

function describeMove({ oldValue, newValue }, timeZone) {
  const start = formatStart(newValue, timeZone);
  if (oldValue.startsAt !== newValue.startsAt) {
    return `Now ${start}\nWas ${formatStart(oldValue, timeZone)}`;
  }
  if (oldValue.endsAt !== newValue.endsAt) {
    return `Now ends ${formatEnd(newValue, timeZone)}\nWas ${formatEnd(oldValue, timeZone)}`;
  }
  return `Still starts ${start}, but times on the agenda changed`;
}

function describeVenueChange({ oldValue, newValue }) {
  const [oldVenue, newVenue] = [oldValue.venue, newValue.venue].map(formatVenue);
  if (oldVenue === newVenue) return 'A place on the agenda changed';
  if (!newVenue) return `No longer at ${oldVenue}`;
  return oldVenue ? `Now at ${newVenue}\nWas at ${oldVenue}` : `Now at ${newVenue}`;
}

const getLatestValue = ({ oldValue, newValue }) => newValue ?? oldValue;

/** Describes the date of the first change in full, and counts the other dates. */
function describeDates(changes, timeZone) {
  const [firstChange] = changes;
  const findChange = (type) =>
    changes.find(
      (change) => change.type === type && change.occurrenceId === firstChange.occurrenceId,
    );
  const [move, venueChange] = ['rescheduled', 'venueChanged'].map(findChange);
  const otherDateCount = new Set(changes.map(({ occurrenceId }) => occurrenceId)).size - 1;

  const lines = [
    move ? describeMove(move, timeZone) : formatStart(getLatestValue(firstChange), timeZone),
    venueChange && describeVenueChange(venueChange),
    otherDateCount > 0 &&
      `${otherDateCount} more ${otherDateCount === 1 ? 'date' : 'dates'} changed too`,
  ];
  return lines.filter(Boolean).join('\n');
}

function describeNewEvents(changes) {
  const titles = changes.slice(0, MAX_LISTED_TITLE_COUNT).map(({ newValue }) => newValue.title);
  const otherCount = changes.length - titles.length;
  return otherCount > 0 ? `${titles.join(', ')} and ${otherCount} more` : titles.join(' and ');
}

/** Puts first what matters most to the group: its own dates, then by type, then the soonest. */
function sortChanges({ changes, goingIds, savedIds }) {
  const compareByInclusion = (ids, a, b) => ids.has(b.occurrenceId) - ids.has(a.occurrenceId);
  return changes.toSorted(
    (a, b) =>
      compareByInclusion(goingIds, a, b) ||
      compareByInclusion(savedIds, a, b) ||
      CHANGE_TYPES.indexOf(a.type) - CHANGE_TYPES.indexOf(b.type) ||
      Date.parse(getLatestValue(a).startsAt) - Date.parse(getLatestValue(b).startsAt),
  );
}

/** Returns the one message that an audience group gets for all of its changes. */
export function createChangeMessage(group) {
  const changes = sortChanges(group);
  const { type, calendarId, eventId, occurrenceId } = changes[0];
  const message = {
    userIds: group.userIds,
    type: type === 'deleted' ? 'cancelled' : type,
    calendarId,
    eventId,
  };

  if (type === 'created' && changes.length > 1) {
    return {
      ...message,
      title: `${changes.length} new events`,
      body: describeNewEvents(changes),
      path: `/calendars/${calendarId}`,
    };
  }
  return {
    ...message,
    title: `${TITLE_PREFIXES[type]}: ${getLatestValue(changes[0]).title.replace(/\s+/g, ' ')}`,
    body: describeDates(changes, group.timeZone),
    path: `/occurrences/${occurrenceId}`,
    occurrenceId,
    hasMailFallback: type !== 'created' && group.goingIds.has(occurrenceId),
  };
}
