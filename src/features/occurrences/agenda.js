import { groupBy } from '../../lib/collections';
import { countDaysBetween } from '../../lib/dates';
import { formatCount, joinDetails } from '../../lib/text';
import { listVenueNames } from './venues';

/** Returns `{ date, dayNumber, sessions }` for each date on which a session starts. */
export function groupAgendaSessionsByDay(agendaSessions) {
  return [...groupBy(agendaSessions, ({ startDate }) => startDate)].map(([date, sessions]) => ({
    date,
    dayNumber: countDaysBetween(agendaSessions[0].startDate, date) + 1,
    sessions,
  }));
}

/** "3 days · 3 venues". */
export function formatAgendaSummary(agendaSessions) {
  const venueCount = listVenueNames(agendaSessions).length;
  return joinDetails(
    formatCount(groupAgendaSessionsByDay(agendaSessions).at(-1).dayNumber, 'day'),
    venueCount > 0 && formatCount(venueCount, 'venue'),
  );
}

/** @returns {'upcoming' | 'current' | 'ended'} */
export function getAgendaSessionStatus({ startsAt, endsAt }, now) {
  if (Date.parse(endsAt) <= now) return 'ended';
  return Date.parse(startsAt) <= now ? 'current' : 'upcoming';
}
