import { router, useLocalSearchParams } from 'expo-router';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useLayout } from '../../theme/useLayout';
import { useHasPermission } from '../currentUser/api';
import { JoinRequestsScreen } from '../joinRequests/JoinRequestsScreen';
import { ManageHub } from './components/ManageHub';

/** The hub or, where ManageLayout already shows it, what is beside it until a section is chosen. */
export function ManageScreen() {
  const { calendarId } = useLocalSearchParams();
  const { isSplit } = useLayout();
  const canReviewRequests = useHasPermission(calendarId, 'reviewRequests');

  if (!isSplit) {
    return (
      <ManageHub
        calendarId={calendarId}
        onOpen={(name) => router.push(`/calendars/${calendarId}/manage/${name}`)}
      />
    );
  }
  if (canReviewRequests) return <JoinRequestsScreen />;
  return (
    <Screen>
      <EmptyState icon="settings" title="Pick a section" message="It will open here." />
    </Screen>
  );
}
