// Every read here is a guest's, whatever token the request carries.
import { createGuestCaller, GUEST_USER_ID } from '../../lib/caller.js';
import { idSchema } from '../../lib/schemas.js';
import { addDays, getLocalDate } from '../../lib/time.js';
import { findCalendar } from '../calendars/repository.js';
import { findVisibleOccurrence } from '../occurrences/repository.js';
import { listOccurrences } from '../occurrences/service.js';
import { findCalendarAccess } from '../permissions/repository.js';

const isId = (text) => idSchema.safeParse(text).success;

function addHasEnded(occurrence, now) {
  return { ...occurrence, hasEnded: Date.parse(occurrence.endsAt) <= now };
}

export async function findPublicOccurrence(client, { occurrenceId, now }) {
  if (!isId(occurrenceId)) return undefined;
  const occurrence = await findVisibleOccurrence(client, { occurrenceId, userId: GUEST_USER_ID });
  return occurrence && addHasEnded(occurrence, now);
}

/** Returns `{ calendar, occurrences }`, or undefined unless the calendar is public. */
export async function findPublicCalendar(client, { calendarId, now, pastDayCount, limit }) {
  const guest = createGuestCaller(now);
  if (!isId(calendarId) || !(await findCalendarAccess(client, guest, calendarId))) return undefined;

  const calendar = await findCalendar(client, calendarId);
  if (calendar.visibility !== 'public') return undefined;

  const fromDate = addDays(getLocalDate(now, calendar.timeZone), -pastDayCount);
  const page = await listOccurrences(client, guest, { calendarIds: [calendarId], fromDate, limit });
  return { calendar, occurrences: page.items.map((occurrence) => addHasEnded(occurrence, now)) };
}
