import { groupBy } from '../../lib/collections';
import { normalizeSearchText } from '../../lib/search';
import { formatCount } from '../../lib/text';

export const getVenueName = (venue) => venue?.name || venue?.address;

export function listVenueNames(agendaSessions) {
  const names = agendaSessions.map(({ venue }) => getVenueName(venue)).filter(Boolean);
  return [...groupBy(names, normalizeSearchText).values()].map(([name]) => name);
}

/** The venue's name, or "3 venues" for an itinerary that has several. */
export function formatVenueSummary({ venue, agendaSessions }) {
  const names = listVenueNames(agendaSessions ?? []);
  return names.length > 1 ? formatCount(names.length, 'venue') : (names[0] ?? getVenueName(venue));
}
