import { useLocalSearchParams } from 'expo-router';
import { useAccount } from '../../api/SessionProvider';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { TopBar } from '../../components/ui/TopBar';
import { useNow } from '../../lib/useNow';
import { SignInPrompt } from '../currentUser/components/SignInPrompt';
import { useOccurrence } from '../occurrences/api';
import { useAttendance } from './attendanceApi';
import { Roster } from './components/Roster';
import { isAttendanceOpen } from './roster';

const CLOSED_STATES = {
  scheduled: {
    icon: 'time',
    title: 'Not started yet',
    message: 'You can take attendance once this event starts.',
  },
  cancelled: {
    icon: 'close-circle',
    title: 'This event was cancelled',
    message: 'Any hours already recorded are kept, under Manage.',
  },
};

function OpenAttendance({ occurrence }) {
  const query = useAttendance(occurrence.id);
  if (!query.data || query.error?.status === 403) return <QueryFallbackScreen query={query} />;
  return <Roster occurrence={occurrence} attendance={query.data} onRefresh={query.refetch} />;
}

export function AttendanceScreen() {
  const { isGuest } = useAccount();
  const now = useNow();
  const { query, occurrence } = useOccurrence(useLocalSearchParams().occurrenceId);

  if (isGuest) {
    return (
      <Screen topBar={<TopBar />}>
        <SignInPrompt
          icon="people"
          title="Sign in to take attendance"
          message="Attendance is for the people who record a chapter’s hours."
        />
      </Screen>
    );
  }
  if (!occurrence) return <QueryFallbackScreen query={query} />;
  if (isAttendanceOpen(occurrence, now)) return <OpenAttendance occurrence={occurrence} />;
  return (
    <Screen topBar={<TopBar />}>
      <EmptyState {...CLOSED_STATES[occurrence.status]} />
    </Screen>
  );
}
