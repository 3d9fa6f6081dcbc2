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

/** Tells the new guardian, and the advisors of the dependent's calendars. */
export async function notifyGuardianConfirmation(client, caller, guardianship) {
  const { dependentId, guardianId } = guardianship;
  // A notification is deleted with its one subject, so these name the dependent only.
  const { dependentName } = await getGuardianshipNames(client, guardianship);
  const guardianMessage = {
    userIds: [guardianId],
    type: 'guardianConfirmed',
    title: `You’re now a guardian of ${dependentName}`,
    body: 'You see their events and can RSVP for them.',
    path: '/family',
    subjectUserId: dependentId,
  };
  const calendars = await listDependentCalendarAdvisors(client, guardianship);
  const advisorMessages = calendars.map(({ calendarId, status, advisorIds }) => ({
    userIds: advisorIds,
    type: 'guardianAdded',
    title: `${dependentName} has a second guardian`,
    body: 'The new guardian sees the same events. Check that you know them.',
    path: `/calendars/${calendarId}/manage/${status === 'active' ? 'members' : 'requests'}`,
    calendarId,
    subjectUserId: dependentId,
  }));
  await notifyUsers(client, caller, [guardianMessage, ...advisorMessages]);
}
