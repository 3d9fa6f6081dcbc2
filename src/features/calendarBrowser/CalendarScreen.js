import { useLocalSearchParams } from 'expo-router';
import { CalendarPage } from './components/CalendarPage';

export function CalendarScreen() {
  const { calendarId } = useLocalSearchParams();
  return <CalendarPage calendarId={calendarId} />;
}
