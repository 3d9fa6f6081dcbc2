import { memo } from 'react';
import { View } from 'react-native';
import { RowGroupItem } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatCity, joinDetails } from '../../../lib/text';
import { useLayout } from '../../../theme/useLayout';
import { CalendarAvatar } from '../../calendars/components/CalendarAvatar';
import { ORGANIZATIONS } from '../../calendars/organizations';
import { formatDistance } from '../../places/distance';
import { CalendarRelation } from './CalendarRelation';

export const CalendarRow = memo(function CalendarRow({
  calendar,
  distanceMiles,
  isFirst,
  isLast,
  isSelected,
  onOpen,
}) {
  const { isCompact } = useLayout();
  const category = joinDetails(
    ORGANIZATIONS[calendar.organization].shortName,
    calendar.visibility === 'members' && 'Private',
  );
  const location = joinDetails(
    formatCity(calendar),
    distanceMiles !== null && formatDistance(distanceMiles),
  );

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <View
        className={`${isCompact ? '' : 'flex-row items-center'} ${isSelected ? 'bg-accent-container' : 'bg-surface'}`}
      >
        <Touchable
          accessibilityState={{ selected: isSelected }}
          label={`${calendar.name}, ${category}, ${location}`}
          className="shrink grow flex-row items-center gap-3 py-3 pl-4 pr-2"
          onPress={() => onOpen(calendar.id)}
        >
          <CalendarAvatar calendar={calendar} tone={isSelected ? 'accent' : undefined} />
          <View className="flex-1">
            <Text variant="headline">{calendar.name}</Text>
            <Text variant="caption" color="text-muted">
              {category}
            </Text>
            <Text variant="caption" color="text-muted">
              {location}
            </Text>
          </View>
        </Touchable>
        <View
          className={
            isCompact
              ? '-mt-2 min-h-[52px] items-start justify-center pb-2 pl-[72px] pr-4'
              : 'py-1 pr-4'
          }
        >
          <CalendarRelation calendar={calendar} isRowSelected={isSelected} onOpen={onOpen} />
        </View>
      </View>
    </RowGroupItem>
  );
});
