import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';

const TITLE = 'Add your group’s calendar';

export function AddCalendarCard() {
  return (
    <Touchable
      label={TITLE}
      className="flex-row items-center gap-3 rounded-card bg-hero px-4 py-3.5"
      onPress={() => router.push('/calendar-requests/new')}
    >
      <IconCircle icon="add" tone="accent" />
      <View className="flex-1 gap-0.5">
        <Text variant="headline" color="on-hero">
          {TITLE}
        </Text>
        <Text variant="caption" color="on-hero-muted">
          Free for every chapter
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="on-hero" />
    </Touchable>
  );
}
