import { createGlobalPattern, createPattern, DATE_MARK, MARKS } from './patterns.js';
import { listPhrases } from './phrases.js';
import { isEventName, isHeading, isProse, isVenueName } from './vocabulary.js';

// Longer text between two separators is not searched for names.
const MAX_SEGMENT_LENGTH = 400;
// The score of a capitalized phrase after an article.
const MIN_TITLE_SCORE = 3;

const SEPARATOR_PATTERN = createPattern`[${MARKS}|,;()[\]]| -+ |^-|-$|- | -|--|:(?: |$)`;
const NOTE_PATTERN = createPattern`(?:^| )(?:\$|(?:bring(?! (?:a|your) \w+ (?:night|day))|wear|rsvp
  |cost|tickets|(?:age|grade)s?(?! [a-z])|contact|questions|details|dress code|everyone welcome
  |all welcome|open to|rain or shine|lol|pls)\b)
  |^(?:call|text|see|more|doors)\b|^(?:free|all day|chair)$
  |\b(?:provided|required|encouraged|optional|only|attire|needed|to follow)$`;
const FILLER_PATTERN = createPattern`^(?:(?:hi|hey|hello|dear|good (?:morning|evening|afternoon))\b.*
  |(?:\w+ )?(?:reminders?|update|news)(?: from .*)?|save the date|mark your calendars?|heads up
  |(?:up )?next(?: up| week| month)?|coming up|important|attention|p\.?s|note|new|new date|date change
  |(?:this|that|the (?:following|next|same)) (?:week(?:end)?|day|month|night)
  |parents|families|brothers|sisters|girls|ladies|team|folks|week \S+|\W*\d*\W*)$`;
const CATEGORY_PATTERN = /^(?:service|social|fun|fund-?rais(?:er|ing)): [a-z]/i;
const NON_TITLE_PATTERN = createPattern`^(?:day|night|weekend|fun|volunteer|dates?|calendars?
  |girls|boys|kids|members|parents|families)$`;
const EDGE_WORD_PATTERN = createGlobalPattern`^(?:[ .!?"“”'&/-]|(?:and|then|also|plus|on|from|for|sharp|to|through|thru)\b(?!-))+
  |(?:[ .!?"“”&/@-]|\b(?<!-)(?:on|from|at|and|for|this|starting|beginning|through|thru|until|of|except|excluding))+$`;
const VENUE_LEAD_PATTERN =
  /(?:^| )(at|@|outside|behind|in front of|(?:location|venue) is|in|on|via)(?: (?:the|our|my))?$/i;
const NON_VENUE_PATTERN =
  /^(?:(?:door|dusk|dawn|sunset|time|moment|night|\d+)$|least\b|same\b|\$)/i;

const trimSegment = (text) =>
  text.slice(0, MAX_SEGMENT_LENGTH).replace(/ +/g, ' ').replace(EDGE_WORD_PATTERN, '');

/** Splits "Car wash $5 a car" into a name and a note. */
function splitNote(text) {
  const match = isProse(text) ? null : text.match(NOTE_PATTERN);
  if (!match) return { text };
  const noteIndex = match[0].startsWith(' ') ? match.index : 0;
  return { text: trimSegment(text.slice(0, noteIndex)), note: text.slice(noteIndex).trim() };
}

/** In a spreadsheet row, a cell without a date or time is one segment whatever it contains. */
function splitSegments(markedText) {
  const cells = markedText.replaceAll('@', ' @ ').split('|');
  const isWholeCell = (cell) => cells.length > 2 && ![...MARKS].some((mark) => cell.includes(mark));
  return cells
    .flatMap((cell) => (isWholeCell(cell) ? [cell] : cell.split(SEPARATOR_PATTERN)))
    .map((text) => splitNote(trimSegment(text)));
}

function scoreVenuePhrase({ text, lead, isCapitalized }) {
  const preposition = lead.match(VENUE_LEAD_PATTERN)?.[1].toLowerCase();
  if (!preposition || NON_VENUE_PATTERN.test(text)) return 0;

  const startsSegment = lead.replace(VENUE_LEAD_PATTERN, '') === '';
  const bonus = Number(isVenueName(text)) + Number(startsSegment) * 2;
  if (!['in', 'on', 'via'].includes(preposition)) {
    return isEventName(text) && isProse(lead) && !isEventName(lead) ? 0 : 3 + bonus;
  }
  if (/^(?:zoom|teams|google meet|discord)$/i.test(text)) return 3;
  // "Picnic in the Park" is a title.
  const isPlace = startsSegment
    ? isVenueName(text) || isCapitalized
    : isVenueName(text) && (isProse(lead) || text.includes(' ') || !isCapitalized);
  return isPlace ? bonus : 0;
}

