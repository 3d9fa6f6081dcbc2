import { ForbiddenError } from '../../lib/errors.js';
import { getTermHourTotal } from '../hours/repository.js';
import { getCalendarAccess } from '../permissions/service.js';
import { countOpenSuggestions } from '../suggestions/repository.js';
import { findCalendarCounts } from './repository.js';

const FIELDS_BY_PERMISSION = {
  reviewRequests: 'requestCount',
  reviewSuggestions: 'suggestionCount',
  editEvents: 'upcomingEventCount',
  manageMembers: 'memberCount',
  recordHours: 'termHourTotal',
};

export async function getManageSummary(client, caller, calendarId) {
  const { isAdvisor, permissions } = await getCalendarAccess(client, caller, calendarId);
  if (permissions.length === 0) {
    throw new ForbiddenError(
      'PERMISSION_REQUIRED',
      `Caller has no permission on calendar ${calendarId}`,
    );
  }

  const scope = { calendarId, now: caller.now };
  const summary = {
    ...(await findCalendarCounts(client, scope)),
    suggestionCount: await countOpenSuggestions(client, calendarId),
    termHourTotal: await getTermHourTotal(client, scope),
  };
  if (isAdvisor) return summary;

  const fields = permissions.map((permission) => FIELDS_BY_PERMISSION[permission]);
  return Object.fromEntries(fields.map((field) => [field, summary[field]]));
}
