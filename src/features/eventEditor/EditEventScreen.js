import { useLocalSearchParams } from 'expo-router';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { useEvent } from './api';
import { EventEditor } from './components/EventEditor';

export function EditEventScreen() {
  const query = useEvent(useLocalSearchParams().eventId);
  if (!query.data) return <QueryFallbackScreen query={query} />;

  return <EventEditor calendarId={query.data.calendarId} event={query.data} />;
}
