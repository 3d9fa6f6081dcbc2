import { useLocalSearchParams } from 'expo-router';
import { EventEditor } from './components/EventEditor';

export function NewEventScreen() {
  const { calendarId } = useLocalSearchParams();
  return <EventEditor calendarId={calendarId} />;
}
