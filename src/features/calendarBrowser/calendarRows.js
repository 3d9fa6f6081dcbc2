import { getGroupEdges, groupBy } from '../../lib/collections';
import { splitSearchWords } from '../../lib/search';
import { compareText } from '../../lib/text';
import { ORGANIZATIONS } from '../calendars/organizations';
import { getDistanceMiles } from '../places/distance';

export const FOLLOWED_SCOPE = 'followed';

// As a search, it means the state and not every DeMolay chapter.
const DELAWARE_CODE = 'de';
const SYNONYM_GROUPS = [
  ['st', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
];

function listSearchWords({ name, city, state, region }) {
  const words = splitSearchWords(`${name} ${city} ${state} ${region}`.replaceAll('-', ' '));
  return words.flatMap((word) => SYNONYM_GROUPS.find((group) => group.includes(word)) ?? word);
}

/**
 * Adds each calendar's distance from `origin` (or null) and its search words, and sorts by distance
 * or else by region and name.
 */
export function sortCalendars(calendars, { origin, isNearestFirst }) {
  const entries = calendars.map((calendar) => ({
    calendar,
    distanceMiles: origin && getDistanceMiles(origin, calendar.geo),
    searchWords: listSearchWords(calendar),
    organizationWords: splitSearchWords(ORGANIZATIONS[calendar.organization].name),
  }));
  const compareGroups = isNearestFirst
    ? (a, b) => a.distanceMiles - b.distanceMiles
    : (a, b) => compareText(a.calendar.region, b.calendar.region);

  return entries.sort(
    (a, b) => compareGroups(a, b) || compareText(a.calendar.name, b.calendar.name),
  );
}

function isInScope(calendar, { scope, followedIds }) {
  if (scope === FOLLOWED_SCOPE) return followedIds.includes(calendar.id);
  return !scope || calendar.organization === scope;
}

function matchesPrefix({ searchWords, organizationWords }, prefix) {
  const hasPrefix = (word) => word.startsWith(prefix);
  return (
    searchWords.some(hasPrefix) || (prefix !== DELAWARE_CODE && organizationWords.some(hasPrefix))
  );
}

/** Filters sorted entries and groups them under region headers, in order of first appearance. */
export function createCalendarRows(entries, { search, ...scopeFilter }) {
  const prefixes = splitSearchWords(search.replaceAll('-', ' '));
  const matches = entries.filter(
    (entry) =>
      isInScope(entry.calendar, scopeFilter) &&
      prefixes.every((prefix) => matchesPrefix(entry, prefix)),
  );

  return [...groupBy(matches, ({ calendar }) => calendar.region)].flatMap(([region, group]) => [
    { type: 'region', key: region, title: `${region} · ${group.length}` },
    ...group.map(({ calendar, distanceMiles }, index) => ({
      type: 'calendar',
      key: calendar.id,
      calendar,
      distanceMiles,
      ...getGroupEdges(group, index),
    })),
  ]);
}
