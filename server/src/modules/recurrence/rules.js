import { RRuleTemporal } from 'rrule-temporal';
import { Temporal } from 'temporal-polyfill';
import { BadRequestError } from '../../lib/errors.js';
import { addDays } from '../../lib/time.js';

const createListPattern = (item) => new RegExp(`^(${item})(,(${item}))*$`);
const WEEKDAY = '(MO|TU|WE|TH|FR|SA|SU)';

// The RFC 5545 rule parts that produce at most one date a day.
const RULE_PART_PATTERNS = new Map([
  ['FREQ', /^(DAILY|WEEKLY|MONTHLY|YEARLY)$/],
  ['INTERVAL', /^[1-9]\d{0,2}$/],
  ['COUNT', /^[1-9]\d{0,3}$/],
  ['UNTIL', /^\d{8}(T\d{6}Z?)?$/],
  ['WKST', new RegExp(`^${WEEKDAY}$`)],
  ['BYDAY', createListPattern(`([+-]?[1-9]\\d?)?${WEEKDAY}`)],
  ['BYMONTH', createListPattern('0?[1-9]|1[0-2]')],
  ['BYMONTHDAY', createListPattern('[+-]?(0?[1-9]|[12]\\d|3[01])')],
  ['BYYEARDAY', createListPattern('[+-]?[1-9]\\d{0,2}')],
  ['BYWEEKNO', createListPattern('[+-]?[1-9]\\d?')],
  ['BYSETPOS', createListPattern('[+-]?[1-9]\\d{0,2}')],
]);

export function createRuleError(code, rrule, reason) {
  return new BadRequestError(code, `rrule "${rrule}" ${reason}`, { field: 'rrule' });
}

export function formatRuleParts(parts) {
  return [...parts].map((entry) => entry.join('=')).join(';');
}

/** Validates `rrule` and returns a Map from each part's name to its value. */
export function parseRuleParts(rrule) {
  const entries = rrule
    .toUpperCase()
    .replace(/^RRULE:|\s/g, '')
    .split(';')
    .filter(Boolean)
    .map((part) => part.split('='));

  for (const [name, value = ''] of entries) {
    if (!RULE_PART_PATTERNS.get(name)?.test(value)) {
      throw createRuleError('INVALID_RULE', rrule, `has the unsupported part ${name}=${value}`);
    }
  }
  const parts = new Map(entries);
  if (!parts.has('FREQ')) throw createRuleError('INVALID_RULE', rrule, 'has no FREQ');
  return parts;
}

/** Returns the last local date on which an occurrence at `startTime` is not after `until`. */
function getUntilDate(until, { startTime, timeZone }) {
  if (!until.includes('T') || !startTime) {
    return Temporal.PlainDate.from(until.slice(0, 8)).toString();
  }
  const localUntil = until.endsWith('Z')
    ? Temporal.Instant.from(until).toZonedDateTimeISO(timeZone).toPlainDateTime()
    : Temporal.PlainDateTime.from(until);
  const [date, time] = localUntil.toString().split('T');
  return time >= startTime ? date : addDays(date, -1);
}

/** Validates `event.rrule` and returns it in uppercase, with UNTIL as a local date. */
export function normalizeRule(event) {
  const parts = parseRuleParts(event.rrule);
  if (parts.has('UNTIL')) {
    try {
      parts.set('UNTIL', getUntilDate(parts.get('UNTIL'), event).replaceAll('-', ''));
    } catch (error) {
      throw createRuleError('INVALID_RULE', event.rrule, `has an invalid UNTIL: ${error.message}`);
    }
  }
  return formatRuleParts(parts);
}

/**
 * Lists the dates that a normalized rule produces from `fromDate` through `toDate`. The expansion
 * runs in UTC because in a real zone the library skips a time inside the spring gap.
 */
export function listRuleDates({ rrule, startDate }, fromDate, toDate) {
  if (fromDate > toDate) return [];
  try {
    const rruleString = `DTSTART:${startDate.replaceAll('-', '')}T000000Z\nRRULE:${rrule}`;
    return new RRuleTemporal({ rruleString })
      .between(new Date(fromDate), new Date(toDate), true)
      .map((dateTime) => new Date(dateTime.epochMilliseconds).toISOString().slice(0, 10));
  } catch (error) {
    throw createRuleError('INVALID_RULE', rrule, `cannot be expanded: ${error.message}`);
  }
}
