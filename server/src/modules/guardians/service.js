import { isAdult } from '../../lib/age.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../lib/errors.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { insertDependentCalendarFollows } from '../follows/repository.js';
import {
  deleteGuardianships,
  insertGuardianship,
  isGuardianOf,
  listGuardianIds,
  lockUser,
} from '../guardianships/repository.js';
import { generateInviteCode, normalizeInviteCode } from '../invites/codes.js';
import { InvalidInviteError } from '../invites/service.js';
import { deleteHiddenActivity } from '../memberships/lifecycle.js';
import { listActiveCalendarIds } from '../memberships/repository.js';
import { notifyGuardianClaim, notifyGuardianConfirmation } from './notices.js';
import {
  deleteClaimedInvite,
  deleteGuardianInvite,
  insertGuardianInvite,
  isBlockedByDependentCalendar,
  updateInviteClaimant,
} from './repository.js';

const INVITE_LIFETIME_MS = 7 * DAY_MS;
const MAX_GUARDIAN_COUNT = 2;

export async function lockAdultCaller(client, { userId, now }) {
  const user = await lockUser(client, userId);
  if (!user || !isAdult(user, now)) {
    throw new ForbiddenError('ADULT_REQUIRED', `User ${userId} is not an adult with an account`);
  }
}

/** Returns `{ birthYear, birthMonth, guardianIds }` of one of the caller's dependents. */
export async function lockOwnDependent(client, caller, dependentId) {
  const dependent = await lockUser(client, dependentId);
  const guardianIds = await listGuardianIds(client, dependentId);
  if (!guardianIds.includes(caller.userId)) throw new NotFoundError('Dependent', dependentId);
  return { ...dependent, guardianIds };
}

/** A blocked user must neither gain the dependent's access nor pass it to another account. */
export async function requireUnblockedGuardian(client, { guardianId, dependentId }) {
  if (await isBlockedByDependentCalendar(client, { guardianId, dependentId })) {
    throw new ConflictError(
      'GUARDIAN_BLOCKED',
      `User ${guardianId} is blocked on a calendar of dependent ${dependentId}`,
    );
  }
}

export async function unlinkGuardians(client, { dependentId, guardianIds, now }) {
  await deleteGuardianships(client, { dependentId, guardianIds });
  const calendarIds = await listActiveCalendarIds(client, dependentId);
  await deleteHiddenActivity(client, { calendarIds, userIds: guardianIds, now });
}

/** Replaces any earlier invite of the dependent. */
export async function createGuardianInvite(client, caller, { dependentId }) {
  const { guardianIds } = await lockOwnDependent(client, caller, dependentId);
  if (guardianIds.length >= MAX_GUARDIAN_COUNT) {
    throw new ConflictError(
      'TOO_MANY_GUARDIANS',
      `Dependent ${dependentId} already has ${MAX_GUARDIAN_COUNT} guardians`,
    );
  }
  await deleteGuardianInvite(client, dependentId);

  const fields = { dependentId, expiresAt: addMilliseconds(caller.now, INVITE_LIFETIME_MS) };
  let invite;
  while (!invite) {
    invite = await insertGuardianInvite(client, { ...fields, code: generateInviteCode() });
  }
  return invite;
}

/** Revokes an unused code, or rejects the person who used it. */
export async function revokeGuardianInvite(client, caller, { dependentId }) {
  await lockOwnDependent(client, caller, dependentId);
  await deleteGuardianInvite(client, dependentId);
}

/** Reveals nothing about the dependent, because a code can reach the wrong person. */
export async function claimGuardianInvite(client, caller, { code }) {
  const { userId, now } = caller;
  await lockAdultCaller(client, caller);
  const dependentId = await updateInviteClaimant(client, {
    code: normalizeInviteCode(code),
    claimantId: userId,
    now,
    expiresAt: addMilliseconds(now, INVITE_LIFETIME_MS),
  });
  if (!dependentId) throw new InvalidInviteError();

  const guardianship = { dependentId, guardianId: userId };
  if (await isGuardianOf(client, guardianship)) {
    // The rollback leaves the code unused.
    throw new ConflictError('ALREADY_GUARDIAN', `Caller is a guardian of dependent ${dependentId}`);
  }
  await notifyGuardianClaim(client, caller, guardianship);
}

export async function confirmGuardian(client, caller, { dependentId, guardianId }) {
  const guardianship = { dependentId, guardianId, now: caller.now };
  const claimant = await lockUser(client, guardianId);
  await lockOwnDependent(client, caller, dependentId);
  if (!claimant || !(await deleteClaimedInvite(client, guardianship))) {
    throw new ConflictError(
      'CLAIM_NOT_PENDING',
      `User ${guardianId} has no pending claim on dependent ${dependentId}`,
    );
  }
  await requireUnblockedGuardian(client, guardianship);
  await requireUnblockedGuardian(client, { dependentId, guardianId: caller.userId });

  await insertGuardianship(client, guardianship);
  await insertDependentCalendarFollows(client, guardianship);
  await notifyGuardianConfirmation(client, caller, guardianship);
}

export async function removeGuardian(client, caller, { dependentId, guardianId }) {
  const { guardianIds } = await lockOwnDependent(client, caller, dependentId);
  if (!guardianIds.includes(guardianId)) throw new NotFoundError('Guardian', guardianId);
  if (guardianIds.indexOf(guardianId) < guardianIds.indexOf(caller.userId)) {
    throw new ForbiddenError(
      'PERMISSION_REQUIRED',
      `Guardian ${guardianId} was linked before the caller`,
    );
  }
  if (guardianIds.length === 1) {
    throw new ConflictError(
      'LAST_GUARDIAN',
      `User ${guardianId} is the last guardian of dependent ${dependentId}`,
    );
  }
  await unlinkGuardians(client, { dependentId, guardianIds: [guardianId], now: caller.now });
}
