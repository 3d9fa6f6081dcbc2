import { ApiError, ConflictError, NotFoundError } from '../../lib/errors.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { lockCalendar } from '../calendars/repository.js';
import { getCalendar } from '../calendars/service.js';
import { requireAdvisor, requirePermission } from '../permissions/service.js';
import { generateInviteCode, normalizeInviteCode } from './codes.js';
import {
  deleteExpiredInvites,
  deleteInvite,
  findValidInvite,
  insertInvite,
  listValidInvites,
} from './repository.js';

const LIFETIMES_MS = { standard: 30 * DAY_MS, instant: DAY_MS };
const MAX_INVITE_COUNT = 20;

export class InvalidInviteError extends ApiError {
  constructor() {
    super(404, 'INVITE_NOT_VALID', 'The invite code is unknown, expired or revoked');
  }
}

/** An instant invite admits without review, so only advisors see one. */
export async function listInvites(client, caller, calendarId) {
  const { isAdvisor } = await requirePermission(client, caller, calendarId, 'reviewRequests');
  const invites = await listValidInvites(client, { calendarId, now: caller.now });
  return invites.filter(({ kind }) => isAdvisor || kind === 'standard');
}

export async function createInvite(client, caller, { calendarId, kind }) {
  const { now } = caller;
  await lockCalendar(client, calendarId);
  const invites = await listInvites(client, caller, calendarId);
  if (kind === 'instant') await requireAdvisor(client, caller, calendarId);
  if (invites.length >= MAX_INVITE_COUNT) {
    throw new ConflictError(
      'TOO_MANY_INVITES',
      `Calendar ${calendarId} has reached ${MAX_INVITE_COUNT} valid invites`,
    );
  }
  await deleteExpiredInvites(client, { calendarId, now });

  const fields = { calendarId, kind, now, expiresAt: addMilliseconds(now, LIFETIMES_MS[kind]) };
  let invite;
  while (!invite) invite = await insertInvite(client, { ...fields, code: generateInviteCode() });
  return invite;
}

export async function revokeInvite(client, caller, { calendarId, inviteId }) {
  const invites = await listInvites(client, caller, calendarId);
  if (!invites.some(({ id }) => id === inviteId)) throw new NotFoundError('Invite', inviteId);
  await deleteInvite(client, inviteId);
}

export async function getValidInvite(client, { now }, typedCode) {
  const code = normalizeInviteCode(typedCode);
  const invite = code && (await findValidInvite(client, { code, now }));
  if (!invite) throw new InvalidInviteError();
  return invite;
}

export async function previewInvite(client, caller, typedCode) {
  const { code, kind, calendarId } = await getValidInvite(client, caller, typedCode);
  return { code, kind, calendar: await getCalendar(client, caller, calendarId) };
}
