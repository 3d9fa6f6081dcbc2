import { addDaysToDate } from '../../lib/dates';
import { extractFields, getDurationMs, moveStart } from '../eventEditor/eventFields';
import { validateFields, validateVenue } from '../eventEditor/validation';
import { moveRuleStart } from '../recurrence/repeat';

// A warning no longer applies once the user changes one of these fields.
const FIELDS_BY_WARNING = {
  WEEKDAY_MISMATCH: ['startDate', 'endDate'],
  DAY_FIRST_DATE: ['startDate'],
  IN_PAST: ['startDate'],
  LIKELY_DUPLICATE: ['startDate'],
  MERIDIEM_GUESSED: ['startTime', 'allDay'],
  TIME_NOT_FOUND: ['startTime', 'allDay'],
};

function addOneHour(time) {
  return `${String((Number(time.slice(0, 2)) + 1) % 24).padStart(2, '0')}${time.slice(2)}`;
}

/** Fills in an end that the source did not give: one hour after the start, or the same day. */
export function completeSchedule({ allDay, startDate, ...fields }) {
  const startTime = allDay ? null : fields.startTime;
  const endTime = startTime && (fields.endTime ?? addOneHour(startTime));
  const isOvernight = Boolean(startDate) && endTime < startTime;
  const endDate = fields.endDate ?? (isOvernight ? addDaysToDate(startDate, 1) : startDate);
  return { allDay, startDate, startTime, endDate, endTime };
}

/** Returns the changes that move the start, together with the end and the rule if there are any. */
export function moveDraftStart(fields, startChanges) {
  const changes = startChanges.startTime ? { ...startChanges, allDay: false } : startChanges;
  if (!fields.startDate || (fields.allDay && changes.startTime)) return changes;

  const { startDate, endDate, endTime } = moveStart(completeSchedule(fields), startChanges);
  return {
    ...changes,
    endDate: fields.endDate && endDate,
    endTime: fields.endTime && endTime,
    rrule: moveRuleStart(fields.rrule, fields.startDate, startDate),
  };
}

function validateDraft(fields) {
  const { title, description } = validateFields(fields);
  const isEndBeforeStart = getDurationMs(completeSchedule(fields)) < 0;
  return {
    startDate: fields.startDate ? undefined : 'No date found',
    title,
    end: isEndBeforeStart ? 'The event can’t end before it starts.' : undefined,
    ...validateVenue(fields.venue),
    description,
  };
}

/** Lays the user's `edits` over a draft of the preview. Only a complete draft can be selected. */
export function createReviewDraft(parsedDraft, { isSelected, ...changes } = {}) {
  const fields = extractFields({ ...parsedDraft, title: parsedDraft.title ?? '', ...changes });
  const isChanged = (field) => fields[field] !== parsedDraft[field];
  const warnings = parsedDraft.warnings.filter((code) => !FIELDS_BY_WARNING[code]?.some(isChanged));
  const errors = validateDraft(fields);
  const isComplete = !Object.values(errors).some(Boolean);
  return {
    sourceKey: parsedDraft.sourceKey,
    parsedDraft,
    fields,
    warnings,
    errors,
    isComplete,
    isSelected: isComplete && (isSelected ?? !warnings.includes('LIKELY_DUPLICATE')),
  };
}

export function createRequestDraft({ fields, parsedDraft }) {
  const { sourceKey, excludedDates, overrides } = parsedDraft;
  return {
    ...fields,
    ...completeSchedule(fields),
    sourceKey,
    ...(fields.rrule && { excludedDates, overrides }),
  };
}
