import { addDays, countDaysBetween } from '../../lib/time.js';
import { formatRuleParts, listRuleDates, parseRuleParts } from './rules.js';

function endRuleOn(rrule, untilDate) {
  const parts = parseRuleParts(rrule);
  parts.delete('COUNT');
  return formatRuleParts(parts.set('UNTIL', untilDate.replaceAll('-', '')));
}

function reduceRuleCount(rrule, usedCount) {
  const parts = parseRuleParts(rrule);
  if (parts.has('COUNT')) parts.set('COUNT', Math.max(1, parts.get('COUNT') - usedCount));
  return formatRuleParts(parts);
}

/**
 * Divides a series into `earlier`, which ends the day before `splitDate`, and `later`. Together
 * they produce the dates of `event`. Returns null if the series has no date before `splitDate`.
 */
export function splitSeries(event, splitDate) {
  const toDate = splitDate > event.expandedUntil ? splitDate : event.expandedUntil;
  const dates = listRuleDates(event, event.startDate, toDate);
  const earlierCount = dates.filter((date) => date < splitDate).length;
  if (earlierCount === 0) return null;

  const lastDate = dates[earlierCount - 1];
  const startDate = dates[earlierCount] ?? splitDate;
  // A dropped date can lie past the end of the rule, which must not grow up to it.
  const untilDate = earlierCount < dates.length ? addDays(splitDate, -1) : lastDate;
  return {
    earlier: { rrule: endRuleOn(event.rrule, untilDate), lastDate },
    later: {
      rrule: reduceRuleCount(event.rrule, earlierCount),
      startDate,
      endDate: addDays(startDate, countDaysBetween(event.startDate, event.endDate)),
    },
  };
}
