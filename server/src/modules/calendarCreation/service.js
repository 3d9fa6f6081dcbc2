import { insertCalendar } from '../calendars/repository.js';
import { insertOffices } from '../offices/repository.js';
import { STARTER_OFFICE_TITLES } from '../offices/starterOffices.js';
import { PRESET_ROLES } from '../roles/presets.js';
import { insertRoles } from '../roles/repository.js';

/**
 * Creates a members-only calendar in the city `place`, with the preset roles and its organization's
 * starter offices. Returns its id.
 */
export async function createCalendar(client, { name, organization, address, place, now }) {
  const calendarId = await insertCalendar(client, { ...place, name, organization, address }, now);
  await insertRoles(client, calendarId, PRESET_ROLES);
  await insertOffices(client, calendarId, STARTER_OFFICE_TITLES[organization]);
  return calendarId;
}
