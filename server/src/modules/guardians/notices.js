import { notifyUsers } from '../notifications/service.js';
import { getLinkNames, listDependentCalendarAdvisors } from './repository.js';

/** Asks the dependent's guardian to confirm the user `guardianId`, who used their code. */
export async function notifyGuardianClaim(client, caller, link) {
  const { guardianName, dependentName } = await getLinkNames(client, link);
  await notifyUsers(client, caller, {
    userIds: [link.dependentId],
    type: 'guardianRequested',
    title: `${guardianName} used your guardian code`,
    body: `Confirm them as a guardian of ${dependentName}.`,
    path: `/family/${link.dependentId}`,
    subjectUserId: link.guardianId,
  });
}

export async function notifyAdvisorsOfGuardian(client, caller, link) {
  const { guardianName, dependentName } = await getLinkNames(client, link);
  const calendars = await listDependentCalendarAdvisors(client, link);
  const messages = calendars.map(({ calendarId, advisorIds }) => ({
    userIds: advisorIds,
    type: 'guardianAdded',
    title: `${dependentName} has a second guardian`,
    body: `${guardianName} now sees the same events and can RSVP for them.`,
    path: `/calendars/${calendarId}/manage/members`,
    calendarId,
    subjectUserId: link.dependentId,
  }));
  await notifyUsers(client, caller, messages);
}
