import {
  BREAK_MARK,
  createGlobalPattern,
  createPattern,
  createSource,
  DATE_MARK,
  DAY,
  DAY_PART,
  LIST_WORD,
  MONTH,
  ORDINAL_SUFFIX,
  RANGE_WORD,
  TIME_MARK,
  WEEKDAY,
} from './patterns.js';

const YEAR = createSource`,? ?(?:20[2-9]\d|'\d\d)\b(?!-\d{4}| ?hrs)`;
const WORD_DAY = createSource`(?:(?:twenty|thirty)[- ])?(?:first|second|third|(?:four|fif|six|seven|eigh|nin)th)
  |tenth|eleventh|twelfth|[a-z]{3,5}teenth|twentieth|thirtieth`;
const NUMERIC_DATE = createSource`(?<![\d/:.])(?:\d{4}[-/.]\d\d?[-/.]\d\d?(?:T(?=\d))?|\d\d?/\d\d?(?:/(?:\d{4}|\d\d))?
  |\d\d?-\d\d?-(?:\d{4}|\d\d)|\d\d?\.\d\d?\.(?:\d{4}|\d\d))(?:(?<=T)|(?![\d/]|:\d|[ap]m))`;
const CALENDAR_DATE = createSource`${NUMERIC_DATE}
  |\b\d\d?[-/]?${MONTH}[-/]?(?:\d{4}|\d\d)\b
  |\b${MONTH}(?:\.? ?|-)(?:the )?(?:${DAY}|${WORD_DAY}\b)${YEAR}?
  |\b(?:the )?(?:${DAY}(?: of)?|${WORD_DAY}(?: day)? of)[ -]?${MONTH}\b(?!\.? ${DAY}(?!-\d\d?(?::|[ap]m)))${YEAR}?`;

const NEAR_DAY = createSource`today|tonight|tonite|tomorrow|tmrw|tmr|tomorow`;
const NAMED_DAY = createSource`\b(?:(?:this coming|this|next|coming) )?(?:${WEEKDAY}|${NEAR_DAY})(?:'s)?\b\.?(?: ${DAY_PART}\b)?`;
const ORDINAL_DAY = createSource`\d\d?${ORDINAL_SUFFIX}\b(?! (?:annual|grade|floor|degree|anniversary|place|st|street|ave|year|time)\b)`;
const EXPLICIT_DATE = createSource`(?:${NAMED_DAY}(?: ?(?:[-/&,]|and|through) ?${NAMED_DAY})?[ ,|(:-]{0,3})?${CALENDAR_DATE}
  (?: \(${WEEKDAY}\.?\)|(?: \||,)? ${WEEKDAY}\b\.?(?! (?:school|${DAY_PART})|,? ${CALENDAR_DATE}))?`;
const RELATIVE_DATE = createSource`${NAMED_DAY},? \(?(?:the )?${ORDINAL_DAY}|\bthe ${ORDINAL_DAY}
  |(?:\b(?:a|one|two) weeks? from |\bnext week,? (?:on )?)?${NAMED_DAY}(?: (?:of )?next week)?|\bthis ${DAY_PART}\b`;
export const ANY_DATE = createSource`${EXPLICIT_DATE}|${RELATIVE_DATE}`;

// Further days in the month of a date: "-10" or ", 10 and 17". "10-2" after a date is a time.
const FURTHER_DAYS = createSource`(?: ?(?:${RANGE_WORD}|${LIST_WORD}) ?(?:${WEEKDAY},? )?(?:the )?${DAY}
  (?! ?(?:-|to) ?(?:\d\d?(?![\d:]| ?[ap]m?\b.*\b[ap]m)|\d\d?:|noon)(?<! - \d\d?:?)| ${MONTH}\b| (?:annual|noon|degree|grade|in the)\b))*`;
const EXPLICIT_PATTERN = createGlobalPattern`(?<leadingDay>(?<![\w/:.-])${DAY} ?- ?(?=${DAY} ${MONTH}\b))?
  (?<date>${EXPLICIT_DATE})(?<furtherDays>${FURTHER_DAYS})(?<year>${YEAR})?`;
const MONTH_PATTERN = createGlobalPattern`\b${MONTH}\b(?! (?:day|for|madness))`;
const RELATIVE_PATTERN = createGlobalPattern`${RELATIVE_DATE}`;
const FURTHER_DAY_PATTERN = createGlobalPattern`(?:${WEEKDAY},? )?(?:the )?(\d+)${ORDINAL_SUFFIX}?`;
const HOLIDAY_NAME_PATTERN = /^(?:the )?(?:4th|fourth) of july$|^9\/11$/i;

