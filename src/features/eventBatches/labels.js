import { formatDate, formatDateWithYear, formatTime } from '../../lib/dates';
import { formatCount, formatList, joinDetails, joinPhrases } from '../../lib/text';
import { getTimeZoneName } from '../../lib/timeZones';
import { EVENT_TYPES } from '../occurrences/eventTypes';
import { formatTimeRange } from '../occurrences/schedule';
import { describeRule } from '../recurrence/describeRule';
import { completeSchedule } from './drafts';

export const SOURCE_NAMES = { paste: 'Smart paste', import: 'Import' };

export const TYPE_LABELS = Object.fromEntries(
  Object.entries(EVENT_TYPES).map(([type, { label }]) => [type, label]),
);

const WARNINGS = {
  LIKELY_DUPLICATE: {
    label: 'May be a duplicate',
    formatMessage: ({ duplicateTitle }) =>
      `“${duplicateTitle}” is already on the calendar that day.`,
  },
  WEEKDAY_MISMATCH: {
    label: 'Check the date',
    formatMessage: ({ startDate }) =>
      `The weekday and the date don’t agree. ${formatDate(startDate, "MMMM d 'is a' EEEE")}.`,
  },
  DAY_FIRST_DATE: {
    label: 'Day before month',
    formatMessage: ({ startDate }) =>
      `The dates put the day first, so we read ${formatDate(startDate, 'MMMM d')}.`,
  },
  IN_PAST: { label: 'In the past', formatMessage: () => 'This date has already passed.' },
  MERIDIEM_GUESSED: {
    label: 'AM or PM?',
    formatMessage: ({ startTime }) =>
      `The text doesn’t say AM or PM. We guessed ${formatTime(startTime)}.`,
  },
  TEXT_TRUNCATED: {
    label: 'Shortened',
    formatMessage: () => 'The title, venue or description was too long, so its end is cut off.',
  },
};

export const SKIP_REASONS = {
  ALREADY_IMPORTED: 'Already imported, and left as it is',
  CANCELLED: 'Marked as cancelled or not happening',
  NOT_AN_EVENT: 'A task or note, not an event',
  UNREADABLE: 'Its date or details couldn’t be read',
  UNKNOWN_TIME_ZONE: 'Its time zone isn’t one we know',
  INVALID_RULE: 'It repeats in a way that Trestle can’t follow',
  END_BEFORE_START: 'It ends before it starts',
  EVENT_TOO_LONG: 'It lasts more than 366 days',
};

export function listWarningMessages({ warnings, parsedDraft }) {
  return warnings.map((code) => WARNINGS[code]?.formatMessage(parsedDraft)).filter(Boolean);
}

export function describeRequirement({ fields }) {
  if (!fields.startDate) return 'a date';
  return fields.title.trim() ? 'a fix' : 'a title';
}

export function listWarningBadges({ warnings }) {
  return warnings.map((code) =>
    code === 'TIME_NOT_FOUND'
      ? { label: 'No time found', tone: 'danger', icon: 'alert-circle' }
      : { label: WARNINGS[code].label, tone: 'accentContainer', icon: 'warning' },
  );
}

/** "1 needs a date", "2 to check" or "Ready to create". */
export function describeReviewStatus(drafts) {
  const requirements = drafts.filter((draft) => !draft.isComplete).map(describeRequirement);
  if (requirements.length > 0) {
    const requirement = new Set(requirements).size === 1 ? requirements[0] : 'a fix';
    return `${formatCount(requirements.length, 'needs', 'need')} ${requirement}`;
  }
  const warningCount = drafts.filter(({ warnings }) => warnings.length > 0).length;
  return warningCount > 0 ? `${warningCount} to check` : 'Ready to create';
}

function formatDates(fields) {
  const { startDate, endDate } = fields;
  if (!startDate) return null;
  const isMultiDay = endDate > completeSchedule({ ...fields, endDate: null }).endDate;
  return isMultiDay
    ? `${formatDate(startDate, 'MMM d')} – ${formatDateWithYear(endDate, 'MMM d')}`
    : formatDateWithYear(startDate, 'EEE, MMM d');
}

function formatTimes({ allDay, startTime, endTime }) {
  return allDay ? 'All day' : formatTimeRange({ startTime, endTime: endTime ?? startTime });
}

/** "Sat, Apr 10 · 9:00 AM – 1:00 PM · Fundraiser", with the repeat and the venue below. */
export function summarizeDraft({ fields }, calendarTimeZone) {
  const { allDay, rrule, type, timeZone, venue, visibility } = fields;
  const zoneName = !allDay && timeZone !== calendarTimeZone && getTimeZoneName(timeZone);
  const summary = joinDetails(
    formatDates(fields),
    formatTimes(fields),
    zoneName,
    EVENT_TYPES[type].label,
  );
  const venueLine = joinDetails(
    venue.name || venue.address,
    visibility === 'members' && 'Members only',
  );
  return [summary, rrule && describeRule(rrule), venueLine].filter(Boolean).join('\n');
}

const FILE_VALUE_FORMATTERS = {
  schedule: (occurrence) => joinDetails(formatDates(occurrence), formatTimes(occurrence)),
  title: ({ title }) => `“${title}”`,
  venue: ({ venue }) => joinPhrases([venue.name, venue.address]),
};
const PRESENCE_MESSAGES = {
  addition: 'Only in the file',
  removal: 'Not in the file',
  cancellation: 'Cancelled in the file',
};

/** "Sat, Apr 10 and 2 more dates", with what the file says on a second line. */
export function describeChangedEvent({ startDate, dateCount, differences, fileOccurrence }) {
  const dates = [
    formatDateWithYear(startDate, 'EEE, MMM d'),
    dateCount > 1 && formatCount(dateCount - 1, 'more date'),
  ];
  const formatValue = (difference) => FILE_VALUE_FORMATTERS[difference](fileOccurrence);
  const message =
    PRESENCE_MESSAGES[differences[0]] ??
    `In the file: ${joinDetails(...differences.map(formatValue))}`;
  return `${formatList(dates.filter(Boolean))}\n${message}`;
}
