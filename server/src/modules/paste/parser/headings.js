import { createPattern, DAY, LIST_WORD, MONTH, RANGE_WORD, WEEKDAY } from './patterns.js';

const HEADING_PATTERN = createPattern`^\W*(?:(?:[\w' ]+ )?(?:events|calendar|schedule|activities|up|month) (?:for|in|of|-) )?
  (?<month>${MONTH})\b\.?,?(?: (?<year>20\d\d|'\d\d))?(?: (?:events|calendar|schedule|activities|dates))?\W*$`;
const DAY_LINE_PATTERN = createPattern`^(?<weekday>${WEEKDAY}\b\.?(?:[-/]${WEEKDAY}\b)?[ ,|]*)?(?:the )?
  (?<days>${DAY}(?: ?(?:${RANGE_WORD}|${LIST_WORD}) ?(?:${WEEKDAY} )?${DAY}(?! ?- ?\d))*)
  (?![-.]\d|(?: of)?[ -]${MONTH}\b(?! (?:day|for|madness)|\.? ${DAY}))`;

const ITEM_SEPARATOR_PATTERN = /; |(?<!\d(?:st|nd|rd|th)), (?=\d\d?(?:st|nd|rd|th) )/;
const WEEK_HEADING_PATTERN = createPattern`^week of ((?:${MONTH}\.? |\d\d?/)${DAY}(?:,? 20\d\d)?):?$`;
const MONTH_CELL_PATTERN = createPattern`^(?<month>${MONTH})\b`;
const INLINE_HEADING_PATTERN = createPattern`^(${MONTH}\.?(?: 20\d\d)?): (?=(?:${WEEKDAY}\.? )?${DAY})(.*)$`;

/** Splits "April: 3rd egg hunt; 13th meeting" into a heading and its lines. */
function splitInlineHeading(line) {
  const [, heading, items] = line.text.match(INLINE_HEADING_PATTERN) ?? [];
  if (!heading || line.label) return [line];
  return [heading, ...items.split(ITEM_SEPARATOR_PATTERN)].map((text) => ({ ...line, text }));
}

/** Removes a heading such as "Week of March 8", and sets `weekStartText` of the lines below it. */
export function applyWeekHeadings(lines) {
  let weekStartText;
  return lines.flatMap((line) => {
    const [, dateText] = (!line.label && line.text.match(WEEK_HEADING_PATTERN)) || [];
    weekStartText = dateText ?? weekStartText;
    return dateText ? [] : [{ ...line, weekStartText }];
  });
}

/** Writes the month of a heading such as "September 2027" into the day-only lines below it. */
export function applyMonthHeadings(lines) {
  let heading;
  return lines.flatMap(splitInlineHeading).flatMap((line) => {
    const headingMatch = !line.label && line.text.match(HEADING_PATTERN);
    if (headingMatch) {
      heading = headingMatch.groups;
      return [];
    }

    // Below a merged month cell, the rows have only a day.
    if (line.label === 'date') heading = line.text.match(MONTH_CELL_PATTERN)?.groups ?? heading;

    const dayMatch =
      heading && (line.label ?? 'date') === 'date' && line.text.match(DAY_LINE_PATTERN);
    if (!dayMatch) return [line];

    const { weekday, days } = dayMatch.groups;
    const date = [weekday?.replace(/[ ,|]+$/, ''), heading.month, days, heading.year]
      .filter(Boolean)
      .join(' ');
    return [{ ...line, text: date + line.text.slice(dayMatch[0].length) }];
  });
}
