import { router } from 'expo-router';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { getFirstName, joinDetails } from '../../../lib/text';
import { useCalendars } from '../../calendars/api';
import { CalendarAvatar } from '../../calendars/components/CalendarAvatar';
import { findPersonMembership, isActiveMember, useFamily } from '../../currentUser/family';

const STATUS_LABELS = {
  active: 'Member',
  requested: 'Request pending',
  declined: 'Request declined',
};
const DEPENDENT_STATUS_SUFFIXES = {
  active: ' is a member',
  requested: '’s request is pending',
  declined: '’s request was declined',
};

function describeMembership(person, calendarId) {
  const membership = findPersonMembership(person, calendarId);
  if (!membership) return null;
  if (!person.isDependent)
    return membership.isAdvisor ? 'Advisor' : STATUS_LABELS[membership.status];
  return getFirstName(person.displayName) + DEPENDENT_STATUS_SUFFIXES[membership.status];
}

/** The calendars that the user or a dependent has joined or asked to join. */
export function ChaptersSection() {
  const family = useFamily();
  const { data: allCalendars = [] } = useCalendars();
  const hasMember = ({ id }) => family.some((person) => isActiveMember(person, id));
  const calendars = allCalendars
    .filter(({ id }) => family.some((person) => findPersonMembership(person, id)))
    .sort((a, b) => hasMember(b) - hasMember(a) || a.name.localeCompare(b.name));
  if (calendars.length === 0) return null;

  return (
    <Section title={calendars.length > 1 ? 'Your chapters' : 'Your chapter'}>
      <RowGroup>
        {calendars.map((calendar) => (
          <ListRow
            key={calendar.id}
            title={calendar.name}
            subtitle={joinDetails(
              ...family.map((person) => describeMembership(person, calendar.id)),
            )}
            leading={<CalendarAvatar calendar={calendar} />}
            onPress={() => router.push(`/calendars/${calendar.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
