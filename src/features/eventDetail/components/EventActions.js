import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useHasPermission } from '../../currentUser/api';

export function EventActions({ occurrence }) {
  const canEditEvents = useHasPermission(occurrence.calendarId, 'editEvents');
  if (!canEditEvents) return null;

  return (
    <View className="flex-row flex-wrap gap-x-1.5 gap-y-2">
      <Button
        label="Edit"
        icon="create-outline"
        size="small"
        tone="surface"
        onPress={() => router.push(`/events/${occurrence.eventId}/edit`)}
      />
    </View>
  );
}
