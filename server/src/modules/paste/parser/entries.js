import { isEventName, isHeading, isVenueName } from './vocabulary.js';

/**
 * @typedef {object} Entry The fragments that describe one event.
 * @property {object} anchor The fragment with the date.
 * @property {object} [titleFragment]
 * @property {object[]} fragments All of them, in text order.
 */

const isSameParagraph = (first, second) => first?.paragraphIndex === second?.paragraphIndex;
const hasRelativeDate = ({ dateRanges }) => Boolean(dateRanges[0]?.start.isRelative);
const hasEventTitle = ({ title }) => Boolean(title) && isEventName(title);
const hasOwnTitle = ({ title, isTitleWeak }) =>
  Boolean(title) && !isTitleWeak && !isVenueName(title);
const isTimedItem = (fragment) =>
  hasOwnTitle(fragment) && !fragment.isProse && Boolean(fragment.times[0]?.start);
const isTimedEvent = (fragment) => isTimedItem(fragment) && hasEventTitle(fragment);

/** True if a fragment with a date or repeat only adds to the event of `anchor`. */
function continuesEvent(fragment, anchor) {
  const isRelative = hasRelativeDate(fragment);
  // "Sat 8 AM" or "Friday Fish Fry" below a line that has only a calendar date.
  const isBelowDate = !anchor.title && !hasRelativeDate(anchor);
  if (isRelative && isBelowDate && !isTimedEvent(fragment)) return true;
  if (!hasOwnTitle(fragment)) {
    // "Starting March 7" after a repeat, or "We leave Friday at 5" after a date.
    const completesSeries = !fragment.title && Boolean(fragment.repeat) !== Boolean(anchor.repeat);
    return completesSeries || (isRelative && (fragment.isProse || anchor.isProse));
  }

  // "and get back Sunday" at the end of a sentence.
  const endsSentence = anchor.isProse && !fragment.isProse && !hasEventTitle(fragment);
  return isRelative && fragment.times.length === 0 && endsSentence;
}

/** An anchor gives the date of an event, or says that the date is still open. */
function isAnchor(fragment, previousAnchor) {
  const { label, dateRanges, repeat, isDatePending } = fragment;
  if (label === 'date') return true;
  if (label === 'end') return false;

  const isFirstInParagraph = !isSameParagraph(fragment, previousAnchor);
  if (dateRanges.length > 0 || repeat)
    return isFirstInParagraph || !continuesEvent(fragment, previousAnchor);
  return Boolean(isDatePending) && !label && (isFirstInParagraph || hasOwnTitle(fragment));
}

/** A labelled title ranks first, then an event's name beside the date. Zero rules a fragment out. */
function scoreTitle(fragment, anchor) {
  const { label, title, isProse, isTitleWeak, times } = fragment;
  if (label === 'title') return isSameParagraph(fragment, anchor) ? 20 : 10;
  if (!title || isTitleWeak || (isHeading(title) && !isEventName(title))) return 0;
  if (isVenueName(title)) return Number(isSameParagraph(fragment, anchor));

  const bonus = Number(isEventName(title)) * 4 + Number(isSameParagraph(fragment, anchor)) * 2;
  const penalty =
    Number(Boolean(isProse)) * 2 + Number(isHeading(title)) * 4 + Number(times.length > 0) * 3;
  return 4 + bonus - penalty;
}

function findTitleFragment(fragments, anchor) {
  return fragments
    .map((fragment) => ({ fragment, score: scoreTitle(fragment, anchor) }))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best), { score: 0 });
}

/** Returns `{ anchor, before, after }` for each anchor. Neighbours share the fragments between them. */
function listSections(fragments) {
  const sections = [];
  let gap = [];
  for (const fragment of fragments) {
    if (isAnchor(fragment, sections.at(-1)?.anchor)) {
      sections.push({ anchor: fragment, before: gap, after: [] });
      gap = sections.at(-1).after;
    } else {
      gap.push(fragment);
    }
  }
  return sections;
}

/** Finds the best title on each side of each anchor, outside the paragraphs of other anchors. */
function addTitleCandidates(section, index, sections) {
  const { anchor, before, after } = section;
  const previousAnchor = sections[index - 1]?.anchor;
  const sharesParagraph = isSameParagraph(anchor, previousAnchor);
  const candidates = sharesParagraph
    ? before.toReversed()
    : before.filter((fragment) => !isSameParagraph(fragment, previousAnchor));
  const nextParagraph = after.filter((fragment) => isSameParagraph(fragment, after[0]));
  const isNextParagraphFree =
    isSameParagraph(anchor, after[0]) || !isSameParagraph(after[0], sections[index + 1]?.anchor);

  return {
    ...section,
    isAloneInParagraph: !sharesParagraph && !isSameParagraph(anchor, sections[index + 1]?.anchor),
    titleAbove: findTitleFragment(candidates, anchor),
    titleBelow: findTitleFragment(isNextParagraphFree ? nextParagraph : [], anchor),
  };
}

