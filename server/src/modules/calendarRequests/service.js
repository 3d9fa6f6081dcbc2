import { isAdult } from '../../lib/age.js';
import { BadRequestError, ConflictError, NotFoundError } from '../../lib/errors.js';
import { getAccountByEmail } from '../admin/service.js';
import { listQueuePage } from '../adminQueue/service.js';
import { createCalendar } from '../calendarCreation/service.js';
import { notifyNewAdvisor } from '../members/notices.js';
import { appointAdvisor } from '../members/service.js';
import { activateMembership } from '../memberships/lifecycle.js';
import { notifyCalendarDecision, notifyCalendarRequest } from '../notifications/notices.js';
import { requireAdmin } from '../permissions/service.js';
import { getAddressCity } from '../places/service.js';
import {
  deleteUserCalendarRequest,
  insertCalendarRequest,
  listPendingRequests,
  listUserCalendarRequests,
  lockCalendarRequest,
  updateRequestDecision,
} from './repository.js';

const MAX_PENDING_REQUEST_COUNT = 5;

export async function createCalendarRequest(client, caller, fields) {
  const place = getAddressCity(fields.address);
  const requests = await listUserCalendarRequests(client, caller.userId);
  if (requests.filter(({ status }) => status === 'pending').length >= MAX_PENDING_REQUEST_COUNT) {
    throw new ConflictError(
      'CALENDAR_REQUEST_LIMIT_REACHED',
      `Caller has the maximum of ${MAX_PENDING_REQUEST_COUNT} pending calendar requests`,
    );
  }

  const request = await insertCalendarRequest(client, caller, { ...fields, place });
  if (!request) {
    throw new ConflictError(
      'CALENDAR_REQUEST_EXISTS',
      `Caller has a pending calendar request with name "${fields.name}"`,
    );
  }
  await notifyCalendarRequest(client, caller, fields);
  return request;
}

/** Withdraws a pending request, or clears a decided one. */
export async function deleteCalendarRequest(client, { userId }, calendarRequestId) {
  if (!(await deleteUserCalendarRequest(client, { calendarRequestId, userId }))) {
    throw new NotFoundError('Calendar request', calendarRequestId);
  }
}

export async function listPendingCalendarRequests(client, caller, query) {
  const page = await listQueuePage(client, caller, query, listPendingRequests);
  const items = page.items.map(({ requester, ...request }) => ({
    ...request,
    requester: { ...requester, isAdult: isAdult(requester, caller.now) },
  }));
  return { ...page, items };
}

async function lockPendingRequest(client, caller, calendarRequestId) {
  requireAdmin(caller);
  const request = await lockCalendarRequest(client, calendarRequestId);
  if (!request) throw new NotFoundError('Calendar request', calendarRequestId);
  if (request.status !== 'pending') {
    throw new ConflictError(
      'CALENDAR_REQUEST_NOT_PENDING',
      `Calendar request ${calendarRequestId} has status "${request.status}"; expected "pending"`,
    );
  }
  return request;
}

export async function approveCalendarRequest(client, caller, { calendarRequestId, advisorEmail }) {
  const { requester, ...request } = await lockPendingRequest(client, caller, calendarRequestId);
  const { now } = caller;
  if (!advisorEmail && !isAdult(requester, now)) {
    throw new BadRequestError(
      'ADVISOR_REQUIRED',
      'advisorEmail is required because the requester is not an adult',
      { field: 'advisorEmail' },
    );
  }

  const calendarId = await createCalendar(client, { ...request, now });
  await activateMembership(client, { calendarId, userId: requester.id, now });
  const { userId } = await getAccountByEmail(client, advisorEmail ?? requester.email);
  await appointAdvisor(client, { calendarId, userId, now });
  if (userId !== requester.id) await notifyNewAdvisor(client, caller, { calendarId, userId });
  await notifyCalendarDecision(client, caller, {
    userId: requester.id,
    name: request.name,
    calendarId,
  });
  return updateRequestDecision(client, calendarRequestId, { status: 'approved', calendarId });
}

export async function declineCalendarRequest(client, caller, { calendarRequestId, reason }) {
  const { requester, name } = await lockPendingRequest(client, caller, calendarRequestId);
  await notifyCalendarDecision(client, caller, { userId: requester.id, name, reason });
  return updateRequestDecision(client, calendarRequestId, { status: 'declined', reason });
}
