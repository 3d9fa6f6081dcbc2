import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

export function Badge({ label, icon, tone = 'muted' }) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${backgroundClass}`}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Badges that wrap onto further lines. Each of `badges` holds the props of one. */
export function BadgeList({ badges }) {
  if (badges.length === 0) return null;
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}
