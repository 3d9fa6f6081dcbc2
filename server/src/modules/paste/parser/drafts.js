import { BadRequestError } from '../../../lib/errors.js';
import { MAX_PASTED_DRAFT_COUNT } from '../../eventBatches/limits.js';
import { truncateSourceText } from '../../eventBatches/sourceText.js';
import { hasDayFirstDates } from './dateResolver.js';
import { unmaskNoise } from './noise.js';
import { createPattern } from './patterns.js';
import { listSchedules } from './schedules.js';
import { guessEventType, isEventName, isHeading, isVenueName } from './vocabulary.js';

const CANCELLATION_PATTERN = createPattern`\bno (?:\w+ )?(?:meetings?|practice|school|rehearsal|class|youth group|events?|activities)\b(?! in\b)
  |(?<!\b(?:if|unless|may be) [\w ]{0,20})\b(?:cancell?ed|called off)\b|\b(?:is|be|office|building|lodge|hall) closed\b`;
const DEADLINE_PATTERN = /\b(?:due|deadline|last day to|rsvps?|early bird)\b/i;
const PAST_TENSE_PATTERN =
  /\b(?:thanks? (?:you )?(?:to|for)|was|were|had|came|raised|founded|born|went)\b/i;
const CONTACT_PATTERN = /\d{3}[-. ]\d{4}|\S@\S/;

/** Rejects a deadline, and a date that a sentence mentions in passing. */
function isEvent({ anchor, titleFragment, fragments }) {
  const title = titleFragment?.title ?? '';
  const hasTime = fragments.some(({ times }) => times.length > 0);
  if (DEADLINE_PATTERN.test(title || anchor.text)) return false;
  if (anchor.label || hasTime) return true;
  if (anchor.dateRanges[0]?.start.isRelative && !isEventName(title)) return false;
  return (
    !anchor.isProse ||
    (Boolean(title) && !titleFragment.isTitleWeak && !PAST_TENSE_PATTERN.test(anchor.text))
  );
}

/** In a block, a short line that is neither the title nor a sentence names the venue. */
function findVenueFragment({ anchor, titleFragment, fragments, defaults }) {
  const candidates = fragments.filter(
    (fragment) =>
      fragment !== titleFragment &&
      fragment.title &&
      !fragment.isProse &&
      !isHeading(fragment.title),
  );
  const isName = ({ title, text, times, address }) =>
    address ||
    (/^(?:(?:[\p{Lu}\d&]\S*|of|the|and) ?)+$/u.test(title) &&
      !/[.!]$|:(?!\d)/.test(text) &&
      !(isEventName(title) && (times.length > 0 || guessEventType(title) === 'meeting')));
  return (
    fragments.find(({ label }) => label === 'venue') ??
    [anchor, ...fragments].find(
      ({ venue, isProse, title }) =>
        venue &&
        (!isProse || anchor.isProse) &&
        (title === titleFragment?.title || !isVenueName(title ?? '')),
    ) ??
    candidates.find(({ title }) => isVenueName(title)) ??
    (titleFragment === anchor ? undefined : candidates.find(isName)) ??
    [...fragments, ...defaults].find(({ venue }) => venue)
  );
}

function getVenueName(venueFragment, titleFragment) {
  if (!venueFragment) return '';
  const { title = '', venue } = venueFragment;
  return venueFragment !== titleFragment && isVenueName(title) ? title : (venue ?? title);
}

function buildDescription({ anchor, titleFragment, fragments }, venueFragment) {
  const isUsed = (fragment) =>
    fragment.label ||
    fragment.address ||
    [anchor, titleFragment, venueFragment].includes(fragment) ||
    (fragment.times.length > 0 && !fragment.title);
  return fragments
    .flatMap((fragment) => (isUsed(fragment) ? fragment.notes : [fragment.sourceText]))
    .map(unmaskNoise)
    .filter((note) => !CONTACT_PATTERN.test(note))
    .join('\n');
}

function buildTextFields(entry) {
  const { titleFragment, fragments } = entry;
  const venueFragment = findVenueFragment(entry);
  const title = unmaskNoise(titleFragment?.title ?? '');
  const name = unmaskNoise(getVenueName(venueFragment, titleFragment));
  const address = unmaskNoise(fragments.find((fragment) => fragment.address)?.address ?? '');
  const typeName = fragments.find((fragment) => fragment.typeName)?.typeName ?? '';
  return {
    title: title || null,
    type: guessEventType(typeName) ?? guessEventType(title) ?? 'other',
    venue: name || address ? { name, address } : null,
    description: buildDescription(entry, venueFragment),
    sourceText: getSourceText(entry),
  };
}

function getSourceText({ fragments }) {
  return truncateSourceText([...new Set(fragments.map(({ sourceText }) => sourceText))].join('\n'));
}

/** True if `draft` repeats `other` with no more detail, as a subject line repeats the body. */
function isRestatement(draft, other) {
  const [title, otherTitle] = [draft, other].map((fields) => fields.title?.toLowerCase() ?? '');
  return (
    draft.startDate === other.startDate &&
    (otherTitle.includes(title) || (Boolean(otherTitle) && title.includes(otherTitle))) &&
    [null, other.startTime].includes(draft.startTime) &&
    [undefined, other.venue?.name].includes(draft.venue?.name)
  );
}

function removeRestatements(drafts) {
  return drafts.filter(
    (draft, index) =>
      !drafts.some((other, otherIndex) => {
        if (otherIndex === index || !isRestatement(draft, other)) return false;
        return isRestatement(other, draft)
          ? otherIndex < index && draft.title === other.title
          : true;
      }),
  );
}

function requireDraftLimit(entries) {
  const draftCount = entries.reduce(
    (count, { anchor }) => count + Math.max(1, anchor.dateRanges.length),
    0,
  );
  if (draftCount > MAX_PASTED_DRAFT_COUNT) {
    throw new BadRequestError(
      'TOO_MANY_DRAFTS',
      `text describes ${draftCount} events; the limit is ${MAX_PASTED_DRAFT_COUNT}`,
      {
        field: 'text',
        limit: MAX_PASTED_DRAFT_COUNT,
      },
    );
  }
}

/** Resolves entries in text order, because each date guides the year and month of the next. */
export function buildDrafts(entries, { referenceDate, timeZone }) {
  const isCancelled = ({ anchor, titleFragment }) =>
    CANCELLATION_PATTERN.test(`${titleFragment?.text} ${anchor.text}`);
  const eventEntries = entries.filter((entry) => isEvent(entry) && !isCancelled(entry));
  requireDraftLimit(eventEntries);

  const mentions = eventEntries.flatMap(({ anchor }) =>
    anchor.dateRanges.map(({ start }) => start),
  );
  const context = { referenceDate, timeZone, isDayFirst: hasDayFirstDates(mentions) };
  const drafts = eventEntries.flatMap((entry) => {
    const schedules = listSchedules(entry, context);
    if (!schedules[0].rrule)
      context.previousDate = schedules.at(-1).startDate ?? context.previousDate;
    const textFields = buildTextFields(entry);
    return schedules.map((schedule) => ({ ...textFields, ...schedule }));
  });

  return {
    drafts: removeRestatements(drafts),
    skippedEntries: entries
      .filter(isCancelled)
      .map((entry) => ({ sourceText: getSourceText(entry), reason: 'CANCELLED' })),
  };
}
