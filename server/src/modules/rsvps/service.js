import { ConflictError, ForbiddenError } from '../../lib/errors.js';
import { createPage, decodeCursor, getNameKey, nameCursorSchema } from '../../lib/pagination.js';
import { findVisibleOccurrence } from '../occurrences/repository.js';
import { getOccurrence, lockOccurrence } from '../occurrences/service.js';
import { requireAuthorityOverUser, requireMemberViewer } from '../permissions/service.js';
import { deleteRsvp, listNamedRsvps, upsertRsvp } from './repository.js';

async function requireAnswerableOccurrence(client, caller, { occurrenceId, userId }) {
  const occurrence = await lockOccurrence(client, caller, occurrenceId);

  await requireAuthorityOverUser(client, caller, userId);
  const isDependent = userId !== caller.userId;
  if (isDependent && !(await findVisibleOccurrence(client, { occurrenceId, userId }))) {
    throw new ForbiddenError(
      'MEMBERSHIP_REQUIRED',
      `Dependent ${userId} may not see occurrence ${occurrenceId}`,
    );
  }
  if (occurrence.status === 'cancelled') {
    throw new ConflictError('OCCURRENCE_CANCELLED', `Occurrence ${occurrenceId} is cancelled`);
  }
  if (Date.parse(occurrence.endsAt) <= caller.now) {
    throw new ConflictError(
      'OCCURRENCE_ENDED',
      `Occurrence ${occurrenceId} ended at ${occurrence.endsAt}`,
    );
  }
}

export async function saveRsvp(client, caller, rsvp) {
  await requireAnswerableOccurrence(client, caller, rsvp);
  await upsertRsvp(client, { ...rsvp, guestCount: rsvp.answer === 'no' ? 0 : rsvp.guestCount });
  return getOccurrence(client, caller, rsvp.occurrenceId);
}

export async function clearRsvp(client, caller, { occurrenceId, userId }) {
  await requireAnswerableOccurrence(client, caller, { occurrenceId, userId });
  await deleteRsvp(client, { occurrenceId, userId });
  return getOccurrence(client, caller, occurrenceId);
}

export async function listRsvps(client, caller, { occurrenceId, cursor, limit }) {
  const { calendarId } = await getOccurrence(client, caller, occurrenceId);
  await requireMemberViewer(client, caller, calendarId);

  const afterKey = decodeCursor(cursor, nameCursorSchema);
  const rsvps = await listNamedRsvps(client, { occurrenceId, afterKey, limit: limit + 1 });
  return createPage(rsvps, limit, getNameKey);
}
