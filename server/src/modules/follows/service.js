import { getCalendar } from '../calendars/service.js';
import { insertFollow } from './repository.js';

export async function followCalendar(client, caller, calendarId) {
  const calendar = await getCalendar(client, caller, calendarId);
  await insertFollow(client, { userId: caller.userId, calendarId: calendar.id });
}
