import { router } from 'expo-router';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { groupBy } from '../../../lib/collections';
import { formatList, getFirstName, joinDetails } from '../../../lib/text';
import { useCalendars } from '../../calendars/api';
import { CalendarAvatar } from '../../calendars/components/CalendarAvatar';
import { findPersonMembership, isActiveMember, useFamily } from '../../currentUser/family';

const STATUS_LABELS = {
  active: 'Joined',
  requested: 'Request pending',
  declined: 'Request declined',
};

const getStatusLabel = ({ isAdvisor, status }) => (isAdvisor ? 'Advisor' : STATUS_LABELS[status]);

/** "Member" for the user alone, and otherwise "Member: you and Eli". */
function describeGroup([label, people]) {
  if (!people.some((person) => person.isDependent)) return label;
  const names = people.map((person) =>
    person.isDependent ? getFirstName(person.displayName) : 'you',
  );
  return `${label}: ${formatList(names)}`;
}

function describeMemberships(family, calendarId) {
  const getMembership = (person) => findPersonMembership(person, calendarId);
  const peopleByLabel = groupBy(family.filter(getMembership), (person) =>
    getStatusLabel(getMembership(person)),
  );
  return joinDetails(...[...peopleByLabel].map(describeGroup));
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
            subtitle={describeMemberships(family, calendar.id)}
            leading={<CalendarAvatar calendar={calendar} />}
            onPress={() => router.push(`/calendars/${calendar.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
