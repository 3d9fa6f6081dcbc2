import { BadRequestError } from '../../lib/errors.js';
import { diffEvents } from '../events/diff.js';
import { resolveEditedFields } from '../events/targets.js';

/** Returns the selector that the event service takes for the target of a suggestion. */
export function createEditSelector({ eventId, occurrenceId }) {
  return { eventId, occurrenceId, scope: occurrenceId ? 'this' : 'all' };
}

/** Validates `fields` as a save would, and returns how they differ from `snapshot`. */
export function listSuggestedChanges(snapshot, fields, scope) {
  const changes = diffEvents(snapshot, resolveEditedFields(snapshot, fields, scope));
  if (changes.length === 0) {
    throw new BadRequestError(
      'SUGGESTION_HAS_NO_CHANGES',
      `The suggested fields equal version ${snapshot.version} of event ${snapshot.id}`,
    );
  }
  return changes;
}
