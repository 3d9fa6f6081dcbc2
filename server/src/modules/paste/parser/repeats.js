import { addDays, addMonths } from '../../../lib/time.js';
import { listRuleDates } from '../../recurrence/rules.js';
import {
  BREAK_MARK,
  createGlobalPattern,
  createPattern,
  createSource,
  DAY,
  DAY_PART,
  getMonthNumber,
  getWeekdayCode,
  LIST_WORD,
  MONTH,
  RANGE_WORD,
  replacePatterns,
  WEEKDAY,
} from './patterns.js';

const POSITIONS = { fir: 1, sec: 2, thi: 3, fou: 4, fif: 5, las: -1 };
const ORDINAL = createSource`1st|2nd|3rd|[45]th|first|second|third|fourth|fifth|last`;
const SEPARATOR = createSource` ?(?:${LIST_WORD}|/) ?`;
const WEEKDAYS = createSource`${WEEKDAY}(?:'?s)?\b\.?(?:${SEPARATOR}${WEEKDAY}s?\b){0,6}(?: ${DAY_PART}s?\b)?`;
const ORDINAL_WEEKDAYS = createSource`(?:${ORDINAL}${SEPARATOR}){0,4}${ORDINAL} ${WEEKDAYS}`;
const EACH_MONTH = createSource`,? (?:(?:of |in )?(?:each|every|the) month|monthly)\b`;
const EVERY = createSource`(?:every|each)(?: other| (?:two|2) weeks,?(?: on)?| week,?(?: on)?)?|(?:bi-?)?weekly,?(?: on)?|alternat(?:e|ing)`;

const parsePosition = (text) => POSITIONS[text.slice(0, 3).toLowerCase()] ?? parseInt(text, 10);
const listMatches = (text, source) => text.match(createGlobalPattern`\b${source}`) ?? [];
const listWeekdayCodes = (text) => [
  ...new Set(listMatches(text, `(?!month)${WEEKDAY}`).map(getWeekdayCode)),
];

function createOrdinalRule(text) {
  const days = listMatches(text, ORDINAL_WEEKDAYS).flatMap((part) =>
    listWeekdayCodes(part).flatMap((code) =>
      listMatches(part, ORDINAL).map((ordinal) => parsePosition(ordinal) + code),
    ),
  );
  return `FREQ=MONTHLY;BYDAY=${[...new Set(days)]}`;
}

function createWeeklyRule(text) {
  const interval = /other|two|2|bi-?week|alternat/i.test(text) ? ';INTERVAL=2' : '';
  const weekdayCodes = listWeekdayCodes(text);
  return `FREQ=WEEKLY${interval}${weekdayCodes.length > 0 ? `;BYDAY=${weekdayCodes}` : ''}`;
}

// The first form that matches wins.
const REPEAT_FORMS = [
  {
    pattern: createPattern`\b(?:(?:every|each|monthly,?(?: on)?(?: the)?)[ ]
      |(?:the )?(?=${ORDINAL}(?:(?: ${WEEKDAYS})?${SEPARATOR}${ORDINAL}| \w+days| ${WEEKDAYS}${EACH_MONTH})))
      ${ORDINAL_WEEKDAYS}(?:${SEPARATOR}${ORDINAL_WEEKDAYS}){0,4}${EACH_MONTH}?`,
    createRule: createOrdinalRule,
  },
  {
    pattern: createPattern`\b(?:(?:the )?${DAY} of (?:each|every) month|(?:monthly|every month) on the ${DAY})`,
    createRule: (text) => `FREQ=MONTHLY;BYMONTHDAY=${Number(text.match(/\d+/)[0])}`,
  },
  {
    pattern: createPattern`\b(?:${EVERY} ${WEEKDAYS}|(?=\w+days\b|\w+day ${DAY_PART}s)${WEEKDAYS}
      |${WEEKDAYS}(?=.{0,30}\b(?:weekly|every week)\b)|every (?:other )?week\b|repeats (?:bi-?)?weekly)|(?<=^|[(,] ?)(?:bi-?)?weekly(?=$|[),])`,
    createRule: createWeeklyRule,
  },
  {
    pattern: /\b(?:(?:every|each) (?:day|night)|(?<!^)(?:daily|nightly)(?! [a-z]{5}))\b/i,
    createRule: () => 'FREQ=DAILY',
  },
];

