import { addDays } from '../../../lib/time.js';
import { createGlobalPattern, createPattern, createSource, DAY, WEEKDAY } from './patterns.js';

const SPREADSHEET_EPOCH = '1899-12-30';
const HOUR_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const HOUR_WORD = createSource`${HOUR_WORDS.join('|')}`;
const CLOCK_SUFFIX = createSource` (?:o'?clock|[ap]\.?m\b|in the (?:morning|afternoon|evening))`;
const SPELLED_TIME_PATTERN = createGlobalPattern`\b(?:half past (?<halfHour>${HOUR_WORD}|\d\d?)\b
  |(?<thirtyHour>${HOUR_WORD})[- ]thirty\b|(?<hour>${HOUR_WORD}(?=${CLOCK_SUFFIX})|(?<=\bat )${HOUR_WORD}(?=$|[.,!]| (?:at|in|on)\b)))`;
const SHORT_DATE_PATTERN = createPattern`^(?<weekday>${WEEKDAY}\.?,? )?(?<month>0?[1-9]|1[0-2])[.-](?<day>${DAY})(?=[ :,]|$)`;

const parseHour = (text) => HOUR_WORDS.indexOf(text.toLowerCase()) + 1 || text;

/** Writes "seven o'clock" and "half past six" in digits. */
export function rewriteSpelledTimes(lines) {
  function rewriteTime(...match) {
    const { hour, halfHour, thirtyHour } = match.at(-1);
    return hour ? parseHour(hour) : `${parseHour(halfHour ?? thirtyHour)}:30`;
  }
  return lines.map((line) =>
    line.label === 'title'
      ? line
      : { ...line, text: line.text.replace(SPELLED_TIME_PATTERN, rewriteTime) },
  );
}

/** Writes the serial number of an unformatted spreadsheet date as a date. */
export function rewriteSerialDates(lines) {
  return lines.map((line) =>
    line.label === 'date' && /^[45]\d{4}$/.test(line.text)
      ? { ...line, text: addDays(SPREADSHEET_EPOCH, Number(line.text)) }
      : line,
  );
}

/** Writes a leading "3.13" or "3-13" as "3/13", if one of them in the text cannot be a time. */
export function rewriteShortDates(lines) {
  const days = lines.map(({ text }) => Number(text.match(SHORT_DATE_PATTERN)?.groups.day));
  if (!days.some((day) => day > 12 && day !== 30)) return lines;
  return lines.map((line) =>
    (line.label ?? 'date') === 'date'
      ? { ...line, text: line.text.replace(SHORT_DATE_PATTERN, '$<weekday>$<month>/$<day>') }
      : line,
  );
}
