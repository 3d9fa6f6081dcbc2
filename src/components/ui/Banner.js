import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

/** A notice in the flow of a screen. `children` are its buttons. */
export function Banner({ icon, title, message, tone = 'accentContainer', children }) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={`gap-3 rounded-card p-4 ${backgroundClass}`}>
      <View accessible className="flex-row gap-2.5">
        <Icon name={icon} color={color} />
        <View className="flex-1 justify-center gap-0.5">
          {Boolean(title) && (
            <Text weight="bold" color={color}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="caption" color={color}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children && <View className="flex-row flex-wrap gap-2">{children}</View>}
    </View>
  );
}
