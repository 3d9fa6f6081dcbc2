import { ANY_DATE } from './dates.js';
import { maskNoise } from './noise.js';
import { BREAK_MARK, createGlobalPattern, createPattern, MONTH, WEEKDAY } from './patterns.js';
import { extractTimes } from './times.js';

const SENTENCE_END_PATTERN = createPattern`(?<=[!?]) (?![-(@|])
  |(?<=\.)(?<!\b(?:${MONTH}|${WEEKDAY}|mrs?|ms|dr|st|mt|ft|jr|sr|no|rm|ave|rd|blvd|hwy|bro|rev|vs|mtg|approx|[a-z])\.)
  [ ]|(?<=day\.) |(?<=[ap]\.m\.) (?=(?:the|we|our|it|please|then|there|this|all|bring|you|if|i)\b)`;
const GREETING_PATTERN = /^(?:happy (?:birthday|anniversary)|congrat|birthdays\b)/i;
const DATE_PATTERN = createGlobalPattern`${ANY_DATE}`;
const CONNECTING_WORD_PATTERN =
  /\b(?:and|or|to|through|thru|until|till?|from|at|on|the|is|starting|beginning|every|except|excluding|ends?|ending|returns?|returning|morning|afternoon|evening|night|\d\w*)\b/gi;

// In order of strength.
const CLAUSE_BOUNDARY_PATTERNS = [
  /; /g,
  /,? (?:and then|then|followed by|but|plus) |, and /gi,
  new RegExp(BREAK_MARK, 'g'),
  / (?:and|&|\+) (?=[a-z])/g,
  / and /gi,
  /, (?=.*\p{L})/gu,
  /, | \| | - /g,
];

function findClauseBoundary(gapText) {
  const words = extractTimes(gapText).text.replace(CONNECTING_WORD_PATTERN, '');
  if (!/\p{L}{3}/u.test(words) && !gapText.includes(', and on ')) return undefined;
  return CLAUSE_BOUNDARY_PATTERNS.map((pattern) => [...gapText.matchAll(pattern)].at(-1)).find(
    Boolean,
  );
}

function splitClauses(sentence) {
  const dateMatches = [...maskNoise(sentence).matchAll(DATE_PATTERN)];
  const clauses = [];
  let clauseStart = 0;

  dateMatches.slice(1).forEach((dateMatch, index) => {
    const gapStart = dateMatches[index].index + dateMatches[index][0].length;
    const boundary = findClauseBoundary(sentence.slice(gapStart, dateMatch.index));
    if (!boundary || (index === 0 && /^(?:starting|beginning) /i.test(sentence))) return;
    clauses.push(sentence.slice(clauseStart, gapStart + boundary.index));
    clauseStart = gapStart + boundary.index + boundary[0].length;
  });
  return [...clauses, sentence.slice(clauseStart)];
}

/** Splits each line into sentences, and a sentence about several events into one clause for each. */
export function splitSentences(lines) {
  return lines.flatMap((line) => {
    if (line.label) return [line];
    const texts = line.text
      .split(SENTENCE_END_PATTERN)
      .filter((text) => !GREETING_PATTERN.test(text))
      .flatMap(splitClauses);
    if (texts[0] === line.text) return [line];
    return texts.map((text) => ({
      ...line,
      text,
      sourceText: text.replaceAll(BREAK_MARK, '').trim(),
    }));
  });
}
