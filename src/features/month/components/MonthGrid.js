import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../../components/ui/Text';
import { formatDate, getMonthStart } from '../../../lib/dates';
import { listMonthWeeks } from '../monthGrid';
import { DayCell } from './DayCell';

// Seven 44-point cells, the card's padding and the gutters. A narrower window drops the gutters.
const MIN_INSET_WINDOW_WIDTH = 7 * 44 + 2 * 6 + 2 * 16;
const SWIPE_DISTANCE = 56;
const FADE_DISTANCE = 300;

/** Drags the grid sideways; past SWIPE_DISTANCE it calls `onSwipe` with -1 or 1 months. */
function useMonthSwipe(onSwipe) {
  const offset = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId('monthSwipe')
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
        // The new month enters from the opposite side.
        offset.set(-Math.sign(translationX) * FADE_DISTANCE);
      }
      offset.set(withTiming(0, { duration: 220 }));
    });

  const style = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return { gesture, style };
}

export function MonthGrid({
  monthStart,
  today,
  selectedDate,
  occurrencesByDate,
  isLoaded,
  isWide,
  onSelectDate,
  onSwipe,
}) {
  const weeks = listMonthWeeks(monthStart);
  const swipe = useMonthSwipe(onSwipe);
  const isInset = useWindowDimensions().width >= MIN_INSET_WINDOW_WIDTH;

  return (
    <GestureDetector gesture={swipe.gesture}>
      <View
        collapsable={false}
        className={`overflow-hidden rounded-card bg-surface px-1.5 pb-2 pt-3 ${isInset ? 'mx-0' : '-mx-4'}`}
      >
        <View aria-hidden className="flex-row pb-1">
          {weeks[0].map((date) => (
            <Text key={date} variant="caption" color="text-muted" className="flex-1 text-center">
              {formatDate(date, 'EEEEE')}
            </Text>
          ))}
        </View>
        <Animated.View style={swipe.style}>
          {weeks.map((week) => (
            <View key={week[0]} className="flex-row">
              {week.map((date) => (
                <DayCell
                  key={date}
                  date={date}
                  occurrences={occurrencesByDate.get(date)}
                  isLoaded={isLoaded(date)}
                  isWide={isWide}
                  isInMonth={getMonthStart(date) === monthStart}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onSelect={onSelectDate}
                />
              ))}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
