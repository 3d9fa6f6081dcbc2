import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatDate } from '../../../lib/dates';
import { formatCount, joinPhrases } from '../../../lib/text';

function getForeground({ isSelected, isInMonth }) {
  if (isSelected) return { color: 'on-accent', dotClass: 'bg-on-accent' };
  if (isInMonth) return { color: 'text', dotClass: 'bg-text' };
  return { color: 'text-muted', dotClass: 'bg-input-outline' };
}

/** `eventCount` is undefined for a date that has not loaded. */
export const DayCell = memo(function DayCell({
  date,
  eventCount,
  isInMonth,
  isToday,
  isSelected,
  onSelect,
}) {
  const labelParts = [
    formatDate(date, 'd MMMM, EEEE'),
    eventCount !== undefined && formatCount(eventCount, 'event'),
    isToday && 'today',
    isSelected && 'selected',
  ];
  const { color, dotClass } = getForeground({ isSelected, isInMonth });
  const circleClass = `${isSelected ? 'bg-accent' : 'bg-transparent'} ${isToday ? 'border-text' : 'border-transparent'}`;

  return (
    <Touchable
      label={joinPhrases(labelParts)}
      className="h-12 flex-1 items-center justify-center"
      onPress={() => onSelect(date)}
    >
      <View
        className={`aspect-square w-11 max-w-full items-center justify-center rounded-full border-2 ${circleClass}`}
      >
        <Text variant="day" weight={isInMonth ? 'semibold' : 'light'} color={color}>
          {formatDate(date, 'd')}
        </Text>
        {eventCount > 0 && (
          <View className={`absolute bottom-[3px] h-[5px] w-[5px] rounded-full ${dotClass}`} />
        )}
      </View>
    </Touchable>
  );
});
