import { NotFoundError } from '../../lib/errors.js';
import { getLocalDate } from '../../lib/time.js';
import { findCalendar, lockCalendar } from '../calendars/repository.js';
import { requireAdvisor } from '../permissions/service.js';
import { listInstallations } from './installationRepository.js';
import { listCalendarOffices } from './repository.js';
import { getTermStatus } from './terms.js';

/** Returns a calendar's offices with all their terms. Requires an advisor. */
export async function getOfficeRoster(client, caller, calendarId) {
  await requireAdvisor(client, caller, calendarId);
  const { timeZone } = await findCalendar(client, calendarId);
  const today = getLocalDate(caller.now, timeZone);
  const offices = await listCalendarOffices(client, calendarId);
  const installations = await listInstallations(client, calendarId);

  return {
    today,
    offices: offices.map((office) => ({
      ...office,
      installations: installations
        .filter(({ officeId }) => officeId === office.id)
        .map((installation) => ({ ...installation, status: getTermStatus(installation, today) })),
    })),
  };
}

/** Returns the roster, which no other transaction changes until this one ends. */
export async function lockOfficeRoster(client, caller, calendarId) {
  await lockCalendar(client, calendarId);
  return getOfficeRoster(client, caller, calendarId);
}

export function getRosterOffice({ offices }, officeId) {
  const office = offices.find(({ id }) => id === officeId);
  if (!office) throw new NotFoundError('Office', officeId);
  return office;
}

export function getRosterInstallation({ offices }, installationId) {
  const installation = offices
    .flatMap((office) => office.installations)
    .find(({ id }) => id === installationId);
  if (!installation) throw new NotFoundError('Installation', installationId);
  return installation;
}
