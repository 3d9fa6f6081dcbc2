import { ConflictError, ForbiddenError } from '../../lib/errors.js';
import { lockCalendar } from '../calendars/repository.js';
import { getValidInvite, InvalidInviteError } from '../invites/service.js';
import { notifyJoinRequest } from '../notifications/notices.js';
import { getCalendarAccess, requireAuthorityOverUser } from '../permissions/service.js';
import { activateMembership, endMembership } from './lifecycle.js';
import {
  findMembership,
  getFamilyRejection,
  updateMembershipToRemoved,
  upsertRequestedMembership,
} from './repository.js';

async function lockOwnMembership(client, caller, { calendarId, userId }) {
  await getCalendarAccess(client, caller, calendarId);
  await requireAuthorityOverUser(client, caller, userId);
  await lockCalendar(client, calendarId);
  return findMembership(client, { calendarId, userId });
}

/** An instant invite does not overrule a manager who declined or removed the user after making it. */
function isAdmittedByInvite({ rejectedAt }, invite) {
  if (invite?.kind !== 'instant') return false;
  return !rejectedAt || rejectedAt < invite.createdAt;
}

export async function joinCalendar(client, caller, { calendarId, userId, note, inviteCode }) {
  const member = { calendarId, userId, now: caller.now };
  const membership = await lockOwnMembership(client, caller, member);
  if (membership?.status === 'active') return { status: 'active' };

  // A guardian's rejection counts, because the guardian gains access through the dependent.
  const rejection = await getFamilyRejection(client, caller, member);
  if (rejection.isBlocked) {
    throw new ForbiddenError('JOIN_BLOCKED', `User ${userId} is blocked on calendar ${calendarId}`);
  }

  const invite = inviteCode === undefined ? null : await getValidInvite(client, caller, inviteCode);
  if (invite && invite.calendarId !== calendarId) throw new InvalidInviteError();

  if (isAdmittedByInvite(rejection, invite)) {
    await activateMembership(client, member);
    return { status: 'active' };
  }
  await upsertRequestedMembership(client, { ...member, note, isInvited: invite !== null });
  if (membership?.status !== 'requested') await notifyJoinRequest(client, caller, member);
  return { status: 'requested' };
}

/**
 * Withdraws a request, clears a declined one or leaves. `expectedStatus` keeps a withdrawal from
 * ending a membership that was approved in the meantime.
 */
export async function leaveCalendar(client, caller, { calendarId, userId, expectedStatus }) {
  const member = { calendarId, userId, now: caller.now };
  const membership = await lockOwnMembership(client, caller, member);
  if (!membership || membership.status === 'removed') return;
  if (expectedStatus && membership.status !== expectedStatus) {
    throw new ConflictError(
      'MEMBERSHIP_CHANGED',
      `Membership has status "${membership.status}"; expectedStatus is "${expectedStatus}"`,
    );
  }

  if (membership.status === 'active') await endMembership(client, member);
  else await updateMembershipToRemoved(client, member);
}
