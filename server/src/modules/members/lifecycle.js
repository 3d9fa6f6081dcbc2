// The transitions into and out of an active membership. Callers check who may cause them.
import { ConflictError } from '../../lib/errors.js';
import { getLocalDate } from '../../lib/time.js';
import { findCalendar } from '../calendars/repository.js';
import { deleteFollow, insertFollow } from '../follows/repository.js';
import {
  deleteHiddenFutureRsvps,
  deleteMembershipRoles,
  endMemberInstallations,
  updateMembershipToRemoved,
  upsertActiveMembership,
} from '../memberships/repository.js';
import { insertDefaultRole, listAdvisorIds } from './repository.js';

export async function activateMembership(client, { calendarId, userId, now }) {
  await upsertActiveMembership(client, { calendarId, userId, now });
  await insertDefaultRole(client, { calendarId, userId });
  await insertFollow(client, { userId, calendarId });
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
  const { timeZone, visibility } = await findCalendar(client, calendarId);

  await updateMembershipToRemoved(client, member);
  await deleteMembershipRoles(client, member);
  await endMemberInstallations(client, { ...member, today: getLocalDate(now, timeZone) });
  await deleteHiddenFutureRsvps(client, { ...member, now });
  if (visibility === 'members') await deleteFollow(client, member);
}
