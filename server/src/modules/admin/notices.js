import { listAdvisorIds } from '../memberships/repository.js';
import { notifyUsers } from '../notifications/service.js';

/** The message has no `calendarId` or `eventId`, because the takedown would then hide it too. */
export async function notifyAdvisorsOfTakedown(client, caller, { calendarId, title }) {
  await notifyUsers(client, caller, {
    userIds: await listAdvisorIds(client, calendarId),
    type: 'takenDown',
    title: `${title} was taken down`,
    body: 'A Trestle admin hid it from everyone. If that’s a mistake, contact support.',
    path: '/about',
  });
}
