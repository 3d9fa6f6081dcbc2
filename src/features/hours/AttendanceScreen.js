import { router, useLocalSearchParams } from 'expo-router';
import { useAccount } from '../../api/SessionProvider';
import { NoticeScreen } from '../../components/ui/NoticeScreen';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { SignInPromptScreen } from '../../components/ui/SignInPrompt';
import { useNow } from '../../lib/useNow';
import { useOccurrence } from '../occurrences/api';
import { useAttendance } from './attendanceApi';
import { Roster } from './components/Roster';
import { isAttendanceOpen } from './roster';

const CLOSED_STATES = {
  scheduled: {
    icon: 'time',
    title: 'Not started yet',
    message: 'Attendance opens when the event starts.',
  },
  cancelled: {
    icon: 'close-circle',
    title: 'This event was cancelled',
    message: 'Any hours already recorded are kept, under Manage.',
  },
};

function OpenAttendance({ occurrence }) {
  const query = useAttendance(occurrence.id);
  if (!query.data) return <QueryFallbackScreen query={query} />;
  return <Roster occurrence={occurrence} attendance={query.data} onRefresh={query.refetch} />;
}

export function AttendanceScreen() {
  const { isGuest } = useAccount();
  const now = useNow();
  const { query, occurrence } = useOccurrence(useLocalSearchParams().occurrenceId);

  if (isGuest) {
    return (
      <SignInPromptScreen
        icon="people"
        title="Sign in to take attendance"
        message="Attendance is for the people who record a chapter’s hours."
      />
    );
  }
  if (!occurrence) return <QueryFallbackScreen query={query} />;
  if (isAttendanceOpen(occurrence, now)) return <OpenAttendance occurrence={occurrence} />;
  return (
    <NoticeScreen
      {...CLOSED_STATES[occurrence.status]}
      actionLabel="See event"
      onAction={() => router.dismissTo(`/occurrences/${occurrence.id}`)}
    />
  );
}
