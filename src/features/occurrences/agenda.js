import { groupBy } from '../../lib/collections';
import { countDaysBetween } from '../../lib/dates';
import { normalizeSearchText } from '../../lib/search';
import { formatCount, joinDetails } from '../../lib/text';

export const getVenueName = (venue) => venue?.name || venue?.address;

function listVenueNames(agendaSessions) {
  const names = agendaSessions.map(({ venue }) => getVenueName(venue)).filter(Boolean);
  return [...groupBy(names, normalizeSearchText).values()].map(([name]) => name);
}

/** The venue's name, or "3 venues" for an itinerary that has several. */
export function formatVenueSummary({ venue, agendaSessions }) {
  const names = listVenueNames(agendaSessions ?? []);
  return names.length > 1 ? formatCount(names.length, 'venue') : (names[0] ?? getVenueName(venue));
}

/** Returns `{ date, dayNumber, sessions }` for each date on which a session starts. */
export function groupSessionsByDay(agendaSessions) {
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
    formatCount(groupSessionsByDay(agendaSessions).at(-1).dayNumber, 'day'),
    venueCount > 0 && formatCount(venueCount, 'venue'),
  );
}

/** @returns {'upcoming' | 'current' | 'ended'} */
export function getSessionStatus({ startsAt, endsAt }, now) {
  if (Date.parse(endsAt) <= now) return 'ended';
  return Date.parse(startsAt) <= now ? 'current' : 'upcoming';
}
