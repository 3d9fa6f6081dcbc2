import { ConflictError } from '../../lib/errors.js';
import { applyChanges } from '../events/diff.js';
import { previewEventUpdate, updateEvent } from '../events/service.js';
import { getEventSnapshot } from '../events/targets.js';
import { countChangeRecipients } from '../notifications/audience.js';
import { notifySuggestionDecision } from '../notifications/notices.js';
import { requirePermission } from '../permissions/service.js';
import {
  getSuggestion,
  getSuggestionPage,
  lockOpenSuggestion,
  REVIEW_PERMISSION,
} from './access.js';
import { createEditSelector, listSuggestedChanges } from './changes.js';
import {
  listCalendarSuggestionRows,
  updateSuggestionChanges,
  updateSuggestionStatus,
} from './repository.js';

async function lockForReview(client, caller, suggestionId) {
  const suggestion = await lockOpenSuggestion(client, caller, suggestionId);
  await requirePermission(client, caller, suggestion.calendarId, REVIEW_PERMISSION);
  return suggestion;
}

/** Returns the edit that the event service takes. `baseVersion` is the one the reviewer saw. */
async function createEdit(client, caller, suggestion, baseVersion) {
  if (suggestion.isStale || suggestion.baseVersion !== baseVersion) {
    throw new ConflictError(
      'SUGGESTION_STALE',
      `Event ${suggestion.eventId} has changed since baseVersion ${baseVersion}`,
    );
  }
  const selector = createEditSelector(suggestion);
  const snapshot = await getEventSnapshot(client, caller, selector);
  const fields = applyChanges(snapshot, suggestion.changes);
  return { ...selector, baseVersion, fields, permission: REVIEW_PERMISSION };
}

export async function listCalendarSuggestions(client, caller, query) {
  await requirePermission(client, caller, query.calendarId, REVIEW_PERMISSION);
  return getSuggestionPage(client, caller, query, listCalendarSuggestionRows);
}

/** Returns what applySuggestion would do, and saves nothing. */
export async function previewApplication(client, caller, { suggestionId }) {
  const suggestion = await lockForReview(client, caller, suggestionId);
  const edit = await createEdit(client, caller, suggestion, suggestion.baseVersion);
  const preview = await previewEventUpdate(client, caller, edit);

  const recipientCount = await countChangeRecipients(client, caller, preview.changes);
  return { ...preview, recipientCount };
}

async function recordDecision(client, caller, decision) {
  await updateSuggestionStatus(client, caller, decision);
  const suggestion = await getSuggestion(client, caller, decision.suggestionId);
  await notifySuggestionDecision(client, caller, suggestion);
  return suggestion;
}

export async function applySuggestion(client, caller, { suggestionId, baseVersion, timeChange }) {
  const suggestion = await lockForReview(client, caller, suggestionId);
  const edit = await createEdit(client, caller, suggestion, baseVersion);

  await updateEvent(client, caller, { ...edit, timeChange });
  return recordDecision(client, caller, { suggestionId, status: 'applied' });
}

export async function declineSuggestion(client, caller, { suggestionId, reason }) {
  await lockForReview(client, caller, suggestionId);

  return recordDecision(client, caller, { suggestionId, status: 'declined', reason });
}

/** Compares the suggested values with the current version, which becomes the new baseVersion. */
export async function rediffSuggestion(client, caller, { suggestionId }) {
  const suggestion = await lockForReview(client, caller, suggestionId);
  if (suggestion.occurrenceDate && !suggestion.occurrenceId) {
    throw new ConflictError(
      'SUGGESTION_DATE_DELETED',
      `Event ${suggestion.eventId} no longer has the date ${suggestion.occurrenceDate}`,
    );
  }

  const selector = createEditSelector(suggestion);
  const snapshot = await getEventSnapshot(client, caller, selector);
  const fields = applyChanges(snapshot, suggestion.changes);
  const changes = listSuggestedChanges(snapshot, fields, selector.scope);
  await updateSuggestionChanges(client, { suggestionId, snapshot, changes });
  return getSuggestion(client, caller, suggestionId);
}
