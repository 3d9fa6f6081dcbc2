import { getErrorMessage } from '../../api/errors';
import { formatCity, joinDetails } from '../../lib/text';
import { ORGANIZATIONS } from '../calendars/organizations';

const ERROR_MESSAGES = {
  UNKNOWN_ACCOUNT: 'No account uses that email. Ask the advisor to sign up first.',
  ADVISOR_NOT_ADULT: 'That account belongs to someone under 18. An advisor must be an adult.',
  CALENDAR_REQUEST_NOT_PENDING: 'Another admin has already answered this request.',
  NOT_FOUND: 'This was withdrawn, or another admin has already handled it.',
};

export function getAdminErrorMessage(error) {
  return getErrorMessage(error, ERROR_MESSAGES);
}

/** "DeMolay · Cedar Falls, IA", for a calendar or a request for one. */
export function describeGroup(group) {
  return joinDetails(ORGANIZATIONS[group.organization].shortName, formatCity(group));
}

/** "Event · Cedar Falls Chapter", for a report or a takedown. */
export function describeTarget({ targetType, calendarName }) {
  return targetType === 'event' ? joinDetails('Event', calendarName) : 'Calendar';
}