function scoreTitlePhrase({ text, lead, isCapitalized }) {
  if (isVenueName(text) || NON_TITLE_PATTERN.test(text)) return 0;
  const hasArticle = /\b(?:the|our|their|its|an?|annual|next|first)$/i.test(lead);
  return Number(isEventName(text)) * 4 + Number(isCapitalized) * 2 + Number(hasArticle || !lead);
}

/** Returns the first of the phrases with the highest positive score. */
function findBestPhrase(segments, scorePhrase) {
  return segments
    .flatMap(listPhrases)
    .map((phrase) => ({ ...phrase, score: scorePhrase(phrase) }))
    .reduce((best, phrase) => (phrase.score > (best?.score ?? 0) ? phrase : best), undefined);
}

/** Takes a venue that a preposition introduces out of `segments`. */
function extractVenue(segments) {
  const phrase = findBestPhrase(segments, scoreVenuePhrase);
  if (!phrase) return { segments };

  const { text, lead, segmentIndex } = phrase;
  const textBefore = trimSegment(lead.replace(VENUE_LEAD_PATTERN, ''));
  // In "Night at the Museum, Science Center", the preposition belongs to the title.
  const isPartOfTitle =
    /^\S+ at the$/.test(lead) && segments.slice(segmentIndex + 1).some(isVenueName);
  if (isPartOfTitle) return { segments };

  return {
    venue: text,
    trailingText: segments[segmentIndex].slice(lead.length + text.length + 2),
    segments: segments.toSpliced(segmentIndex, 1, textBefore).filter(Boolean),
  };
}

/** A list line has its title as a whole segment; a sentence has it as a noun phrase. */
function findTitle(markedText, segments, trailingText = '') {
  const candidates = segments.filter(
    (text) => !FILLER_PATTERN.test(text) && listPhrases(text).length > 0,
  );
  if (CATEGORY_PATTERN.test(markedText) && isEventName(candidates[1] ?? '')) candidates.shift();
  const [firstSegment] = candidates;
  const phrase = findBestPhrase([...candidates, trailingText], scoreTitlePhrase);

  if (firstSegment && !isProse(firstSegment)) {
    const eventSegment = candidates.find((text) => isEventName(text) && !isHeading(text));
    const isLeadIn =
      isVenueName(firstSegment) ||
      (!isEventName(firstSegment) &&
        markedText.indexOf(eventSegment) < markedText.indexOf(DATE_MARK)) ||
      isHeading(firstSegment) ||
      (eventSegment && isProse(eventSegment));
    const title = isLeadIn && eventSegment ? eventSegment : firstSegment;
    if (!isProse(title)) return { title };
  }
  return {
    title: phrase?.text,
    isProse: segments.some(isProse),
    isTitleWeak: !(phrase?.score >= MIN_TITLE_SCORE),
  };
}

/** Returns `{ title, venue, notes, isProse, isTitleWeak }` from text without its dates and times. */
export function findNames(markedText) {
  const parts = splitSegments(markedText);
  const { venue, segments, trailingText } = extractVenue(
    parts.map(({ text }) => text).filter(Boolean),
  );
  const titleFields = findTitle(markedText, segments, trailingText);

  const otherSegments = segments.filter(
    (text) => !text.includes(titleFields.title) && !FILLER_PATTERN.test(text),
  );
  const nameSegments = otherSegments.filter((text) => !isProse(text));
  const namesAfterTitle = nameSegments
    .filter((text) => segments.indexOf(text) > segments.indexOf(titleFields.title))
    .filter((text) => /^\p{Lu}/u.test(text) && !markedText.includes(`(${text}`));
  const unmarkedVenue =
    nameSegments.find(isVenueName) ?? (titleFields.isProse ? undefined : namesAfterTitle[0]);

  const notes = [
    ...otherSegments.filter((text) => venue || text !== unmarkedVenue),
    ...parts.map(({ note }) => note).filter(Boolean),
  ];
  return { ...titleFields, venue: venue ?? unmarkedVenue, notes: titleFields.isProse ? [] : notes };
}
