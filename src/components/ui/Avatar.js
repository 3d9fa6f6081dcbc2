import { View } from 'react-native';
import { getInitials } from '../../lib/text';
import { Text } from './Text';
import { TONES } from './tones';

export function Avatar({ name, initials = getInitials(name), tone = 'muted' }) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      aria-hidden
      className={`h-11 w-11 items-center justify-center rounded-full ${backgroundClass}`}
    >
      <Text variant="initials" color={color}>
        {initials}
      </Text>
    </View>
  );
}
