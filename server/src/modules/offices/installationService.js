import { ConflictError, NotFoundError } from '../../lib/errors.js';
import { addDays } from '../../lib/time.js';
import { lockActiveMemberIds } from '../memberships/repository.js';
import {
  deleteInstallation,
  deleteTermTransitions,
  insertSlate,
  shortenInstallations,
  updateInstallationTerm,
} from './installationRepository.js';
import { getRosterInstallation, getRosterOffice, lockOfficeRoster } from './roster.js';
import { getTermStatus, planSlateChange, requireVacancy } from './terms.js';

const PENDING_TRANSITION_KINDS = { future: ['began', 'ended'], current: ['ended'], past: [] };

async function requireActiveMembers(client, calendarId, userIds) {
  const activeIds = await lockActiveMemberIds(client, { calendarId, userIds });
  const inactiveId = userIds.find((userId) => !activeIds.includes(userId));
  if (inactiveId) throw new NotFoundError('Member', inactiveId);
}

/** Validates `slate` and returns the SlateChange of each office. Writes nothing. */
export async function planHandOver(client, caller, slate) {
  const { calendarId, assignments } = slate;
  const roster = await lockOfficeRoster(client, caller, calendarId);
  const assignedOffices = assignments.map(({ officeId }) => getRosterOffice(roster, officeId));
  const userIds = assignments.map(({ userId }) => userId);
  await requireActiveMembers(client, calendarId, userIds);

  return roster.offices.map((office) =>
    planSlateChange(office, slate, assignedOffices.includes(office)),
  );
}

async function applySlateChanges(client, slate, changes) {
  const shortenedIds = changes.flatMap((change) => change.shortenedInstallation?.id ?? []);
  await shortenInstallations(client, shortenedIds, addDays(slate.termStart, -1));
  await insertSlate(client, slate);
}

export async function handOverSlate(client, caller, slate) {
  await applySlateChanges(client, slate, await planHandOver(client, caller, slate));
}

/** Hands over one office and leaves the others as they are. */
export async function installMember(client, caller, { officeId, userId, ...term }) {
  const slate = { ...term, assignments: [{ officeId, userId }] };
  const changes = await planHandOver(client, caller, slate);
  const officeChanges = changes.filter((change) => change.officeId === officeId);
  await applySlateChanges(client, slate, officeChanges);
}

export async function updateTerm(
  client,
  caller,
  { calendarId, installationId, baseTerm, ...term },
) {
  const roster = await lockOfficeRoster(client, caller, calendarId);
  const { officeId, userId, termStart, termEnd } = getRosterInstallation(roster, installationId);
  if (termStart !== baseTerm.termStart || termEnd !== baseTerm.termEnd) {
    throw new ConflictError(
      'TERM_CHANGED',
      `Installation ${installationId} has term ${termStart} to ${termEnd}, which differs from baseTerm`,
      { termStart, termEnd },
    );
  }
  requireVacancy(getRosterOffice(roster, officeId), term, installationId);
  if (term.termEnd >= roster.today) await requireActiveMembers(client, calendarId, [userId]);

  await updateInstallationTerm(client, { installationId, ...term });
  // The holder is notified again of an edge that moved into the future.
  const pendingKinds = PENDING_TRANSITION_KINDS[getTermStatus(term, roster.today)];
  await deleteTermTransitions(client, installationId, pendingKinds);
}

/** Withdraws a term's permissions at once. A term without a completed day leaves no record. */
export async function endTerm(client, caller, { calendarId, installationId }) {
  const roster = await lockOfficeRoster(client, caller, calendarId);
  const { termStart } = getRosterInstallation(roster, installationId);

  if (termStart >= roster.today) await deleteInstallation(client, installationId);
  else await shortenInstallations(client, [installationId], addDays(roster.today, -1));
}

export async function deleteTerm(client, caller, { calendarId, installationId }) {
  const roster = await lockOfficeRoster(client, caller, calendarId);
  await deleteInstallation(client, getRosterInstallation(roster, installationId).id);
}
