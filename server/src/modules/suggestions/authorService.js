import { isDeepStrictEqual } from 'node:util';
import { ConflictError, ForbiddenError } from '../../lib/errors.js';
import { mergeEvents } from '../events/diff.js';
import { normalizeEvent } from '../events/normalize.js';
import { lockEvent } from '../events/repository.js';
import { getEventSnapshot } from '../events/targets.js';
import { notifySuggestion } from '../notifications/notices.js';
import { requireMemberViewer } from '../permissions/service.js';
import { requireCalendarPoster } from '../posters/service.js';
import { getSuggestion, getSuggestionPage, lockOpenSuggestion } from './access.js';
import { createEditSelector, listSuggestedChanges } from './changes.js';
import {
  deleteSuggestion,
  insertSuggestion,
  listOpenSuggestionsOfAuthor,
  listOwnSuggestionRows,
} from './repository.js';

const MAX_OPEN_SUGGESTION_COUNT = 20;

/** Returns the id of the new row, or of an identical open one, so that a retry adds nothing. */
async function storeSuggestion(client, caller, { snapshot, ...content }) {
  const { id: eventId, calendarId } = snapshot;
  const openSuggestions = await listOpenSuggestionsOfAuthor(client, {
    calendarId,
    authorId: caller.userId,
  });
  const duplicate = openSuggestions.find((suggestion) =>
    isDeepStrictEqual(suggestion, { id: suggestion.id, eventId, ...content }),
  );
  if (duplicate) return duplicate.id;

  if (openSuggestions.length >= MAX_OPEN_SUGGESTION_COUNT) {
    throw new ConflictError(
      'SUGGESTION_LIMIT_REACHED',
      `Caller already has ${MAX_OPEN_SUGGESTION_COUNT} open suggestions on calendar ${calendarId}`,
    );
  }
  const suggestionId = await insertSuggestion(client, caller, { snapshot, ...content });
  await notifySuggestion(client, caller, { suggestionId, event: snapshot });
  return suggestionId;
}

/** Suggests what differs between `base` and `draft`, as changes to the current version. */
export async function createSuggestion(client, caller, { base, draft, note, ...target }) {
  const selector = createEditSelector(target);
  const { id: eventId, calendarId } = await getEventSnapshot(client, caller, selector);
  await requireMemberViewer(client, caller, calendarId);
  if (draft.posterUrl) await requireCalendarPoster(client, { ...draft, calendarId });

  await lockEvent(client, eventId);
  const snapshot = await getEventSnapshot(client, caller, selector);
  const { fields } = mergeEvents({
    base: { ...snapshot, ...base },
    draft: normalizeEvent({ ...snapshot, ...base, ...draft }),
    stored: snapshot,
  });

  const suggestionId = await storeSuggestion(client, caller, {
    snapshot,
    occurrenceId: (snapshot.rrule && target.occurrenceId) ?? null,
    changes: listSuggestedChanges(snapshot, fields, selector.scope),
    note,
  });
  return getSuggestion(client, caller, suggestionId);
}

export function listOwnSuggestions(client, caller, query) {
  return getSuggestionPage(client, caller, query, listOwnSuggestionRows);
}

export async function withdrawSuggestion(client, caller, { suggestionId }) {
  const { authorId } = await lockOpenSuggestion(client, caller, suggestionId);
  if (authorId !== caller.userId) {
    throw new ForbiddenError(
      'PERMISSION_REQUIRED',
      `Caller is not the author of suggestion ${suggestionId}`,
    );
  }
  await deleteSuggestion(client, suggestionId);
}
