import { notifyTwoStepReset } from '../../../src/modules/notifications/notices.js';
import { getInbox } from '../../support/notificationFixtures.js';
import { OWNER, PUBLIC, SIGNED_IN } from '../access.js';

async function createNotificationParams({ server, member }) {
  await notifyTwoStepReset(server.pool, { userId: member.id, now: server.clock.getTime() });
  return { notificationId: (await getInbox(server, member)).items[0].id };
}

export default {
  listNotifications: SIGNED_IN,
  markNotificationsRead: { ...SIGNED_IN, body: { createdUntil: '2027-03-01T18:00:00Z' } },
  markNotificationRead: { ...OWNER, params: createNotificationParams },
  registerPushToken: { ...SIGNED_IN, body: { value: 'abc123', platform: 'ios' } },
  unregisterPushToken: { ...PUBLIC, body: { value: 'abc123' } },
  reportTimeZone: { ...SIGNED_IN, body: { timeZone: 'America/Denver' } },
};
