import { BadRequestError, ConflictError, NotFoundError } from '../../lib/errors.js';
import { createPage, decodeCursor } from '../../lib/pagination.js';
import { getLocalDate, requireValidDateRange } from '../../lib/time.js';
import { requireBaseVersion } from '../../lib/versions.js';
import { findCalendar } from '../calendars/repository.js';
import { lockActiveMemberIds } from '../memberships/repository.js';
import { findCalendarAccess } from '../permissions/repository.js';
import { hasAuthorityOverUser, requirePermission } from '../permissions/service.js';
import { CSV_REPORTS, writeCsv } from './csv.js';
import {
  deleteEntry,
  findCurrentTerm,
  findEntry,
  insertManualEntries,
  listEntries,
  listMemberTotals,
  lockEntry,
  updateEntry,
} from './repository.js';
import { entryCursorSchema, HOURS_STEP } from './schemas.js';

export async function requireActiveMembers(client, { calendarId, userIds }) {
  const activeIds = await lockActiveMemberIds(client, { calendarId, userIds });
  const inactiveId = userIds.find((userId) => !activeIds.includes(userId));
  if (inactiveId) {
    throw new ConflictError(
      'NOT_ACTIVE_MEMBER',
      `User ${inactiveId} is not an active member of calendar ${calendarId}`,
    );
  }
}

async function rejectFutureDate(client, caller, { calendarId, date }) {
  const { timeZone } = await findCalendar(client, calendarId);
  const today = getLocalDate(caller.now, timeZone);
  if (date > today) {
    throw new BadRequestError('FUTURE_DATE', `date ${date} is after the current date ${today}`, {
      field: 'date',
    });
  }
}

async function canViewEntry(client, caller, { calendarId, userId }) {
  const access = await findCalendarAccess(client, caller, calendarId);
  return (
    access?.permissions.includes('recordHours') || hasAuthorityOverUser(client, caller, userId)
  );
}

async function lockEditableEntry(client, caller, { entryId, baseVersion }) {
  const entry = await lockEntry(client, entryId);
  if (!entry || !(await canViewEntry(client, caller, entry))) {
    throw new NotFoundError('Hour entry', entryId);
  }
  await requirePermission(client, caller, entry.calendarId, 'recordHours');

  requireBaseVersion('Hour entry', entry, baseVersion);
  return entry;
}

export async function createEntries(client, caller, entries) {
  await requirePermission(client, caller, entries.calendarId, 'recordHours');
  await rejectFutureDate(client, caller, entries);
  await requireActiveMembers(client, entries);
  await insertManualEntries(client, caller, entries);
}

export async function correctEntry(client, caller, correction) {
  const { calendarId, date, source } = await lockEditableEntry(client, caller, correction);
  if (source === 'manual' && correction.hours === 0) {
    const message = `hours is 0; expected at least ${HOURS_STEP} for the source "manual"`;
    throw new BadRequestError('VALIDATION_FAILED', message, { field: 'hours' });
  }
  if (correction.date !== date) {
    await rejectFutureDate(client, caller, { calendarId, date: correction.date });
  }
  await updateEntry(client, caller, correction);
  return findEntry(client, correction.entryId);
}

export async function removeEntry(client, caller, { entryId, baseVersion }) {
  await lockEditableEntry(client, caller, { entryId, baseVersion });
  await deleteEntry(client, entryId);
}

/** Requires `recordHours`, and returns `{ calendarId, fromDate, toDate }` with the term as default. */
async function resolveReportRange(client, caller, query) {
  const { calendarId } = query;
  await requirePermission(client, caller, calendarId, 'recordHours');

  const term = await findCurrentTerm(client, calendarId, caller.now);
  const { fromDate = term.fromDate, toDate = term.toDate } = query;
  requireValidDateRange({ fromDate, toDate });
  return { calendarId, fromDate, toDate };
}

async function getEntryPage(client, { cursor, limit, ...filters }) {
  const afterKey = decodeCursor(cursor, entryCursorSchema);
  const entries = await listEntries(client, { ...filters, afterKey, limit: limit + 1 });
  return createPage(entries, limit, (entry) => [entry.date, entry.id]);
}

export async function listCalendarEntries(client, caller, query) {
  return getEntryPage(client, { ...query, ...(await resolveReportRange(client, caller, query)) });
}

export async function listUserEntries(client, caller, query) {
  if (!(await hasAuthorityOverUser(client, caller, query.userId))) {
    throw new NotFoundError('User', query.userId);
  }
  return getEntryPage(client, { ...query, minHours: HOURS_STEP });
}

export async function getCalendarTotals(client, caller, query) {
  const range = await resolveReportRange(client, caller, query);
  const members = await listMemberTotals(client, range);
  return { ...range, members, totalHours: members.reduce((sum, { hours }) => sum + hours, 0) };
}

export async function exportReport(client, caller, { report, ...query }) {
  const range = await resolveReportRange(client, caller, query);
  const { filters, columns } = CSV_REPORTS[report];
  return {
    fileName: `${report}-${range.fromDate}-to-${range.toDate}.csv`,
    csv: writeCsv(await listEntries(client, { ...range, ...filters }), columns),
  };
}
