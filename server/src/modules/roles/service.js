import { ConflictError, NotFoundError } from '../../lib/errors.js';
import { createSinglePage } from '../../lib/pagination.js';
import { requireBaseVersion } from '../../lib/versions.js';
import { lockCalendar } from '../calendars/repository.js';
import { createPermissionFlags, listGrantedNames } from '../permissions/schemas.js';
import { requireAdvisor } from '../permissions/service.js';
import { deleteRoleRow, insertRoles, listCalendarRoles, updateRoleFields } from './repository.js';

const MAX_ROLE_COUNT = 50;

async function readRoles(client, calendarId) {
  const roles = await listCalendarRoles(client, calendarId);
  return roles.map((role) => ({ ...role, permissions: createPermissionFlags(role.permissions) }));
}

export async function listRoles(client, caller, calendarId) {
  await requireAdvisor(client, caller, calendarId);
  return createSinglePage(await readRoles(client, calendarId));
}

/** Rejects a `roleId` of another calendar. The caller checks who may read the role. */
export async function getRole(client, { calendarId, roleId }) {
  const roles = await readRoles(client, calendarId);
  const role = roles.find(({ id }) => id === roleId);
  if (!role) throw new NotFoundError('Role', roleId);
  return role;
}

async function lockRoles(client, caller, calendarId) {
  await lockCalendar(client, calendarId);
  await requireAdvisor(client, caller, calendarId);
  return listCalendarRoles(client, calendarId);
}

async function getEditableRole(client, { calendarId, roleId }) {
  const role = await getRole(client, { calendarId, roleId });
  if (role.preset === 'advisor') {
    throw new ConflictError('ADVISOR_ROLE_FIXED', `Role ${roleId} is the advisor role`);
  }
  return role;
}

function requireUnusedName(roles, { roleId, name }) {
  const duplicate = roles.find((role) => role.name.toLowerCase() === name.toLowerCase());
  if (duplicate && duplicate.id !== roleId) {
    throw new ConflictError('ROLE_NAME_TAKEN', `Role ${duplicate.id} has the same name`);
  }
}

export async function createRole(client, caller, { calendarId, name, preset, permissions }) {
  const roles = await lockRoles(client, caller, calendarId);
  if (roles.length >= MAX_ROLE_COUNT) {
    throw new ConflictError('TOO_MANY_ROLES', `A calendar has at most ${MAX_ROLE_COUNT} roles`);
  }
  requireUnusedName(roles, { name });

  const role = { name, preset, permissions: listGrantedNames(permissions) };
  const [roleId] = await insertRoles(client, calendarId, [role]);
  return getRole(client, { calendarId, roleId });
}

export async function updateRole(client, caller, { calendarId, roleId, baseVersion, ...fields }) {
  const roles = await lockRoles(client, caller, calendarId);
  const role = await getEditableRole(client, { calendarId, roleId });
  requireBaseVersion('Role', role, baseVersion);
  requireUnusedName(roles, { roleId, name: fields.name });

  await updateRoleFields(client, {
    ...fields,
    roleId,
    permissions: listGrantedNames(fields.permissions),
  });
  return getRole(client, { calendarId, roleId });
}

export async function deleteRole(client, caller, { calendarId, roleId }) {
  await lockRoles(client, caller, calendarId);
  await getEditableRole(client, { calendarId, roleId });
  await deleteRoleRow(client, roleId);
}
