import { formatDateWithYear } from '../../lib/dates';

/** Words the dates that a draft applies to. Returns undefined unless it edits a series. */
export function formatScopeLabel({ baseEvent, scope }) {
  if (!baseEvent?.rrule) return undefined;
  const date = formatDateWithYear(baseEvent.startDate, 'MMMM d');
  return { this: `${date} only`, following: `${date} and after`, all: 'All dates' }[scope];
}
