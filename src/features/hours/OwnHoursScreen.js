import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionTitle } from '../../components/ui/Section';
import { SignInPromptScreen } from '../../components/ui/SignInPrompt';
import { Text } from '../../components/ui/Text';
import { getFirstName, joinDetails } from '../../lib/text';
import { useFamilyHourTotals, useUserEntries } from './api';
import { EntryListScreen } from './components/EntryListScreen';
import { TotalCard } from './components/TotalCard';
import { formatHours } from './entries';

function PersonTotalCard({ person: { totalHours, calendars } }) {
  return (
    <TotalCard overline="All time" hours={totalHours}>
      {calendars.map((calendar) => (
        <View key={calendar.calendarId} accessible>
          <Text variant="headline" color="on-hero">
            {calendar.calendarName}
          </Text>
          <Text color="on-hero-muted">
            {joinDetails(
              `${formatHours(calendar.termHours)} this term`,
              calendars.length > 1 && `${calendar.totalHours} in all`,
            )}
          </Text>
        </View>
      ))}
    </TotalCard>
  );
}

function PersonPicker({ people, selectedId, onSelect }) {
  return (
    <ChipGroup label="Whose hours">
      {people.map(({ userId, displayName }, index) => (
        <Chip
          key={userId}
          label={index === 0 ? 'You' : getFirstName(displayName)}
          isSelected={userId === selectedId}
          onPress={() => onSelect(userId)}
        />
      ))}
    </ChipGroup>
  );
}

function PersonHours({ people, updatedAt }) {
  // A parent often has no hours of their own, so the first person who has some is shown first.
  const [selectedId, setSelectedId] = useState(
    useLocalSearchParams().userId ?? people.find((person) => person.totalHours > 0)?.userId,
  );
  const person = people.find(({ userId }) => userId === selectedId) ?? people[0];
  const query = useUserEntries(person.userId);

  const header = (
    <>
      <OfflineBar updatedAt={updatedAt} />
      <ScreenHeader overline={person.displayName} title="Service hours" />
      {people.length > 1 && (
        <PersonPicker people={people} selectedId={person.userId} onSelect={setSelectedId} />
      )}
      {person.totalHours > 0 && <PersonTotalCard person={person} />}
      {person.totalHours > 0 && <SectionTitle>History</SectionTitle>}
    </>
  );

  return (
    <EntryListScreen
      query={query}
      header={header}
      hasCalendarNames={person.calendars.length > 1}
      emptyMessage="Hours show up here when the chapter takes attendance at a service event."
      emptyAction={<Button label="See events" onPress={() => router.dismissTo('/')} />}
    />
  );
}

function FamilyHours() {
  const query = useFamilyHourTotals();
  if (!query.data) return <QueryFallbackScreen query={query} />;
  return <PersonHours people={query.data.people} updatedAt={query.dataUpdatedAt} />;
}

export function OwnHoursScreen() {
  if (!useAccount().isGuest) return <FamilyHours />;
  return (
    <SignInPromptScreen
      icon="time"
      title="Sign in to see your hours"
      message="Trestle adds up the service hours that your chapter records for you."
    />
  );
}
