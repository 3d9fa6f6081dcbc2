import { createPage, decodeCursor } from '../../lib/pagination.js';
import { idSchema } from '../../lib/schemas.js';
import { insertOffices } from '../offices/repository.js';
import { getCalendarAccess } from '../permissions/service.js';
import { stateNamesByCode } from '../places/gazetteer.js';
import { PRESET_ROLES } from '../roles/presets.js';
import { insertRoles } from '../roles/repository.js';
import { STARTER_OFFICE_TITLES } from './organizations.js';
import { findCalendar, insertCalendar, listCalendarSummaries } from './repository.js';

const HIDDEN_DETAILS = {
  description: null,
  address: null,
  meetingSchedule: null,
  memberCount: null,
};

function addRegion(calendar) {
  return { ...calendar, region: stateNamesByCode.get(calendar.state) ?? calendar.state };
}

export async function listCalendars(client, { cursor, limit }) {
  const afterId = decodeCursor(cursor, idSchema);
  const calendars = await listCalendarSummaries(client, { afterId, limit: limit + 1 });
  return createPage(calendars.map(addRegion), limit, (calendar) => calendar.id);
}

export async function getCalendar(client, caller, calendarId) {
  const { isMemberViewer } = await getCalendarAccess(client, caller, calendarId);
  const calendar = addRegion(await findCalendar(client, calendarId));
  const canViewDetails = calendar.visibility === 'public' || isMemberViewer;
  return canViewDetails ? calendar : { ...calendar, ...HIDDEN_DETAILS };
}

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
