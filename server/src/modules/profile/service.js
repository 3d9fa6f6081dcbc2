import { isAdult } from '../../lib/age.js';
import { listDependents } from '../dependents/service.js';
import { listUserMemberships } from '../memberships/repository.js';
import { createPermissionFlags } from '../permissions/schemas.js';
import { findZipCode, getZipCode } from '../places/service.js';
import { findUser, updateUserSettings } from './repository.js';

export async function getProfile(client, caller) {
  const user = await findUser(client, caller.userId);
  const memberships = await listUserMemberships(client, caller);
  return {
    ...user,
    isAdult: isAdult(user, caller.now),
    phoneVerified: user.phone !== null,
    homeGeo: user.homeZipCode && findZipCode(user.homeZipCode),
    dependents: await listDependents(client, caller),
    memberships: memberships.map((membership) => ({
      ...membership,
      permissions: createPermissionFlags(membership.permissions),
    })),
  };
}

export async function updateProfile(client, caller, changes) {
  const settings = { ...changes };
  if ('homeZipCode' in changes) {
    settings.homeZipCode = changes.homeZipCode ? getZipCode(changes.homeZipCode).zipCode : null;
  }
  await updateUserSettings(client, caller.userId, settings);
  return getProfile(client, caller);
}
