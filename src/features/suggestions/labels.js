import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatDateWithYear, MINUTE_MS } from '../../lib/dates';
import { formatCount, joinDetails } from '../../lib/text';
import { describeChanges } from '../eventChanges/describeChanges';
import { convertRequestError, findFirstError } from '../eventEditor/validation';

const STATUS_BADGES = {
  open: { label: 'Waiting', icon: 'time-outline', tone: 'muted' },
  applied: { label: 'Applied', icon: 'checkmark', tone: 'success' },
  declined: { label: 'Declined', icon: 'close', tone: 'danger' },
};
const STALE_BADGE = { label: 'Out of date', icon: 'alert-circle-outline', tone: 'accentContainer' };

export const CREATION_ERROR_MESSAGES = {
  SUGGESTION_HAS_NO_CHANGES: 'Change at least one detail first.',
  SUGGESTION_LIMIT_REACHED: 'You have 20 suggestions waiting. Withdraw one, or wait for a review.',
};

const REVIEW_ERROR_MESSAGES = {
  NOT_FOUND: 'This suggestion was withdrawn, or its event was deleted.',
  SUGGESTION_NOT_OPEN: 'Someone has already reviewed this suggestion.',
  SUGGESTION_STALE: 'The event just changed. Take another look before applying.',
  SUGGESTION_HAS_NO_CHANGES: 'The event already matches this. Decline it with a note to close it.',
  SUGGESTION_DATE_DELETED: 'That date was deleted, so this can only be declined.',
};

/** Applying can also fail for any reason that publishing can. */
export function getReviewErrorMessage(error) {
  return findFirstError(convertRequestError(error, REVIEW_ERROR_MESSAGES));
}

const isAgendaSessionChange = ({ field }) => field.startsWith('agendaSessions.');

export const isDateDeleted = ({ occurrenceDate, occurrenceId }) =>
  occurrenceDate !== null && occurrenceId === null;

/** "March 23 only", "All dates", "Agenda", or "" for the whole of a single event. */
export function formatScope({ occurrenceDate, isSeries, changes = [] }) {
  if (occurrenceDate) return `${formatDateWithYear(occurrenceDate, 'MMMM d')} only`;
  if (isSeries) return 'All dates';
  return changes.length > 0 && changes.every(isAgendaSessionChange) ? 'Agenda' : '';
}

/** Like formatScope, for the `target` of a draft on `event`, an event or an occurrence. */
export function formatTarget({ occurrenceId, part }, { startDate, rrule }) {
  if (part === 'agenda') return 'Agenda and venues';
  return formatScope({ occurrenceDate: occurrenceId && startDate, isSeries: rrule !== null });
}

/** "Time change" for one change to a field of the event; otherwise "2 changes". */
function formatChanges(changes) {
  if (changes.length > 1 || isAgendaSessionChange(changes[0])) {
    return formatCount(changes.length, 'change');
  }
  return `${describeChanges(changes)[0].label} change`;
}

export function formatSuggestionSummary(suggestion) {
  return joinDetails(formatScope(suggestion), formatChanges(suggestion.changes));
}

/** "2 hours ago". */
export function formatAge(instant, now) {
  if (now - Date.parse(instant) < MINUTE_MS) return 'Just now';
  return formatDistanceStrict(instant, now, { addSuffix: true });
}

/** The Badge props of a list row. An open suggestion in the review list has one only if stale. */
export function getStatusBadge({ status, isStale }, isOwnList) {
  if (status !== 'open' || isOwnList) return STATUS_BADGES[status];
  return isStale ? STALE_BADGE : undefined;
}
