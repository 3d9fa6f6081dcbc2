// Private-use characters, which normalizeText removes from the input. A mark replaces text that a
// stage has consumed.
export const DATE_MARK = '\uE000';
export const TIME_MARK = '\uE001';
export const BREAK_MARK = '\uE002';
export const MARKS = `${DATE_MARK}${TIME_MARK}${BREAK_MARK}`;

/** Template tag for regular expression source. A line break and its indentation are ignored. */
export function createSource(strings, ...values) {
  return `(?:${String.raw(strings, ...values).replace(/\n\s*/g, '')})`;
}

/** Template tag for a case-insensitive regular expression. */
export function createPattern(strings, ...values) {
  return new RegExp(createSource(strings, ...values), 'i');
}

export function createGlobalPattern(strings, ...values) {
  return new RegExp(createSource(strings, ...values), 'gi');
}

export function replacePatterns(text, patterns, replacement) {
  return patterns.reduce((result, pattern) => result.replace(pattern, replacement), text);
}

export const MONTH = createSource`jan(?:uary)?|feb(?:r?uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?
  |aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?`;
export const WEEKDAY = createSource`sun(?:day)?|mon(?:day)?|tue(?:sday|s)?|wed(?:nesday|s)?
  |thu(?:rsday|rs|r)?|fri(?:day)?|sat(?:urday)?`;
export const ORDINAL_SUFFIX = createSource`st|nd|rd|th`;
export const MERIDIEM = createSource` ?[ap]\.? ?m\b\.?|[ap]\b`;
export const RANGE_WORD = createSource`-+|to\b|through\b|thru\b|until\b|'?till?\b`;
export const LIST_WORD = createSource`,? ?(?:and\b|&|\+)|,`;
export const DAY_PART = createSource`morning|afternoon|evening|night|nite`;

/** A day of the month that is not the start of a time or of another date. */
export const DAY = createSource`(?:[12]\d|3[01]|0?[1-9])${ORDINAL_SUFFIX}?\b
  (?![:/]\d|(?:\.\d\d)?${MERIDIEM}| o'?clock)`;

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

export const hasContent = (text) => /[\p{L}\d]/u.test(text);
export const getMonthNumber = (name) => MONTH_PREFIXES.indexOf(name.slice(0, 3).toLowerCase()) + 1;
export const getWeekdayCode = (name) => name.slice(0, 2).toUpperCase();
