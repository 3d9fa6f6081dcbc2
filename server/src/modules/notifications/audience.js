import { listInterestGroups } from './audienceRepository.js';

function isUpcoming({ oldValue, newValue }, now) {
  return [oldValue, newValue].some((value) => value && Date.parse(value.endsAt) > now);
}

function isAnnouncedTo(group, { type, eventId, occurrenceId, oldValue }) {
  const isFollower = group.followedEventIds.has(eventId);
  const isParticipant = group.savedIds.has(occurrenceId);
  switch (type) {
    case 'created':
      return isFollower && group.notifyNew;
    case 'corrected':
      return false;
    case 'deleted':
      return isParticipant && oldValue.status === 'scheduled';
    default:
      return isParticipant || (isFollower && group.notifyChanges);
  }
}

/**
 * The only definition of who hears of `changes`, which `caller` makes. Each of `groups` has the
 * `userIds` that get one notification of its `changes`. `syncUserIds` get a background push.
 */
export async function getChangeAudience(client, caller, changes) {
  const upcomingChanges = changes.filter((change) => isUpcoming(change, caller.now));
  const interestGroups = await listInterestGroups(client, upcomingChanges);
  const needsSync = upcomingChanges.some(({ type }) => type !== 'created');

  return {
    groups: interestGroups
      .map((group) => ({
        ...group,
        userIds: group.userIds.filter((userId) => userId !== caller.userId),
        changes: upcomingChanges.filter((change) => isAnnouncedTo(group, change)),
      }))
      .filter((group) => group.changes.length > 0),
    syncUserIds: needsSync ? interestGroups.flatMap(({ userIds }) => userIds) : [],
  };
}

export async function countChangeRecipients(client, caller, changes) {
  const { groups } = await getChangeAudience(client, caller, changes);
  return groups.flatMap(({ userIds }) => userIds).length;
}
