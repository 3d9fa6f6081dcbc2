import { BadRequestError } from '../../lib/errors.js';
import { createPage, decodeCursor } from '../../lib/pagination.js';
import { idSchema } from '../../lib/schemas.js';
import { requireBaseVersion } from '../../lib/versions.js';
import { getCalendarAccess, requireAdvisor } from '../permissions/service.js';
import { stateNamesByCode } from '../places/gazetteer.js';
import { getAddressCity } from '../places/service.js';
import {
  findCalendar,
  isDatabaseTimeZone,
  listCalendarSummaries,
  lockCalendar,
  updateCalendarInfo,
} from './repository.js';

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

export async function updateCalendar(client, caller, { calendarId, baseVersion, ...fields }) {
  await lockCalendar(client, calendarId);
  await requireAdvisor(client, caller, calendarId);
  const calendar = await getCalendar(client, caller, calendarId);
  requireBaseVersion('Calendar', calendar, baseVersion);
  const isChanged = (name) => name in fields && fields[name] !== calendar[name];
  if (isChanged('timeZone') && !(await isDatabaseTimeZone(client, fields.timeZone))) {
    throw new BadRequestError(
      'UNKNOWN_TIME_ZONE',
      `timeZone "${fields.timeZone}" is not supported`,
    );
  }

  const { city, state, lat, lng } = isChanged('address')
    ? getAddressCity(fields.address)
    : { ...calendar, ...calendar.geo };
  await updateCalendarInfo(client, calendarId, { ...calendar, ...fields, city, state, lat, lng });
  return getCalendar(client, caller, calendarId);
}
