import { router } from 'expo-router';
import { useAccount } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TopBar } from '../../components/ui/TopBar';
import { useCalendarRequests } from './api';
import { CalendarRequestCard } from './components/CalendarRequestCard';
import { RequestSignInScreen } from './components/RequestSignInScreen';

function RequestList({ requests }) {
  if (requests.length > 0) {
    return requests.map((request) => <CalendarRequestCard key={request.id} request={request} />);
  }

  return (
    <EmptyState
      icon="calendar"
      title="No requests"
      message="If your group isn’t listed yet, ask for its calendar."
    >
      <Button
        label="Add your group’s calendar"
        onPress={() => router.push('/calendar-requests/new')}
      />
    </EmptyState>
  );
}

export function CalendarRequestsScreen() {
  const { isGuest } = useAccount();
  const query = useCalendarRequests();
  if (isGuest) return <RequestSignInScreen />;

  return (
    <Screen topBar={<TopBar />} onRefresh={query.refetch}>
      <ScreenHeader overline="New calendars" title="Your requests" />
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      {query.data ? <RequestList requests={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
