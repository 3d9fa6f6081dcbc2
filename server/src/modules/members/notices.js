import { notifyUsers } from '../notifications/service.js';

export function notifyNewAdvisor(client, caller, { calendarId, userId }) {
  return notifyUsers(client, caller, {
    userIds: [userId],
    type: 'advisorAppointed',
    title: 'You’re now an advisor',
    body: 'You can manage the chapter’s events, members and offices.',
    path: `/calendars/${calendarId}`,
    calendarId,
  });
}
