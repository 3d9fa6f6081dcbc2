import { NotFoundError } from '../../lib/errors.js';
import { createSinglePage } from '../../lib/pagination.js';
import { getLocalDate } from '../../lib/time.js';
import { findCalendar } from '../calendars/repository.js';
import { getCalendarAccess } from '../permissions/service.js';
import { listOfficeHolders } from './repository.js';

const NAME_SUFFIX = /,?\s+(jr|sr|ii|iii|iv)\.?$/i;

/** Returns "Eli B." for "Eli James Brandt Jr.". */
function abbreviateName(displayName) {
  const [firstName, ...otherNames] = displayName.replace(NAME_SUFFIX, '').split(/\s+/);
  const lastInitial = otherNames.at(-1)?.match(/\p{L}\p{M}*/u)?.[0];
  return lastInitial ? `${firstName} ${lastInitial.toUpperCase()}.` : firstName;
}

function redactHolder(officer) {
  if (!officer.holderName || officer.isDependent) {
    return { ...officer, holderName: null, termEnd: null };
  }
  return { ...officer, holderName: abbreviateName(officer.holderName) };
}

/** Lists the offices and today's holders as the calendar page shows them to the caller. */
export async function listOfficers(client, caller, calendarId) {
  const { isMemberViewer } = await getCalendarAccess(client, caller, calendarId);
  const { visibility, timeZone } = await findCalendar(client, calendarId);
  if (!isMemberViewer && visibility !== 'public') {
    throw new NotFoundError('Officer list of calendar', calendarId);
  }

  const date = getLocalDate(caller.now, timeZone);
  const officers = await listOfficeHolders(client, { calendarId, date });
  return createSinglePage(isMemberViewer ? officers : officers.map(redactHolder));
}
