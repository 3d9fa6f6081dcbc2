import { requireWithinLimit } from '../../eventBatches/limits.js';
import { isCancellation, listExcludedDates } from './cancellations.js';
import { hasDayFirstDates } from './dateResolver.js';
import { listSchedules } from './schedules.js';
import { buildTextFields, getSourceText } from './textFields.js';
import { isEventName } from './vocabulary.js';

const DEADLINE_PATTERN = /\b(?:due|deadline|last day to|rsvps?|early bird)\b/i;
const DOCUMENT_DATE_PATTERN =
  /^(?:last |date )?(?:exported|generated|created|printed|updated|revised|downloaded)(?: by .*)?$|^(?:export|report) date$/i;
const PAST_TENSE_PATTERN =
  /\b(?:thanks? (?:you )?(?:to|for)|was|were|had|came|raised|founded|born|went)\b/i;

/** Rejects a deadline, the date of the document, and a date that a sentence mentions in passing. */
function isEvent({ anchor, titleFragment, fragments }) {
  const title = titleFragment?.title ?? '';
  const hasTime = fragments.some(({ times }) => times.length > 0);
  if (DEADLINE_PATTERN.test(title || anchor.text) || DOCUMENT_DATE_PATTERN.test(title))
    return false;
  if (anchor.label || hasTime) return true;
  if (anchor.dateRanges[0]?.start.isRelative && !isEventName(title)) return false;
  return (
    !anchor.isProse ||
    (Boolean(title) && !titleFragment.isTitleWeak && !PAST_TENSE_PATTERN.test(anchor.text))
  );
}

/** True if `draft` repeats `other` with no more detail, as a subject line repeats an email. */
function isRestatement(draft, other) {
  const [title, otherTitle] = [draft, other].map((fields) => fields.title?.toLowerCase() ?? '');
  return (
    [draft, other].some(({ entry }) => entry.anchor.isProse) &&
    draft.startDate === other.startDate &&
    (otherTitle.includes(title) || (Boolean(otherTitle) && title.includes(otherTitle))) &&
    [null, other.startTime].includes(draft.startTime) &&
    [undefined, other.venue?.name].includes(draft.venue?.name)
  );
}

/** Of two drafts that restate each other, the first stays. */
function removeRestatements(drafts) {
  const isRedundant = (draft, index) =>
    drafts.some(
      (other, otherIndex) =>
        isRestatement(draft, other) && (otherIndex < index || !isRestatement(other, draft)),
    );
  return drafts.filter((draft, index) => !isRedundant(draft, index));
}

const createSkippedEntry = (entry) => ({ sourceText: getSourceText(entry), reason: 'CANCELLED' });

/** Resolves entries in text order, because each date guides the year and month of the next. */
export function buildDrafts(entries, { referenceDate, timeZone }) {
  const cancellations = entries.filter(isCancellation);
  const eventEntries = entries.filter((entry) => isEvent(entry) && !isCancellation(entry));
  const dateRanges = eventEntries.flatMap(({ anchor }) => anchor.dateRanges);
  const undatedEntries = eventEntries.filter(({ anchor }) => anchor.dateRanges.length === 0);
  requireWithinLimit('TOO_MANY_DRAFTS', dateRanges.length + undatedEntries.length);

  const context = { referenceDate, timeZone, isDayFirst: hasDayFirstDates(dateRanges) };
  const drafts = eventEntries.flatMap((entry) => {
    const schedules = listSchedules(entry, context);
    const { rrule, startDate } = schedules.at(-1);
    if (startDate && !rrule) context.previousDate = startDate;
    const textFields = buildTextFields(entry);
    return schedules.map((schedule) => ({ ...textFields, ...schedule, entry }));
  });

  return {
    drafts: removeRestatements(drafts).map(({ entry, ...draft }) => ({
      ...draft,
      excludedDates: draft.rrule ? listExcludedDates(draft, entry, cancellations, context) : [],
    })),
    skippedEntries: cancellations.map(createSkippedEntry),
  };
}
