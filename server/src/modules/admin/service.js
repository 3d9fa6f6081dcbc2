import { BadRequestError, NotFoundError } from '../../lib/errors.js';
import { appointAdvisor } from '../members/service.js';
import { getCalendarAccess, requireAdmin } from '../permissions/service.js';
import { upholdOpenReports } from '../reports/repository.js';
import { findAccountByEmail, updateTakedown } from './repository.js';

/** Adds the account with `email` to the calendar's advisors, and returns its name. */
export async function appointAdvisorByEmail(client, caller, { calendarId, email }) {
  requireAdmin(caller);
  await getCalendarAccess(client, caller, calendarId);

  const account = await findAccountByEmail(client, email);
  if (!account) throw new BadRequestError('UNKNOWN_ACCOUNT', 'No account has the given email');

  await appointAdvisor(client, { calendarId, userId: account.userId, now: caller.now });
  return account;
}

async function setTakedown(client, caller, target, takenDownAt) {
  requireAdmin(caller);
  if (!(await updateTakedown(client, target, takenDownAt))) {
    throw new NotFoundError(`Takedown target ${target.targetType}`, target.targetId);
  }
}

/** Hides a calendar or an event from everyone, and closes the reports about it. */
export async function takeDownTarget(client, caller, target) {
  await setTakedown(client, caller, target, caller.now);
  await upholdOpenReports(client, target.targetId);
}

export async function restoreTarget(client, caller, target) {
  await setTakedown(client, caller, target, null);
}
