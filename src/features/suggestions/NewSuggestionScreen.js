import { router, useLocalSearchParams } from 'expo-router';
import { useAccount } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { EmptyStateScreen } from '../../components/ui/EmptyStateScreen';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { useProfile } from '../currentUser/api';
import { useIsMemberViewer } from '../currentUser/family';
import { useEvent } from '../eventEditor/api';
import { SuggestionSignInScreen } from './components/SuggestionSignInScreen';
import { SuggestionForm } from './components/SuggestionForm';

function NonMemberScreen({ calendarId }) {
  return (
    <EmptyStateScreen
      icon="lock-closed"
      title="Suggestions are for members"
      message="Join this chapter to suggest changes."
    >
      <Button label="See the calendar" onPress={() => router.replace(`/calendars/${calendarId}`)} />
    </EmptyStateScreen>
  );
}

export function NewSuggestionScreen() {
  const { eventId, occurrenceId, part } = useLocalSearchParams();
  const { isGuest } = useAccount();
  const profileQuery = useProfile();
  const eventQuery = useEvent({ eventId, occurrenceId, scope: occurrenceId ? 'this' : 'all' });
  const event = eventQuery.data;
  const isMemberViewer = useIsMemberViewer(event?.calendarId);

  if (isGuest) return <SuggestionSignInScreen />;
  if (!event) return <QueryFallbackScreen query={eventQuery} />;
  if (!profileQuery.data) return <QueryFallbackScreen query={profileQuery} />;
  if (!isMemberViewer) return <NonMemberScreen calendarId={event.calendarId} />;

  return <SuggestionForm event={event} target={{ eventId, occurrenceId, part }} />;
}
