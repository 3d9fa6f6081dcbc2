import { router, useLocalSearchParams } from 'expo-router';
import { useAccount } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { TopBar } from '../../components/ui/TopBar';
import { useProfile } from '../currentUser/api';
import { useIsMemberViewer } from '../currentUser/family';
import { useEvent } from '../eventEditor/api';
import { GuestScreen } from './components/GuestScreen';
import { SuggestionForm } from './components/SuggestionForm';

function NonMemberScreen({ calendarId }) {
  return (
    <Screen topBar={<TopBar />}>
      <EmptyState
        icon="lock-closed"
        title="Suggestions are for members"
        message="Join this chapter to suggest changes to its events."
      >
        <Button
          label="See the calendar"
          onPress={() => router.replace(`/calendars/${calendarId}`)}
        />
      </EmptyState>
    </Screen>
  );
}

export function NewSuggestionScreen() {
  const { eventId, occurrenceId, part } = useLocalSearchParams();
  const { isGuest } = useAccount();
  const profileQuery = useProfile();
  const eventQuery = useEvent({ eventId, occurrenceId, scope: occurrenceId ? 'this' : 'all' });
  const event = eventQuery.data;
  const isMemberViewer = useIsMemberViewer(event?.calendarId);

  if (isGuest) return <GuestScreen />;
  if (!event) return <QueryFallbackScreen query={eventQuery} />;
  if (!profileQuery.data) return <QueryFallbackScreen query={profileQuery} />;
  if (!isMemberViewer) return <NonMemberScreen calendarId={event.calendarId} />;

  return (
    <SuggestionForm event={event} occurrenceId={occurrenceId} isAgendaOnly={part === 'agenda'} />
  );
}
