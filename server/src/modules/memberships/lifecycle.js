// The transitions into and out of an active membership. Callers check who may cause them.
import { ConflictError } from '../../lib/errors.js';
import { getLocalDate } from '../../lib/time.js';
import { findCalendar } from '../calendars/repository.js';
import { deleteHiddenFollows, insertFollow, insertGuardianFollows } from '../follows/repository.js';
import { listGuardianIds } from '../guardianships/repository.js';
import {
  deleteHiddenFutureRsvps,
  deleteMembershipRoles,
  endMemberInstallations,
  insertDefaultRole,
  listAdvisorIds,
  updateMembershipRejection,
  updateMembershipToRemoved,
  upsertActiveMembership,
} from './repository.js';

export async function activateMembership(client, { calendarId, userId, now }) {
  await upsertActiveMembership(client, { calendarId, userId, now });
  await insertDefaultRole(client, { calendarId, userId });
  await insertFollow(client, { userId, calendarId });
  await insertGuardianFollows(client, { dependentId: userId, calendarId });
}

/** Deletes the follows and future RSVPs that refer to what the users can no longer see. */
export async function deleteHiddenActivity(client, { calendarIds, userIds, now }) {
  await deleteHiddenFutureRsvps(client, { calendarIds, userIds, now });
  await deleteHiddenFollows(client, { calendarIds, userIds });
}

/** Follows a decline or a removal. A block also ends the access that the user has as a guardian. */
export async function recordRejection(client, { calendarId, userId, isBlocked, now }) {
  await updateMembershipRejection(client, { calendarId, userId, isBlocked, now });
  if (isBlocked) {
    await deleteHiddenActivity(client, { calendarIds: [calendarId], userIds: [userId], now });
  }
}

/** Rejects if `userId` is the only advisor. The transaction must hold the calendar's lock. */
export async function requireRemainingAdvisor(client, { calendarId, userId }) {
  const advisorIds = await listAdvisorIds(client, calendarId);
  if (advisorIds.length === 1 && advisorIds[0] === userId) {
    throw new ConflictError(
      'LAST_ADVISOR',
      `User ${userId} is the last advisor of calendar ${calendarId}`,
    );
  }
}

export async function endMembership(client, { calendarId, userId, now }) {
  const member = { calendarId, userId };
  await requireRemainingAdvisor(client, member);
  const { timeZone } = await findCalendar(client, calendarId);

  await updateMembershipToRemoved(client, member);
  await deleteMembershipRoles(client, member);
  await endMemberInstallations(client, { ...member, today: getLocalDate(now, timeZone) });
  const userIds = [userId, ...(await listGuardianIds(client, userId))];
  await deleteHiddenActivity(client, { calendarIds: [calendarId], userIds, now });
}