const BARE_MONTH = createSource`\b${MONTH}\b(?!\.? ?${DAY})`;
const WEEKLY_PATTERN = /(?<= )(?:weekly|every week)\b/;
const COUNT_PATTERN = /\bfor ([1-9]\d?) (weeks|sessions)\b/i;
const SKIPPED_MONTHS_PATTERN = createPattern`\b(?:except|excluding|dark|no meetings?)(?: in| for)?
  [ ]${BARE_MONTH}(?:(?:${SEPARATOR}| or )${BARE_MONTH})*`;
const SEASON_PATTERN = createPattern`(?:from )?${BARE_MONTH}\.? ?${RANGE_WORD} ?${BARE_MONTH}`;
const LAST_MONTH_PATTERN = createPattern`\b(in|during|through|thru|until) (?:the end of )?(${BARE_MONTH})`;
const ALL_MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

function findActiveMonths(text) {
  const listMonths = (pattern) =>
    listMatches(text.match(pattern)?.[0] ?? '', `${MONTH}\\b`).map(getMonthNumber);
  const skippedMonths = listMonths(SKIPPED_MONTHS_PATTERN);
  const [firstMonth = 1, lastMonth = 12] = listMonths(SEASON_PATTERN);
  const getOffset = (month) => (month - firstMonth + 12) % 12;
  return ALL_MONTHS.filter(
    (month) => getOffset(month) <= getOffset(lastMonth) && !skippedMonths.includes(month),
  );
}

function appendLimits(rule, text) {
  const months = findActiveMonths(text);
  const [, amount, unit] = text.match(COUNT_PATTERN) ?? [];
  const datesPerWeek = rule.split(',').length / (rule.includes('INTERVAL=2') ? 2 : 1);
  const count = Math.ceil(amount * (unit?.toLowerCase() === 'weeks' ? datesPerWeek : 1));
  return [rule, months.length % 12 > 0 && `BYMONTH=${months}`, count && `COUNT=${count}`]
    .filter(Boolean)
    .join(';');
}

/** Removes a phrase such as "2nd & 4th Mondays", and returns it as `repeat`. */
export function extractRepeat(text) {
  const form = REPEAT_FORMS.find(({ pattern }) => pattern.test(text));
  if (!form) return { text };

  const qualifiers = [WEEKLY_PATTERN, SKIPPED_MONTHS_PATTERN, SEASON_PATTERN, COUNT_PATTERN];
  const markedText = replacePatterns(text, [form.pattern, ...qualifiers], BREAK_MARK);
  const [, preposition, monthName] = markedText.match(LAST_MONTH_PATTERN) ?? [];
  const repeat = {
    rule: appendLimits(form.createRule(text.match(form.pattern)[0]), text),
    lastMonth: monthName && getMonthNumber(monthName),
    isSingleMonth: /^(?:in|during)$/i.test(preposition),
  };
  return { text: markedText.replace(LAST_MONTH_PATTERN, BREAK_MARK), repeat };
}

function getMonthBounds(month, fromDate) {
  const offset = (month - Number(fromDate.slice(5, 7)) + 12) % 12;
  const firstDate = addMonths(`${fromDate.slice(0, 7)}-01`, offset);
  return {
    firstDate: offset === 0 ? fromDate : firstDate,
    lastDate: addDays(addMonths(firstDate, 1), -1),
  };
}

/** Returns `{ rrule, startDate }`, where `startDate` is the rule's first date from `fromDate`. */
export function resolveRepeat({ rule, lastMonth, isSingleMonth }, fromDate, untilDate) {
  const monthBounds = lastMonth ? getMonthBounds(lastMonth, fromDate) : {};
  const searchStart = isSingleMonth ? monthBounds.firstDate : fromDate;
  const series = { rrule: rule.replace(';INTERVAL=2', ''), startDate: searchStart };
  const [startDate = null] = listRuleDates(series, searchStart, addMonths(searchStart, 12));

  const lastDate = rule.includes('COUNT') ? null : (untilDate ?? monthBounds.lastDate);
  return { startDate, rrule: lastDate ? `${rule};UNTIL=${lastDate.replaceAll('-', '')}` : rule };
}
