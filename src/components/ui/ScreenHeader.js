import { View } from 'react-native';
import { Text } from './Text';

/** An overline above a bold title, with an optional light second line. */
export function ScreenHeader({ overline, title, subtitle, actions }) {
  return (
    <View className="pl-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          {Boolean(overline) && (
            <Text variant="overline" color="on-accent-container">
              {overline}
            </Text>
          )}
          <Text role="heading" aria-level={1} variant="display">
            {title}
          </Text>
        </View>
        {actions && <View className="flex-row items-center gap-1.5">{actions}</View>}
      </View>
      {Boolean(subtitle) && (
        <Text variant="display" weight="light">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
