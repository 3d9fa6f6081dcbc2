import { createPattern, MONTH } from './patterns.js';
import { guessEventType, STOP_WORDS } from './vocabulary.js';

const MONTH_PATTERN = createPattern`^${MONTH}$`;

// Over the word classes of classifyWord: "Blue and Gold Banquet", "election of officers".
const PHRASE_PATTERN = /[Nw](?:[Nw]|o[Nw]|(?<=N)a?[co]{0,2}N|[co]{1,2}N)*/g;

/** N: capitalized word, w: other content word, o: "of" or "&", a: "and", c: connector, s: stop word. */
function classifyWord(word, index, words) {
  const lowerCaseWord = word.toLowerCase();
  const isCapitalized = /^\p{Lu}/u.test(word) && !/^I(?:'|$)/.test(word);
  const isVerb = /^(?:takes? place|(?:are|be|we're|is) \w+ing|(?:to|will|we|we'll) [a-z]+)$/.test(
    `${words[index - 1]?.toLowerCase()} ${word}`,
  );

  if (/^(?:of|&)$/.test(lowerCaseWord)) return 'o';
  if (/^(?:and|or|a)$/.test(word)) return 'a';
  if (/^(?:to|for|the|with)$/.test(word)) return 'c';
  if (isVerb && !guessEventType(word)) return 's';
  if (MONTH_PATTERN.test(word) && !/^(?:\p{Lu}|for$)/u.test(words[index + 1] ?? '')) return 's';
  if (!STOP_WORDS.has(lowerCaseWord)) return isCapitalized ? 'N' : 'w';

  const startsName =
    index > 0 || (/^(?:first|back|big|all|annual|thank|may)$/i.test(word) && words.length > 1);
  return isCapitalized && startsName && /[a-z]/.test(word) ? 'N' : 's';
}

/** Lists the noun phrases of `segment`. The `lead` of a phrase is the text before it. */
export function listPhrases(segment, segmentIndex) {
  const words = segment.split(' ');
  const wordClasses = words.map(classifyWord).join('');
  return [...wordClasses.matchAll(PHRASE_PATTERN)].map(({ 0: classes, index }) => ({
    segmentIndex,
    text: words.slice(index, index + classes.length).join(' '),
    lead: words.slice(0, index).join(' '),
    // The capital that starts a sentence says nothing.
    isCapitalized: classes.slice(index === 0 ? 1 : 0).includes('N'),
  }));
}
