// These reach the other guardian through the dependent, so they must precede the unlinking.
import { getGuardianshipNames } from '../guardians/repository.js';
import { notifyUsers } from '../notifications/service.js';

export async function notifyDependentConversion(client, caller, dependentId) {
  const guardianship = { guardianId: caller.userId, dependentId };
  const { dependentName } = await getGuardianshipNames(client, guardianship);
  await notifyUsers(client, caller, {
    userIds: [dependentId],
    type: 'dependentConverted',
    title: `${dependentName} now has their own account`,
    body: 'Their other guardian set it up. You no longer see their events or RSVP for them.',
    path: '/family',
    subjectUserId: dependentId,
  });
}

/** Omits the dependent's name, which the deletion erases. */
export async function notifyDependentDeletion(client, caller, dependentId) {
  const guardianship = { guardianId: caller.userId, dependentId };
  const { guardianName } = await getGuardianshipNames(client, guardianship);
  await notifyUsers(client, caller, {
    userIds: [dependentId],
    type: 'dependentDeleted',
    title: `${guardianName} deleted a child’s profile`,
    body: 'It was one that you shared, so it’s gone from your family too.',
    path: '/family',
    subjectUserId: caller.userId,
  });
}
