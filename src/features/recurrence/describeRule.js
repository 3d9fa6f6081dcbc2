import { formatDateWithYear } from '../../lib/dates';
import { formatCount, formatList, joinPhrases } from '../../lib/text';
import { FREQUENCY_UNITS, MONTH_NAMES, ORDINAL_NAMES, parseRule, WEEKDAY_NAMES } from './repeat';

function describePattern({ frequency, interval, weekdays, ordinals }) {
  const unit = FREQUENCY_UNITS[frequency];
  const period = `every ${interval === 1 ? unit : formatCount(interval, unit)}`;
  if (weekdays.length === 0) return period;

  const dayNames = formatList(weekdays.map((weekday) => WEEKDAY_NAMES[weekday]));
  if (frequency === 'WEEKLY')
    return interval === 1 ? `every ${dayNames}` : `${period} on ${dayNames}`;

  const ordinalNames = formatList(
    ordinals.map((ordinal) => ORDINAL_NAMES.get(ordinal).toLowerCase()),
  );
  return interval === 1
    ? `${ordinalNames} ${dayNames}`
    : `${period} on the ${ordinalNames} ${dayNames}`;
}

/** "Repeats 2nd and 4th Tuesday, except Jul and Aug". */
export function describeRule(rrule) {
  const repeat = parseRule(rrule);
  if (!repeat) return 'Repeats on a custom schedule';

  const { skippedMonths, untilDate, count } = repeat;
  const clauses = [
    `Repeats ${describePattern(repeat)}`,
    skippedMonths.length > 0 &&
      `except ${formatList(skippedMonths.map((month) => MONTH_NAMES[month - 1]))}`,
    untilDate && `until ${formatDateWithYear(untilDate, 'MMM d')}`,
    count && formatCount(count, 'time'),
  ];
  return joinPhrases(clauses);
}
