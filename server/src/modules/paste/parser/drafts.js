import { BadRequestError } from '../../../lib/errors.js';
import { MAX_PASTED_DRAFT_COUNT } from '../../eventBatches/limits.js';
import { hasDayFirstDates } from './dateResolver.js';
import { createPattern } from './patterns.js';
import { listSchedules } from './schedules.js';
import { buildTextFields, getSourceText } from './textFields.js';
import { isEventName } from './vocabulary.js';

const CANCELLATION_PATTERN = createPattern`\bno (?:\w+ )?(?:meetings?|practice|school|rehearsal|class|youth group|events?|activities)\b(?! in\b)
  |(?<!\b(?:if|unless|may be) [\w ]{0,20})\b(?:cancell?ed|called off)\b|\b(?:is|be|office|building|lodge|hall) closed\b`;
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
    (draft.isProse || other.isProse) &&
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
  return drafts
    .filter((draft, index) => !isRedundant(draft, index))
    .map(({ isProse, ...draft }) => draft);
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
    return schedules.map((schedule) => ({
      ...textFields,
      ...schedule,
      isProse: entry.anchor.isProse,
    }));
  });

  return {
    drafts: removeRestatements(drafts),
    skippedEntries: entries
      .filter(isCancelled)
      .map((entry) => ({ sourceText: getSourceText(entry), reason: 'CANCELLED' })),
  };
}
