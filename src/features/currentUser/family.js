import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../api/SessionProvider';
import { getFirstName } from '../../lib/text';
import { createProfileQuery, useProfile } from './api';

const NO_PEOPLE = [];

function selectFamily({ id, displayName, memberships, dependents }) {
  return [
    { id, displayName, memberships, isDependent: false },
    ...dependents.map((dependent) => ({ ...dependent, isDependent: true })),
  ];
}

/** The people whom the user acts for: themselves, then their dependents. Empty for a guest. */
export function useFamily() {
  const { data = NO_PEOPLE } = useQuery({
    ...createProfileQuery(useAccount()),
    select: selectFamily,
    // Every card of a list mounts this hook.
    refetchOnMount: false,
  });
  return data;
}

export function findPersonMembership(person, calendarId) {
  return person.memberships.find((membership) => membership.calendarId === calendarId);
}

/** "You" for the user, and the first name of a dependent. */
export function getShortName({ isDependent, displayName }) {
  return isDependent ? getFirstName(displayName) : 'You';
}

export function isActiveMember(person, calendarId) {
  return findPersonMembership(person, calendarId)?.status === 'active';
}

/** True for an active member of the calendar, and for the guardian of one unless it blocks them. */
export function useIsMemberViewer(calendarId) {
  return useProfile().data?.memberCalendarIds.includes(calendarId) ?? false;
}
