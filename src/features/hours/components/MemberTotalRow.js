import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatCount, joinDetails } from '../../../lib/text';
import { formatHours } from '../entries';

/** One bar of the chart. A bar of `maxHours` fills the row. */
export function MemberTotalRow({ member, maxHours, onPress }) {
  const { displayName, hours, attendanceCount, isActive } = member;
  const details = joinDetails(
    !isActive && 'Former member',
    `${formatCount(attendanceCount, 'event')} attended`,
  );

  return (
    <Touchable
      label={`${displayName}, ${formatHours(hours)}, ${details}`}
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={onPress}
    >
      <View className="flex-1 gap-1.5">
        <View className="flex-row gap-3">
          <Text variant="headline" className="flex-1">
            {displayName}
          </Text>
          <Text variant="headline" weight="bold">
            {hours} h
          </Text>
        </View>
        <View className="h-2.5 rounded-full bg-surface-muted">
          {hours > 0 && (
            <View
              className="h-2.5 min-w-[10px] rounded-full bg-accent"
              style={{ width: `${(100 * hours) / maxHours}%` }}
            />
          )}
        </View>
        <Text variant="caption" color="text-muted">
          {details}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}
