import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatDate } from '../../../lib/dates';
import { formatCount, joinPhrases } from '../../../lib/text';

function getTextColor({ isSelected, isInMonth }) {
  if (isSelected) return 'on-accent';
  return isInMonth ? 'text' : 'text-muted';
}

/** `eventCount` is undefined for a date of an adjacent month. */
export const DayCell = memo(function DayCell({ date, eventCount, isToday, isSelected, onSelect }) {
  const isInMonth = eventCount !== undefined;
  const labelParts = [
    formatDate(date, 'd MMMM, EEEE'),
    isInMonth && formatCount(eventCount, 'event'),
    isToday && 'today',
    isSelected && 'selected',
  ];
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
        <Text
          variant="day"
          weight={isInMonth ? 'semibold' : 'light'}
          color={getTextColor({ isSelected, isInMonth })}
        >
          {formatDate(date, 'd')}
        </Text>
        {eventCount > 0 && (
          <View
            className={`absolute bottom-[3px] h-[5px] w-[5px] rounded-full ${isSelected ? 'bg-on-accent' : 'bg-text'}`}
          />
        )}
      </View>
    </Touchable>
  );
});
