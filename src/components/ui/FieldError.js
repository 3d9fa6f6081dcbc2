import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View accessible role="alert" className="shrink flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="caption" weight="bold" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
