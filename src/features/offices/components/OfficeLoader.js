import { useLocalSearchParams } from 'expo-router';
import { NoticeScreen } from '../../../components/ui/NoticeScreen';
import { QueryFallbackScreen } from '../../../components/ui/QueryFallbackScreen';
import { navigateBack } from '../../../lib/navigation';
import { useOfficeRoster } from '../api';

/** Renders `screen` with `{ calendarId, roster, office }` once the route's office has loaded. */
export function OfficeLoader({ screen: LoadedScreen }) {
  const { calendarId, officeId } = useLocalSearchParams();
  const query = useOfficeRoster(calendarId);
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const office = query.data.offices.find(({ id }) => id === officeId);
  if (office) return <LoadedScreen calendarId={calendarId} roster={query.data} office={office} />;

  return (
    <NoticeScreen
      icon="ribbon"
      title="This office was removed"
      message="It’s no longer one of the chapter’s offices."
      actionLabel="Go back"
      onAction={navigateBack}
    />
  );
}
