import { addMonths } from '../../../lib/time.js';
import { listRuleDates } from '../../recurrence/rules.js';
import { resolveDateRange } from './dateResolver.js';
import { createPattern } from './patterns.js';

// Keeps the work linear in the length of the text.
const MAX_EXCLUDED_RANGE_COUNT = 24;

const CANCELLATION_PATTERN = createPattern`\bno (?:\w+ )?(?:meetings?|practice|school|rehearsal|class|youth group|events?|activities)\b(?! (?:in|that)\b)
  |(?<!\b(?:if|unless|may be) [\w ]{0,20})\b(?:cancell?ed|called off)\b(?! (?:if|in case)\b)|\b(?:is|be|office|building|lodge|hall) closed\b`;

const getHeadingText = ({ anchor, titleFragment }) => `${titleFragment?.text} ${anchor.text}`;
const listExcludedRanges = ({ anchor }) =>
  anchor.repeat ? anchor.dateRanges.filter(({ role }) => role === 'excluded') : [];

/** True for an Entry such as "March 23 - no meeting". */
export function isCancellation(entry) {
  return listExcludedRanges(entry).length === 0 && CANCELLATION_PATTERN.test(getHeadingText(entry));
}

/** Lists the dates of `series` that its own `entry`, or a cancellation that names it, rules out. */
export function listExcludedDates(series, entry, cancellations, context) {
  const noun = series.title?.toLowerCase().match(/(\w+?)s?$/)?.[1];
  const cancelledRanges = cancellations
    .filter((cancellation) => noun && getHeadingText(cancellation).toLowerCase().includes(noun))
    .flatMap(({ anchor }) => anchor.dateRanges);
  const ranges = [...listExcludedRanges(entry), ...cancelledRanges]
    .slice(0, MAX_EXCLUDED_RANGE_COUNT)
    .map((range) => resolveDateRange(range, context));
  if (ranges.length === 0 || !series.startDate) return [];

  return listRuleDates(series, series.startDate, addMonths(series.startDate, 24)).filter((date) =>
    ranges.some(({ startDate, endDate }) => date >= startDate && date <= (endDate ?? startDate)),
  );
}
