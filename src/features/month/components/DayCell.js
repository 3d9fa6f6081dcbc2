import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatDate } from '../../../lib/dates';
import { formatCount, joinPhrases } from '../../../lib/text';
import { DayEventTitles } from './DayEventTitles';

function getForeground({ isSelected, isInMonth }) {
  if (isSelected) return { color: 'on-accent', dotClass: 'bg-on-accent' };
  if (isInMonth) return { color: 'text', dotClass: 'bg-text' };
  return { color: 'text-muted', dotClass: 'bg-input-outline' };
}

/** With `isWide`, the titles of the day's events replace its dot. */
export const DayCell = memo(function DayCell({
  date,
  occurrences,
  isLoaded,
  isInMonth,
  isToday,
  isSelected,
  isWide,
  onSelect,
}) {
  const hasEvents = occurrences.length > 0;
  const labelParts = [
    formatDate(date, 'd MMMM, EEEE'),
    (hasEvents || isLoaded) && formatCount(occurrences.length, 'event'),
    isToday && 'today',
    isSelected && 'selected',
  ];
  const { color, dotClass } = getForeground({ isSelected, isInMonth });
  const circleClass = `${isSelected ? 'bg-accent' : 'bg-transparent'} ${isToday ? 'border-text' : 'border-transparent'}`;

  return (
    <Touchable
      label={joinPhrases(labelParts)}
      className={`flex-1 items-center ${isWide ? 'border-t border-surface-muted pt-1' : 'py-0.5'}`}
      onPress={() => onSelect(date)}
    >
      <View
        className={`items-center justify-center rounded-full border-2 ${isWide ? 'h-9 w-9' : 'h-11 w-11'} ${circleClass}`}
      >
        <Text variant="day" weight={isInMonth ? 'semibold' : 'light'} color={color}>
          {formatDate(date, 'd')}
        </Text>
        {hasEvents && !isWide && (
          <View className={`absolute bottom-[3px] h-[5px] w-[5px] rounded-full ${dotClass}`} />
        )}
      </View>
      {isWide && <DayEventTitles occurrences={occurrences} />}
    </Touchable>
  );
});
