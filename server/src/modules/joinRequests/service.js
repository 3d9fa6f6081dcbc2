import { ConflictError, NotFoundError } from '../../lib/errors.js';
import { createPage, decodeCursor, instantCursorSchema } from '../../lib/pagination.js';
import { lockCalendar } from '../calendars/repository.js';
import { redactPersonalDetails } from '../members/service.js';
import { activateMembership, recordRejection } from '../memberships/lifecycle.js';
import { findMembership, updateMembershipToDeclined } from '../memberships/repository.js';
import { notifyJoinDecision } from '../notifications/notices.js';
import { requireAdvisor, requirePermission } from '../permissions/service.js';
import { listPendingRequests } from './repository.js';

export async function listJoinRequests(client, caller, { calendarId, cursor, limit }) {
  const access = await requirePermission(client, caller, calendarId, 'reviewRequests');
  const afterKey = decodeCursor(cursor, instantCursorSchema);
  const rows = await listPendingRequests(client, { calendarId, afterKey, limit: limit + 1 });
  const requests = rows.map((row) => redactPersonalDetails(row, access));
  return createPage(requests, limit, (request) => [request.requestedAt, request.userId]);
}

async function lockPendingRequest(client, caller, { calendarId, userId }) {
  await lockCalendar(client, calendarId);
  await requirePermission(client, caller, calendarId, 'reviewRequests');

  const membership = await findMembership(client, { calendarId, userId });
  if (!membership) throw new NotFoundError('Join request of user', userId);
  if (membership.status !== 'requested') {
    throw new ConflictError(
      'REQUEST_NOT_PENDING',
      `Membership of user ${userId} has status "${membership.status}"; expected "requested"`,
    );
  }
}

export async function approveJoinRequest(client, caller, { calendarId, userId }) {
  await lockPendingRequest(client, caller, { calendarId, userId });
  await activateMembership(client, { calendarId, userId, now: caller.now });
  await notifyJoinDecision(client, caller, { calendarId, userId, isApproved: true });
}

export async function declineJoinRequest(client, caller, { reason, isBlocked, ...requester }) {
  await lockPendingRequest(client, caller, requester);
  if (isBlocked) await requireAdvisor(client, caller, requester.calendarId);

  await updateMembershipToDeclined(client, { ...requester, reason });
  await recordRejection(client, { ...requester, isBlocked, now: caller.now });
  await notifyJoinDecision(client, caller, { ...requester, isApproved: false, reason });
}
