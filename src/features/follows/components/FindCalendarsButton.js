import { router } from 'expo-router';
import { Button } from '../../../components/ui/Button';

export function FindCalendarsButton() {
  return (
    <Button
      label="Find calendars"
      icon="compass-outline"
      onPress={() => router.navigate('/calendars')}
    />
  );
}
