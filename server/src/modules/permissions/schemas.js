import { z } from 'zod';

export const PERMISSION_NAMES = [
  'editEvents',
  'reviewSuggestions',
  'reviewRequests',
  'manageMembers',
  'recordHours',
];

export const permissionsSchema = z
  .object(Object.fromEntries(PERMISSION_NAMES.map((name) => [name, z.boolean()])))
  .meta({ id: 'Permissions' });

/** Converts the stored list of granted names to the API's object of booleans. */
export function createPermissionFlags(grantedNames) {
  return Object.fromEntries(PERMISSION_NAMES.map((name) => [name, grantedNames.includes(name)]));
}

export function listGrantedNames(permissionFlags) {
  return PERMISSION_NAMES.filter((name) => permissionFlags[name]);
}
