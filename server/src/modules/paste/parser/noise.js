import { ANY_DATE } from './dates.js';
import { createGlobalPattern, createSource, MERIDIEM, replacePatterns } from './patterns.js';

// Masked ASCII moves into the private use area, where no date or time pattern matches it.
const MASK_OFFSET = 0xe100;

const NUMBER_RANGE = createSource`\d+(?:st|nd|rd|th)?(?: ?(?:-|to|through|and|&|/) ?\d+(?:st|nd|rd|th)?)?`;
const CLOCK = createSource`\d{1,2}(?::\d\d)?${MERIDIEM}|noon|midnight`;
const DEADLINE = createSource`(?:${CLOCK} (?:on )?)?${ANY_DATE}(?: (?:at|by) ${CLOCK})?`;

// Only the digits of these are masked, so that their words still classify the text.
const NUMBER_PATTERNS = [
  createGlobalPattern`\$ ?\d[\d,]*(?:\.\d\d)?(?:[-/]\$?\d+)?`,
  createGlobalPattern`(?:\(\d{3}\) ?|\b\d{3}[-. ])?\b\d{3}[-.]\d{4}\b(?!${MERIDIEM})`,
  createGlobalPattern`(?:\b(?:room|rm|suite|ste|section|gate|exit|route|highway|hwy|no|ages?|grades?|sizes?|pages?)s?\.?:? ?|#)
    \d+(?:(?:-| to |/)\d+)?\b(?!${MERIDIEM}|[:/])`,
  createGlobalPattern`(?<![\d/:-])(?<!\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\.? )${NUMBER_RANGE}[ -]
    (?:years?|yrs?|grade(?:rs?|s)?|people|kids|girls|boys|adults|volunteers|drivers|players|hours|miles?
    |minutes|dollars|bucks|cups?|inch(?:es)?|dozen|lbs?|pounds|price|off)\b`,
  createGlobalPattern`\b(?:24/7|50/50|[13]/[234] (?:of|day)\b|\d-on-\d|(?:won|lost|score was|voted?|passed) \d+-\d+)`,
  createGlobalPattern`\b(?:timothy|john|psalms?|proverbs|matthew|luke|romans|job|corinthians|genesis) \d+:\d+(?:-\d+)?\b(?!${MERIDIEM})`,
];

// The last capture group of each is masked whole.
const PHRASE_PATTERNS = [
  createGlobalPattern`(\bhttps?://\S+|\bwww\.\S+|(?<![\w.+-])[\w.+-]+@[a-z][\w-]*\.[a-z.]+)`,
  createGlobalPattern`\b(?:taco|palm|easter|good|black|scout|youth|bowl|ash|fat|giving|maundy)
    [ ]((?:sun|tues|wednes|thurs|fri)day)\b`,
  createGlobalPattern`\b(?:(?<!(?:stop|come|swing|drop|followed) )by|before|no later than|due(?: date| back| in)?|deadline[a-z ]{0,30}?
    |rsvps?|rain ?date|updated|revised|posted|printed|as of|since|last|instead of|originally|not|was|expires?
    |(?:registration|sign-? ?ups?|orders?|sales) (?:close|end|open)s?|(?:moved|changed|rescheduled|postponed) from)
    (?: is| was| on| of| for| will be| by)?:? (${DEADLINE})`,
  createGlobalPattern`(?:\$\S+|\b(?:tickets?|on sale|available|you have|accepted|early bird)\b[^.,;]{0,20}?)
    [ ](?:until|through|thru|after) (${DEADLINE})`,
];

const maskCharacter = (character) => String.fromCharCode(character.charCodeAt(0) + MASK_OFFSET);

/** Hides prices, phone and room numbers, ages, links and reply-by dates from the later stages. */
export function maskNoise(text) {
  const maskPhrase = (match, phrase) =>
    match.slice(0, -phrase.length) + phrase.replace(/[ -~]/g, maskCharacter);
  const maskDigits = (match) => match.replace(/\d/g, maskCharacter);

  const maskedText = replacePatterns(text, PHRASE_PATTERNS, maskPhrase);
  return replacePatterns(maskedText, NUMBER_PATTERNS, maskDigits);
}

export function unmaskNoise(text) {
  return text.replace(/[\uE100-\uE17F]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) - MASK_OFFSET),
  );
}
