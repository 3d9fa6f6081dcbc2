import { BadRequestError, NotFoundError } from '../../lib/errors.js';
import { notifyNewAdvisor } from '../members/notices.js';
import { appointAdvisor } from '../members/service.js';
import { getCalendarAccess, requireAdmin } from '../permissions/service.js';
import { upholdOpenReports } from '../reports/repository.js';
import { notifyAdvisorsOfTakedown } from './notices.js';
import { findAccountByEmail, lockTakedownRows, updateTakedown } from './repository.js';

export async function getAccountByEmail(client, email) {
  const account = await findAccountByEmail(client, email);
  if (!account) throw new BadRequestError('UNKNOWN_ACCOUNT', 'No account has the given email');
  return account;
}

/** Adds the account with `email` to the calendar's advisors, and returns its name. */
export async function appointAdvisorByEmail(client, caller, { calendarId, email }) {
  requireAdmin(caller);
  await getCalendarAccess(client, caller, calendarId);
  const account = await getAccountByEmail(client, email);

  const appointment = { calendarId, userId: account.userId, now: caller.now };
  const isNewAdvisor = await appointAdvisor(client, appointment);
  if (isNewAdvisor) await notifyNewAdvisor(client, caller, appointment);
  return account;
}

async function lockTargetRows(client, caller, target) {
  requireAdmin(caller);
  const rows = await lockTakedownRows(client, target);
  if (rows.length === 0) {
    throw new NotFoundError(`Takedown target ${target.targetType}`, target.targetId);
  }
  return rows;
}

/** Hides a calendar or an event from everyone, and closes the reports about it. */
export async function takeDownTarget(client, caller, target) {
  const rows = await lockTargetRows(client, caller, target);
  const ids = rows.map(({ id }) => id);
  await updateTakedown(client, { ...target, ids, takenDownAt: caller.now });
  await upholdOpenReports(client, ids);

  const targetRow = rows.find(({ id }) => id === target.targetId);
  if (!targetRow.isTakenDown) await notifyAdvisorsOfTakedown(client, caller, targetRow);
}

export async function restoreTarget(client, caller, target) {
  const rows = await lockTargetRows(client, caller, target);
  await updateTakedown(client, { ...target, ids: rows.map(({ id }) => id), takenDownAt: null });
}
