import { ConflictError, ForbiddenError } from '../../lib/errors.js';
import { lockCalendar } from '../calendars/repository.js';
import { getValidInvite, InvalidInviteError } from '../invites/service.js';
import { activateMembership, endMembership } from '../members/lifecycle.js';
import { getCalendarAccess, requireAuthorityOverUser } from '../permissions/service.js';
import {
  findMembership,
  updateMembershipToRemoved,
  upsertRequestedMembership,
} from './repository.js';

async function lockOwnMembership(client, caller, { calendarId, userId }) {
  await getCalendarAccess(client, caller, calendarId);
  requireAuthorityOverUser(caller, userId);
  await lockCalendar(client, calendarId);
  return findMembership(client, { calendarId, userId });
}

/** An instant invite does not overrule a manager who declined or removed the user after making it. */
function isAdmittedByInvite(membership, invite) {
  if (invite?.kind !== 'instant') return false;
  return !membership?.rejectedAt || membership.rejectedAt < invite.createdAt;
}

export async function joinCalendar(client, caller, { calendarId, userId, note, inviteCode }) {
  const member = { calendarId, userId, now: caller.now };
  const membership = await lockOwnMembership(client, caller, member);
  if (membership?.status === 'active') return { status: 'active' };
  if (membership?.isBlocked) {
    throw new ForbiddenError('JOIN_BLOCKED', `User ${userId} is blocked on calendar ${calendarId}`);
  }

  const invite = inviteCode === undefined ? null : await getValidInvite(client, caller, inviteCode);
  if (invite && invite.calendarId !== calendarId) throw new InvalidInviteError();

  if (isAdmittedByInvite(membership, invite)) {
    await activateMembership(client, member);
    return { status: 'active' };
  }
  await upsertRequestedMembership(client, { ...member, note, isInvited: invite !== null });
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
