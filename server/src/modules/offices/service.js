import { BadRequestError, ConflictError } from '../../lib/errors.js';
import { getRole } from '../roles/service.js';
import { appendOffice, deleteOffice, updateOfficeFields, updateOfficeOrder } from './repository.js';
import { getRosterOffice, lockOfficeRoster } from './roster.js';
import { MAX_OFFICE_COUNT } from './schemas.js';

async function requireLinkableRole(client, { calendarId, roleId }) {
  const { preset } = await getRole(client, { calendarId, roleId });
  if (preset === 'advisor') {
    throw new BadRequestError(
      'ADVISOR_ROLE_NOT_LINKABLE',
      `Role ${roleId} has preset "advisor", which an office cannot grant`,
      { field: 'roleId' },
    );
  }
}

export async function createOffice(client, caller, fields) {
  const { offices } = await lockOfficeRoster(client, caller, fields.calendarId);
  if (offices.length >= MAX_OFFICE_COUNT) {
    throw new ConflictError(
      'OFFICE_LIMIT_REACHED',
      `Calendar ${fields.calendarId} has the maximum of ${MAX_OFFICE_COUNT} offices`,
    );
  }
  if (fields.roleId) await requireLinkableRole(client, fields);

  await appendOffice(client, fields);
}

export async function updateOffice(client, caller, { calendarId, officeId, ...changes }) {
  const office = getRosterOffice(await lockOfficeRoster(client, caller, calendarId), officeId);
  if (changes.roleId) await requireLinkableRole(client, { calendarId, roleId: changes.roleId });

  await updateOfficeFields(client, { ...office, ...changes });
}

export async function removeOffice(client, caller, { calendarId, officeId }) {
  const office = getRosterOffice(await lockOfficeRoster(client, caller, calendarId), officeId);
  await deleteOffice(client, office.id);
}

export async function reorderOffices(client, caller, { calendarId, officeIds }) {
  const roster = await lockOfficeRoster(client, caller, calendarId);
  const offices = officeIds.map((officeId) => getRosterOffice(roster, officeId));
  if (offices.length !== roster.offices.length) {
    throw new ConflictError(
      'OFFICE_ORDER_INCOMPLETE',
      `officeIds has ${offices.length} items; calendar ${calendarId} has ${roster.offices.length} offices`,
    );
  }

  await updateOfficeOrder(client, { calendarId, officeIds });
}
