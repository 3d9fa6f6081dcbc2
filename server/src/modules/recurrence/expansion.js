import { addDays, addMonths, countDaysBetween, getLocalDate } from '../../lib/time.js';
import { createRuleError, listRuleDates, normalizeRule } from './rules.js';
import { resolveSchedule } from './schedule.js';

const HORIZON_MONTH_COUNT = 24;
// Long enough to reach the next February 29.
const FIRST_DATE_SEARCH_MONTH_COUNT = 96;
export const MAX_SERIES_DATE_COUNT = 2000;
const PREVIEW_DATE_COUNT = 6;

/** Returns the last date for which series have occurrence rows at the instant `now`. */
export function getHorizonDate(now) {
  return addMonths(getLocalDate(now, 'UTC'), HORIZON_MONTH_COUNT);
}

/** Lists the event's dates through `horizonDate`; the first date is included even past it. */
export function listRecurrenceDates(event, horizonDate) {
  const { rrule, startDate } = event;
  if (!rrule) return [startDate];

  const dates = listRuleDates(event, startDate, horizonDate);
  if (dates.length > MAX_SERIES_DATE_COUNT) {
    const reason = `produces ${dates.length} dates from startDate ${startDate}; the limit is ${MAX_SERIES_DATE_COUNT}`;
    throw createRuleError('RULE_HAS_TOO_MANY_DATES', rrule, reason);
  }
  if (dates.length > 0) return dates;

  const searchEndDate = addMonths(startDate, FIRST_DATE_SEARCH_MONTH_COUNT);
  const [firstDate] = listRuleDates(event, startDate, searchEndDate);
  if (!firstDate) {
    throw createRuleError('RULE_HAS_NO_DATES', rrule, `matches no date from ${startDate}`);
  }
  return [firstDate];
}

/** Returns the resolved schedule of the event's occurrence on `recurrenceDate`. */
export function scheduleOccurrence(event, recurrenceDate) {
  const endDate = addDays(recurrenceDate, countDaysBetween(event.startDate, event.endDate));
  return { recurrenceDate, ...resolveSchedule({ ...event, startDate: recurrenceDate, endDate }) };
}

export function expandEvent(event, horizonDate) {
  return listRecurrenceDates(event, horizonDate).map((date) => scheduleOccurrence(event, date));
}

/** Lists the next dates of an unsaved series. */
export function previewRule(event, now) {
  const today = getLocalDate(now, event.timeZone);
  return listRecurrenceDates({ ...event, rrule: normalizeRule(event) }, getHorizonDate(now))
    .filter((date) => date >= today)
    .slice(0, PREVIEW_DATE_COUNT);
}
