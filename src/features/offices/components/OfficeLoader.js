import { useLocalSearchParams } from 'expo-router';
import { Button } from '../../../components/ui/Button';
import { EmptyStateScreen } from '../../../components/ui/EmptyStateScreen';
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
    <EmptyStateScreen
      icon="ribbon"
      title="This office was removed"
      message="It’s no longer one of the chapter’s offices."
    >
      <Button label="Go back" onPress={navigateBack} />
    </EmptyStateScreen>
  );
}
