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

/** The date and the zone are listed only where they differ from `other`. */
function listScheduleLines(schedule, other) {
  return [
    formatDates(schedule) !== formatDates(other) && formatDates(schedule),
    formatTimes(schedule),
    schedule.timeZone !== other.timeZone && getTimeZoneName(schedule.timeZone),
  ];
}

const listVenueLines = (venue) => [venue?.name, venue?.address];

const SESSION_FORMAT = {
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

/** Words the API's field changes as `{ key, label, before, after }`, in the same order. */
export function describeChanges(changes) {
  return changes.map(({ field, from, to }) => {
    const {
      label = `Session: ${(to ?? from).title}`,
      listLines = (text) => [text],
      emptyText = 'None',
    } = FIELD_FORMATS[field] ?? SESSION_FORMAT;
    const formatValue = (value, other) =>
      value ? listLines(value, other).filter(Boolean).join('\n') : emptyText;

    return { key: field, label, before: formatValue(from, to), after: formatValue(to, from) };
  });
}
