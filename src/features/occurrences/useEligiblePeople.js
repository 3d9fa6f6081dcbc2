import { useCalendars } from '../calendars/api';
import { isActiveMember, useFamily } from '../currentUser/family';

/** The user, and those of their dependents who may see the occurrence. */
export function useEligiblePeople({ calendarId, visibility }) {
  const calendar = useCalendars().data?.find(({ id }) => id === calendarId);
  const isPublic = visibility === 'public' && calendar?.visibility === 'public';
  return useFamily().filter(
    (person) => !person.isDependent || isPublic || isActiveMember(person, calendarId),
  );
}
