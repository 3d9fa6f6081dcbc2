import ICAL from 'ical.js';
import { Temporal } from 'temporal-polyfill';
import { addDays, isTimeZone } from '../../../lib/time.js';
import { EntryError } from './errors.js';
import { parseBlock } from './file.js';

const SAMPLE_INTERVAL_DAY_COUNT = 3;
const SAMPLE_COUNT = 122;

// "Central Standard Time" and "(UTC-06:00) Central Time (US & Canada)".
const WINDOWS_NAME_PATTERN =
  /^(?:\([^)]*\) )?(.+?)(?: (?:Standard |Daylight )?Time)?(?: \(US (?:&|and) Canada\))?$/;
const ZONES_BY_WINDOWS_NAME = new Map([
  ['Eastern', 'America/New_York'],
  ['Central', 'America/Chicago'],
  ['Mountain', 'America/Denver'],
  ['US Mountain', 'America/Phoenix'],
  ['Arizona', 'America/Phoenix'],
  ['Pacific', 'America/Los_Angeles'],
  ['Alaskan', 'America/Anchorage'],
  ['Hawaiian', 'Pacific/Honolulu'],
  ['Coordinated Universal', 'UTC'],
  ['W. Europe', 'Europe/Berlin'],
  ['AUS Eastern', 'Australia/Sydney'],
  ['New Zealand', 'Pacific/Auckland'],
]);

/** Returns the canonical IANA name in "US/Central" or "/mozilla.org/20050126_1/America/Chicago". */
export function findNamedZone(name) {
  const parts = name.trim().split('/');
  const ianaName = [3, 2, 1].map((partCount) => parts.slice(-partCount).join('/')).find(isTimeZone);
  if (ianaName)
    return new Intl.DateTimeFormat('en', { timeZone: ianaName }).resolvedOptions().timeZone;
  return name === 'GMT' ? 'UTC' : ZONES_BY_WINDOWS_NAME.get(name.match(WINDOWS_NAME_PATTERN)?.[1]);
}

/** Returns an IANA zone that has the offsets of the VTIMEZONE `definition` throughout `year`. */
function findEquivalentZone(definition, year, preferredZone) {
  const zone = new ICAL.Timezone(definition);
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const noon = `${addDays(`${year}-01-01`, index * SAMPLE_INTERVAL_DAY_COUNT)}T12:00:00`;
    return {
      dateTime: Temporal.PlainDateTime.from(noon),
      offsetSeconds: zone.utcOffset(ICAL.Time.fromDateTimeString(noon)),
    };
  });
  const candidates = [
    preferredZone,
    ...ZONES_BY_WINDOWS_NAME.values(),
    'Europe/London',
    ...Intl.supportedValuesOf('timeZone'),
  ];
  return candidates.find((candidate) =>
    samples.every(
      ({ dateTime, offsetSeconds }) =>
        dateTime.toZonedDateTime(candidate).offsetNanoseconds === offsetSeconds * 1e9,
    ),
  );
}

/**
 * Returns `resolveZone(tzid, year)`. A custom zone is matched in `rangeYear`, and failing that in the
 * value's own `year`, for a file written before its zone changed its rules.
 */
export function createZoneResolver({ definitionBlocks, rangeYear, preferredZone }) {
  const blocksByTzid = new Map(definitionBlocks.map((block) => [block.tzid, block]));
  const cache = new Map();

  function findZone(tzid, year) {
    const key = `${year}/${tzid}`;
    if (!cache.has(key)) {
      const block = blocksByTzid.get(tzid);
      cache.set(
        key,
        findNamedZone(tzid) ??
          (block && findEquivalentZone(parseBlock(block), year, preferredZone)),
      );
    }
    return cache.get(key);
  }

  return function resolveZone(tzid, year) {
    const timeZone = findZone(tzid, Math.max(year, rangeYear)) ?? findZone(tzid, year);
    if (!timeZone) throw new EntryError('UNKNOWN_TIME_ZONE', `TZID "${tzid}" matches no IANA zone`);
    return timeZone;
  };
}
