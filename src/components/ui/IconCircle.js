import { View } from 'react-native';
import { Icon } from './Icon';
import { TONES } from './tones';

export function IconCircle({ icon, tone = 'muted' }) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-full ${backgroundClass}`}>
      <Icon name={icon} color={color} />
    </View>
  );
}
