import { isAdult } from '../../lib/age.js';
import { ConflictError, NotFoundError } from '../../lib/errors.js';
import { createPage, decodeCursor, getNameKey, nameCursorSchema } from '../../lib/pagination.js';
import { lockCalendar } from '../calendars/repository.js';
import {
  activateMembership,
  endMembership,
  recordRejection,
  requireRemainingAdvisor,
} from '../memberships/lifecycle.js';
import { clearMembershipBlock, findMembership, listAdvisorIds } from '../memberships/repository.js';
import { requireAdvisor, requireMemberViewer, requirePermission } from '../permissions/service.js';
import { getRole } from '../roles/service.js';
import { notifyNewAdvisor } from './notices.js';
import {
  deleteMemberRole,
  findAdvisorCandidate,
  insertAdvisorRole,
  insertMemberRole,
  listActiveMembers,
  listBlockedUserNames,
} from './repository.js';

const isAdultAccount = (user, now) => !user.isDependent && isAdult(user, now);

/** Only an advisor sees the contact details, guardians and age group of a member or requester. */
export function redactPersonalDetails(user, { isAdvisor }) {
  return isAdvisor ? user : { ...user, email: null, phone: null, isAdult: null, guardians: [] };
}

export async function listMembers(client, caller, { calendarId, cursor, limit }) {
  const access = await requireMemberViewer(client, caller, calendarId);
  const rows = await listActiveMembers(client, {
    calendarId,
    now: caller.now,
    afterKey: decodeCursor(cursor, nameCursorSchema),
    limit: limit + 1,
  });
  const members = rows.map((row) =>
    redactPersonalDetails({ ...row, isAdult: isAdultAccount(row, caller.now) }, access),
  );
  return createPage(members, limit, getNameKey);
}

async function requireActiveMember(client, { calendarId, userId }) {
  const membership = await findMembership(client, { calendarId, userId });
  if (membership?.status !== 'active') throw new NotFoundError('Member', userId);
}

/**
 * Makes an adult an active member and an advisor, and returns false if they already were one. The
 * caller checks who may appoint.
 */
export async function appointAdvisor(client, { calendarId, userId, now }) {
  const user = await findAdvisorCandidate(client, userId);
  if (!user) throw new NotFoundError('User', userId);
  if (!isAdultAccount(user, now)) {
    throw new ConflictError('ADVISOR_NOT_ADULT', `User ${userId} is not an adult with an account`);
  }
  await activateMembership(client, { calendarId, userId, now });
  return insertAdvisorRole(client, { calendarId, userId });
}

async function getAssignableRole(client, caller, { calendarId, userId, roleId }) {
  await lockCalendar(client, calendarId);
  await requireAdvisor(client, caller, calendarId);
  await requireActiveMember(client, { calendarId, userId });
  return getRole(client, { calendarId, roleId });
}

export async function assignRole(client, caller, assignment) {
  const role = await getAssignableRole(client, caller, assignment);
  if (role.preset === 'advisor') {
    const isNewAdvisor = await appointAdvisor(client, { ...assignment, now: caller.now });
    if (isNewAdvisor) await notifyNewAdvisor(client, caller, assignment);
  } else {
    await insertMemberRole(client, assignment);
  }
}

export async function unassignRole(client, caller, assignment) {
  const role = await getAssignableRole(client, caller, assignment);
  if (role.preset === 'advisor') await requireRemainingAdvisor(client, assignment);
  await deleteMemberRole(client, assignment);
}

export async function removeMember(client, caller, { calendarId, userId, isBlocked }) {
  await lockCalendar(client, calendarId);
  await requirePermission(client, caller, calendarId, 'manageMembers');
  await requireActiveMember(client, { calendarId, userId });
  const advisorIds = await listAdvisorIds(client, calendarId);
  if (isBlocked || advisorIds.includes(userId)) await requireAdvisor(client, caller, calendarId);

  await endMembership(client, { calendarId, userId, now: caller.now });
  await recordRejection(client, { calendarId, userId, isBlocked, now: caller.now });
}

export async function listBlockedUsers(client, caller, { calendarId, cursor, limit }) {
  await requireAdvisor(client, caller, calendarId);
  const afterKey = decodeCursor(cursor, nameCursorSchema);
  const users = await listBlockedUserNames(client, { calendarId, afterKey, limit: limit + 1 });
  return createPage(users, limit, getNameKey);
}

export async function unblockUser(client, caller, { calendarId, userId }) {
  await requireAdvisor(client, caller, calendarId);
  const membership = await findMembership(client, { calendarId, userId });
  if (!membership) throw new NotFoundError('Blocked user', userId);
  await clearMembershipBlock(client, { calendarId, userId });
}