/** Returns the paragraphs whose titles stand below their dates. */
function findDateFirstParagraphs(sections) {
  const balances = new Map();
  for (const { anchor, titleAbove, titleBelow } of sections) {
    if (hasOwnTitle(anchor)) continue;
    const balance = balances.get(anchor.paragraphIndex) ?? 0;
    balances.set(anchor.paragraphIndex, balance + titleBelow.score - titleAbove.score);
  }
  return new Set([...balances.keys()].filter((paragraphIndex) => balances.get(paragraphIndex) > 0));
}

function chooseTitleFragment({ anchor, titleAbove, titleBelow, isAloneInParagraph }, isDateFirst) {
  const { fragment } = isDateFirst ? titleBelow : titleAbove;
  if (!anchor.title) return fragment;
  if (!fragment) return anchor;
  if (anchor.isTitleWeak) return hasEventTitle(fragment) ? fragment : anchor;
  if (fragment.isProse || anchor.isProse || isHeading(fragment.title)) return anchor;

  // Below "CRAB FEED", the text in "Feb 6 | 5:30 PM | Portola Hall" is the venue.
  const isBlockTitle = isVenueName(anchor.title)
    ? isAloneInParagraph || hasEventTitle(fragment)
    : isAloneInParagraph && !hasEventTitle(anchor) && hasEventTitle(fragment);
  return isBlockTitle ? fragment : anchor;
}

/** Lists the fragments from the title, or from the start of the anchor's own paragraph. */
function listHead({ anchor, before, titleFragment, isAloneInParagraph }) {
  const titleIndex = before.indexOf(titleFragment);
  return before.filter(
    (fragment, index) =>
      (titleIndex >= 0 && index >= titleIndex) ||
      (isAloneInParagraph && fragment.label && isSameParagraph(fragment, anchor)),
  );
}

/** A flyer continues past blank lines, with its time, venue and labelled lines. */
function listTail({ anchor, after, titleFragment }, nextSection) {
  const nextHead = new Set(nextSection ? listHead(nextSection) : []);
  const isFlyerDetail = ({ label, times, address, title, venue, isProse }) =>
    label || times.length > 0 || (!isProse && (address || venue || isVenueName(title ?? '')));

  return after.filter((fragment) => {
    if (nextHead.has(fragment)) return false;
    if (isSameParagraph(fragment, anchor) || isSameParagraph(fragment, titleFragment)) return true;
    const isFlyer = titleFragment !== anchor || Boolean(fragment.label);
    return isFlyer && !isSameParagraph(fragment, nextSection?.anchor) && isFlyerDetail(fragment);
  });
}

const createLineEntry = (anchor) => ({ anchor, titleFragment: anchor, fragments: [anchor] });

function createEntries(section, nextSection) {
  const { anchor, titleFragment } = section;
  const tail = listTail(section, nextSection);
  const timedItems = tail.filter(isTimedItem);

  // A date as a heading over several timed lines.
  if (timedItems.length > 1 && timedItems.includes(titleFragment)) {
    return timedItems.map((item) => ({ anchor, titleFragment: item, fragments: [anchor, item] }));
  }

  // In a list, a line that has a title and time of its own is an event without a date.
  const isInList = isTimedItem(anchor) && !section.isAloneInParagraph;
  const undatedItems = new Set(isInList ? tail.filter(isTimedEvent) : []);
  const details = tail.filter((fragment) => !undatedItems.has(fragment));
  const fragments = [...listHead(section), anchor, ...details];
  return [{ anchor, titleFragment, fragments }, ...[...undatedItems].map(createLineEntry)];
}

/** Groups fragments into one Entry for each event. */
export function groupFragments(fragments) {
  const candidateSections = listSections(fragments).map(addTitleCandidates);
  if (candidateSections.length === 0) return fragments.filter(isTimedEvent).map(createLineEntry);

  const dateFirstParagraphs = findDateFirstParagraphs(candidateSections);
  const sections = candidateSections.map((section) => {
    const isDateFirst = dateFirstParagraphs.has(section.anchor.paragraphIndex);
    return { ...section, titleFragment: chooseTitleFragment(section, isDateFirst) };
  });
  return sections.flatMap((section, index) => createEntries(section, sections[index + 1]));
}
