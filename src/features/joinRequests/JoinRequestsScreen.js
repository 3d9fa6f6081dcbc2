import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListScreen } from '../../components/ui/ListScreen';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { TopBar } from '../../components/ui/TopBar';
import { useItemSheet } from '../../components/ui/useItemSheet';
import { ManageHeader } from '../calendars/components/ManageHeader';
import { useJoinRequests } from './api';
import { DeclineRequestSheet } from './components/DeclineRequestSheet';
import { JoinRequestCard } from './components/JoinRequestCard';

export function JoinRequestsScreen() {
  const { calendarId } = useLocalSearchParams();
  const query = useJoinRequests(calendarId);
  const declineSheet = useItemSheet();
  const requests = query.data ?? [];

  const emptyState = query.data ? (
    <EmptyState
      icon="person-add"
      title="Nobody is waiting"
      message="People who ask to join show up here."
    >
      <Button
        label="Invite people"
        icon="qr-code-outline"
        onPress={() => router.push(`/calendars/${calendarId}/manage/invites`)}
      />
    </EmptyState>
  ) : (
    <QueryFallback query={query} />
  );

  // The key keeps a recycled row from showing the progress of another request.
  const renderRow = ({ item: request }) => (
    <JoinRequestCard
      key={request.userId}
      calendarId={calendarId}
      request={request}
      onDecline={() => declineSheet.open(request)}
    />
  );

  return (
    <>
      <ListScreen
        topBar={<TopBar />}
        header={
          <ManageHeader
            calendarId={calendarId}
            title="Requests"
            subtitle={requests.length > 0 && `${requests.length} waiting`}
          />
        }
        data={requests}
        renderItem={renderRow}
        keyExtractor={(request) => request.userId}
        emptyState={emptyState}
        onRefresh={query.refetch}
      />
      {declineSheet.item && (
        <DeclineRequestSheet
          key={declineSheet.item.userId}
          calendarId={calendarId}
          request={declineSheet.item}
          isOpen={declineSheet.isOpen}
          onClose={declineSheet.close}
        />
      )}
    </>
  );
}
