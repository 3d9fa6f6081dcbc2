import { ConflictError } from '../../lib/errors.js';
import { findEntry } from '../hours/repository.js';
import { requireActiveMembers } from '../hours/service.js';
import { getOccurrence, lockOccurrence } from '../occurrences/service.js';
import { requirePermission } from '../permissions/service.js';
import { getDefaultHours } from './defaultHours.js';
import { insertAttendanceEntry, listRoster } from './repository.js';

export async function getAttendance(client, caller, occurrenceId) {
  const occurrence = await getOccurrence(client, caller, occurrenceId);
  await requirePermission(client, caller, occurrence.calendarId, 'recordHours');
  return {
    defaultHours: getDefaultHours(occurrence),
    roster: await listRoster(client, occurrence),
  };
}

export async function recordAttendance(client, caller, { occurrenceId, userId, hours }) {
  const occurrence = await lockOccurrence(client, caller, occurrenceId);
  const { calendarId, status, startsAt } = occurrence;
  await requirePermission(client, caller, calendarId, 'recordHours');

  if (status === 'cancelled') {
    throw new ConflictError('OCCURRENCE_CANCELLED', `Occurrence ${occurrenceId} is cancelled`);
  }
  if (Date.parse(startsAt) > caller.now) {
    throw new ConflictError(
      'OCCURRENCE_NOT_STARTED',
      `Occurrence ${occurrenceId} starts at ${startsAt}`,
    );
  }
  await requireActiveMembers(client, { calendarId, userIds: [userId] });

  const attendance = { occurrence, userId, hours: hours ?? getDefaultHours(occurrence) };
  return findEntry(client, await insertAttendanceEntry(client, caller, attendance));
}
