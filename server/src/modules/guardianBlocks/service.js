import { NotFoundError } from '../../lib/errors.js';
import { lockCalendar } from '../calendars/repository.js';
import { deleteHiddenActivity, endMembership } from '../memberships/lifecycle.js';
import { requireAdvisor } from '../permissions/service.js';
import { hasDependentInCalendar, upsertBlockedMembership } from './repository.js';

/** Ends the guardian's access, with any membership of their own. Their dependents stay members. */
export async function blockGuardian(client, caller, { calendarId, userId }) {
  const { now } = caller;
  const guardian = { calendarId, userId, now };
  await lockCalendar(client, calendarId);
  await requireAdvisor(client, caller, calendarId);
  if (!(await hasDependentInCalendar(client, guardian))) {
    throw new NotFoundError('Guardian', userId);
  }

  await endMembership(client, guardian);
  await upsertBlockedMembership(client, guardian);
  await deleteHiddenActivity(client, { calendarIds: [calendarId], userIds: [userId], now });
}
