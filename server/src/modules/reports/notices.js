import { listAdminIds } from '../notifications/audienceRepository.js';
import { notifyUsers } from '../notifications/service.js';

/** A push shows on a lock screen, so it quotes neither the report nor its target. */
export async function notifyAdminsOfReport(client, caller, { category, eventId }) {
  await notifyUsers(client, caller, {
    userIds: await listAdminIds(client),
    type: 'reportCreated',
    title: category === 'safety' ? 'New safety report' : 'New report',
    body: `${eventId ? 'An event' : 'A calendar'} is waiting for review.`,
    path: '/admin',
  });
}
