import { formatDateWithYear, formatTime } from '../../lib/dates';
import { getTimeZoneName } from '../../lib/timeZones';
import { EVENT_TYPES } from '../occurrences/eventTypes';
import { formatTimeRange } from '../occurrences/schedule';
import { describeRule } from '../recurrence/describeRule';

function formatDates({ startDate, endDate }) {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map((date) => formatDateWithYear(date, 'EEE, MMM d')).join(' – ');
}

function formatTimes(schedule) {
  if (schedule.allDay) return 'All day';
  if (schedule.startDate === schedule.endDate) return formatTimeRange(schedule);
  return `${formatTime(schedule.startTime)} – ${formatTime(schedule.endTime)}`;
}

function listScheduleLines(schedule) {
  return [formatDates(schedule), formatTimes(schedule), getTimeZoneName(schedule.timeZone)];
}

const listVenueLines = (venue) => [venue?.name, venue?.address];

const AGENDA_SESSION_FORMAT = {
  listLines: (session) => [
    session.title,
    formatDates(session),
    formatTimes(session),
    ...listVenueLines(session.venue),
  ],
  emptyText: 'Not on the agenda',
};

const FIELD_FORMATS = {
  title: { label: 'Title' },
  type: { label: 'Type', listLines: (type) => [EVENT_TYPES[type].label] },
  schedule: { label: 'Time', listLines: listScheduleLines },
  rrule: {
    label: 'Repeat',
    listLines: (rrule) => [describeRule(rrule)],
    emptyText: 'Does not repeat',
  },
  venue: { label: 'Venue', listLines: listVenueLines },
  description: { label: 'Description' },
  visibility: {
    label: 'Members only',
    listLines: (visibility) => [visibility === 'members' ? 'On' : 'Off'],
  },
  posterUrl: { label: 'Poster', listLines: () => ['Poster'], emptyText: 'No poster' },
  posterDescription: { label: 'Poster description' },
};

/** Keeps the `lines` that differ from `otherLines`, or all of them if none does. */
function filterChangedLines(lines, otherLines) {
  const changedLines = lines.filter((line, index) => line !== otherLines[index]);
  return changedLines.length > 0 ? changedLines : lines;
}

/** Words the API's field changes as `{ key, label, before, after }`, in the same order. */
export function describeChanges(changes) {
  return changes.map(({ field, from, to }) => {
    const {
      label = `Session: ${(to ?? from).title}`,
      listLines = (text) => [text],
      emptyText = 'None',
    } = FIELD_FORMATS[field] ?? AGENDA_SESSION_FORMAT;

    function formatValue(value, other) {
      if (!value) return emptyText;
      const lines = filterChangedLines(listLines(value), other ? listLines(other) : []);
      return lines.filter(Boolean).join('\n') || 'None';
    }

    return { key: field, label, before: formatValue(from, to), after: formatValue(to, from) };
  });
}
