import { router } from 'expo-router';
import { View } from 'react-native';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useInbox } from '../api';

const MAX_BADGE_COUNT = 9;

export function InboxButton() {
  const { unreadCount } = useInbox();
  return (
    <Touchable
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      className="rounded-full"
      onPress={() => router.push('/notifications')}
    >
      <IconCircle icon="notifications-outline" tone="surface" />
      {unreadCount > 0 && (
        <View className="absolute -right-1.5 -top-0.5 min-h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-background bg-accent px-1">
          <Text variant="tab" weight="bold" color="on-accent">
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