const PENDING = createSource`\b(?:tb[adc]|to be (?:determined|announced|confirmed|decided))\b|(?<=^| )\?{2,}`;
const PENDING_PATTERN = createGlobalPattern`(?:\b(?:sometime |date )?(?:in |early |mid-? ?|late )?${MONTH}\b[ ,(-]*)?
  (?:\b(?:exact )?(?:dates?|time|location|venue|place)(?: and \w+|/\w+)?(?: is| are)?(?: still)?:? )?${PENDING}
  |\b(?:sometime in|early|mid|late)[ -]${MONTH}\b|\b(?:no date yet|date to (?:come|follow)|date pending)\b`;
const UNTIL_LEAD_PATTERN = /\b(?:through|thru|until|till?|ending|ends)(?: on)? $/i;
const EXCLUSION_LEAD_PATTERN = /\b(?:except|excluding|no \w+)(?: on| for)? $/i;
const RANGE_GAP_PATTERN = createPattern`^(?:[ ,()@${TIME_MARK}]|at|from)*(?:${RANGE_WORD}|\|[ |${TIME_MARK}]*|(?:and )?(?:end|return)(?:s|ing)?)
  (?:[ ,${TIME_MARK}]|at|on)*$`;

/**
 * @typedef {object} DateMention
 * @property {string} text
 * @property {number} [day] Replaces the day in `text`, as the 10 in "October 8-10".
 * @property {boolean} [isRelative] True for "tomorrow", "Saturday" or "the 14th".
 */

function extractExplicitDates(text) {
  const mentions = [];
  const hasSeveralDates = [...text.matchAll(EXPLICIT_PATTERN)].length > 1;

  const markedText = text.replace(EXPLICIT_PATTERN, (match, ...rest) => {
    if (hasSeveralDates && HOLIDAY_NAME_PATTERN.test(match)) return match;
    const { leadingDay, date, furtherDays, year = '' } = rest.at(-1);
    const dateText = date + year;

    if (leadingDay) mentions.push({ text: dateText, day: parseInt(leadingDay, 10) });
    mentions.push({ text: dateText });
    const markedDays = furtherDays.replace(FURTHER_DAY_PATTERN, (_, day) => {
      mentions.push({ text: dateText, day: Number(day) });
      return DATE_MARK;
    });
    return `${leadingDay ? `${DATE_MARK}-` : ''}${DATE_MARK}${markedDays}`;
  });
  return { text: markedText, mentions };
}

function extractRelativeDates(text) {
  const mentions = [];
  const monthName = text.match(MONTH_PATTERN)?.find((name) => /^[A-Z][a-z]/.test(name));
  const markedText = text.replace(RELATIVE_PATTERN, (match) => {
    // In "We end October with a dance on the 30th", the sentence names the month.
    const isInMonth = monthName && /\d/.test(match);
    mentions.push(
      isInMonth ? { text: `${match} of ${monthName}` } : { text: match, isRelative: true },
    );
    return DATE_MARK;
  });
  return { text: markedText, mentions };
}

/** Replaces each date with DATE_MARK. Beside a calendar date, a lone weekday is part of a name. */
export function extractDates(text) {
  const explicitDates = extractExplicitDates(text);
  return explicitDates.mentions.length > 0 ? explicitDates : extractRelativeDates(text);
}

/** Removes "TBD" and its like. `isDatePending` is false when it refers to the time or venue. */
export function extractPendingValues(text) {
  const matches = text.match(PENDING_PATTERN) ?? [];
  return {
    text: text.replace(PENDING_PATTERN, BREAK_MARK),
    isDatePending: matches.some((match) => !/^(?:time|location|venue|place)/i.test(match)),
  };
}

function getSeriesRole(textBefore, previousRole) {
  if (EXCLUSION_LEAD_PATTERN.test(textBefore) || previousRole === 'excluded') return 'excluded';
  return UNTIL_LEAD_PATTERN.test(textBefore) ? 'until' : 'from';
}

/**
 * Pairs `mentions` into `{ start, end?, role }` by the words between their marks in `markedText`.
 * `role` is what the range means to a repeat: "from", "until" or "excluded".
 */
export function pairDateRanges(markedText, mentions) {
  const gaps = markedText.split(DATE_MARK);
  const ranges = [];
  mentions.forEach((mention, index) => {
    const openRange = ranges.at(-1);
    if (openRange && !openRange.end && RANGE_GAP_PATTERN.test(gaps[index])) openRange.end = mention;
    else ranges.push({ start: mention, role: getSeriesRole(gaps[index], openRange?.role) });
  });
  return ranges;
}
