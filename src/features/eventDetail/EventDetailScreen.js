import { useLocalSearchParams } from 'expo-router';
import { EventDetail } from './components/EventDetail';

export function EventDetailScreen() {
  const { occurrenceId } = useLocalSearchParams();
  return <EventDetail occurrenceId={occurrenceId} />;
}
