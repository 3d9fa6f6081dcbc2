import { ForbiddenError, NotFoundError } from '../../lib/errors.js';
import { isGuardianOf } from '../guardianships/repository.js';
import { findCalendarAccess } from './repository.js';

/** Returns `{ isMember, isMemberViewer, isAdvisor, permissions }` at `caller.now`. */
export async function getCalendarAccess(client, caller, calendarId) {
  const access = await findCalendarAccess(client, caller, calendarId);
  if (!access) throw new NotFoundError('Calendar', calendarId);
  return access;
}

export async function requirePermission(client, caller, calendarId, permission) {
  const access = await getCalendarAccess(client, caller, calendarId);
  if (!access.permissions.includes(permission)) {
    throw new ForbiddenError(
      'PERMISSION_REQUIRED',
      `Caller lacks permission "${permission}" on calendar ${calendarId}`,
    );
  }
  return access;
}

export async function requireAdvisor(client, caller, calendarId) {
  const access = await getCalendarAccess(client, caller, calendarId);
  if (!access.isAdvisor) {
    throw new ForbiddenError(
      'PERMISSION_REQUIRED',
      `Caller is not an advisor of calendar ${calendarId}`,
    );
  }
  return access;
}

export function requireAdmin(caller) {
  if (!caller.isAdmin)
    throw new ForbiddenError('PERMISSION_REQUIRED', 'Caller is not a platform admin');
}

/** Requires an active member of the calendar, or the guardian of one. */
export async function requireMemberViewer(client, caller, calendarId) {
  const access = await getCalendarAccess(client, caller, calendarId);
  if (!access.isMemberViewer) {
    throw new ForbiddenError(
      'MEMBERSHIP_REQUIRED',
      `Caller is not an active member of calendar ${calendarId}`,
    );
  }
  return access;
}

/** A caller acts for themselves and for their dependents. */
export async function hasAuthorityOverUser(client, caller, userId) {
  if (userId === caller.userId) return true;
  return isGuardianOf(client, { guardianId: caller.userId, dependentId: userId });
}

export async function requireAuthorityOverUser(client, caller, userId) {
  if (!(await hasAuthorityOverUser(client, caller, userId))) {
    throw new ForbiddenError('PERMISSION_REQUIRED', `Caller cannot act for user ${userId}`);
  }
}
