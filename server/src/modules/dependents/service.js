import { getAge, MIN_ACCOUNT_AGE, requirePastBirth } from '../../lib/age.js';
import { ConflictError } from '../../lib/errors.js';
import { deleteAccount } from '../accountDeletion/service.js';
import { countPendingClaims } from '../guardians/repository.js';
import { lockAdultCaller, lockOwnDependent, unlinkGuardians } from '../guardians/service.js';
import { insertGuardianship } from '../guardianships/repository.js';
import { notifyDependentDeletion } from './notices.js';
import {
  insertDependent,
  listDependentRows,
  listGuardianInvites,
  updateDependentFields,
} from './repository.js';

const MAX_DEPENDENT_COUNT = 12;

export async function listDependents(client, { userId, now }) {
  const rows = await listDependentRows(client, userId);
  return rows.map((row) => {
    const age = getAge(row, now);
    return { ...row, age, canHaveAccount: age >= MIN_ACCOUNT_AGE };
  });
}

export async function getFamily(client, caller) {
  const dependents = await listDependents(client, caller);
  const invites = await listGuardianInvites(client, caller);
  const items = dependents.map((dependent) => ({
    ...dependent,
    guardianInvite: invites.find(({ dependentId }) => dependentId === dependent.id) ?? null,
  }));
  return { items, nextCursor: null, pendingClaimCount: await countPendingClaims(client, caller) };
}

async function getDependent(client, caller, dependentId) {
  const dependents = await listDependents(client, caller);
  return dependents.find(({ id }) => id === dependentId);
}

function isSamePerson(a, b) {
  return (
    a.displayName.toLowerCase() === b.displayName.toLowerCase() &&
    a.birthYear === b.birthYear &&
    a.birthMonth === b.birthMonth
  );
}

function requireDistinctPerson(person, dependents) {
  if (dependents.some((other) => other.id !== person.id && isSamePerson(other, person))) {
    throw new ConflictError(
      'DEPENDENT_EXISTS',
      'Caller has a dependent with this displayName, birthYear and birthMonth',
    );
  }
}

export async function createDependent(client, caller, fields) {
  await lockAdultCaller(client, caller);
  requirePastBirth(fields, caller.now);

  const dependents = await listDependents(client, caller);
  requireDistinctPerson(fields, dependents);
  if (dependents.length >= MAX_DEPENDENT_COUNT) {
    throw new ConflictError(
      'TOO_MANY_DEPENDENTS',
      `Caller has reached ${MAX_DEPENDENT_COUNT} dependents`,
    );
  }

  const dependentId = await insertDependent(client, fields, caller.now);
  await insertGuardianship(client, { guardianId: caller.userId, dependentId });
  return getDependent(client, caller, dependentId);
}

export async function updateDependent(client, caller, { dependentId, ...fields }) {
  const dependent = await lockOwnDependent(client, caller, dependentId);
  requirePastBirth({ ...dependent, ...fields }, caller.now);
  await updateDependentFields(client, dependentId, fields);

  const updatedDependent = await getDependent(client, caller, dependentId);
  requireDistinctPerson(updatedDependent, await listDependents(client, caller));
  return updatedDependent;
}

export async function deleteDependent(client, caller, { dependentId }) {
  const { now } = caller;
  const { guardianIds } = await lockOwnDependent(client, caller, dependentId);
  await notifyDependentDeletion(client, caller, dependentId);
  await unlinkGuardians(client, { dependentId, guardianIds, now });
  await deleteAccount(client, { userId: dependentId, now });
}
