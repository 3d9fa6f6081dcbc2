import { notifyUsers } from '../notifications/service.js';
import { getGuardianshipNames, listDependentCalendarAdvisors } from './repository.js';

/** Asks the dependent's guardian to confirm the user `guardianId`, who used their code. */
export async function notifyGuardianClaim(client, caller, guardianship) {
  const { guardianName, dependentName } = await getGuardianshipNames(client, guardianship);
  await notifyUsers(client, caller, {
    userIds: [guardianship.dependentId],
    type: 'guardianRequested',
    title: `${guardianName} used your guardian code`,
    body: `Confirm them as a guardian of ${dependentName}.`,
    path: `/family/${guardianship.dependentId}`,
    subjectUserId: guardianship.guardianId,
  });
}

export async function notifyAdvisorsOfGuardian(client, caller, guardianship) {
  const { guardianName, dependentName } = await getGuardianshipNames(client, guardianship);
  const calendars = await listDependentCalendarAdvisors(client, guardianship);
  const messages = calendars.map(({ calendarId, advisorIds }) => ({
    userIds: advisorIds,
    type: 'guardianAdded',
    title: `${dependentName} has a second guardian`,
    body: `${guardianName} now sees the same events and can RSVP for them.`,
    path: `/calendars/${calendarId}/manage/members`,
    calendarId,
    subjectUserId: guardianship.dependentId,
  }));
  await notifyUsers(client, caller, messages);
}
