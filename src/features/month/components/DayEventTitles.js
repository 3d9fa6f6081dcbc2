import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { COVER_COLORS } from '../../../theme/tokens';
import { isScheduled } from '../../occurrences/schedule';

const MAX_LINE_COUNT = 3;

function EventTitle({ occurrence }) {
  const { tint, icon: color } = COVER_COLORS[occurrence.type];
  return (
    <View className="rounded-md px-1 py-0.5" style={{ backgroundColor: tint }}>
      <Text
        variant="tab"
        numberOfLines={2}
        className={isScheduled(occurrence) ? 'no-underline' : 'line-through'}
        style={{ color }}
      >
        {occurrence.title}
      </Text>
    </View>
  );
}

/** The events of a day, inside its cell of a wide grid. */
export function DayEventTitles({ occurrences }) {
  const titleCount = occurrences.length > MAX_LINE_COUNT ? MAX_LINE_COUNT - 1 : occurrences.length;
  return (
    <View className="min-h-[48px] w-full gap-0.5 px-0.5 py-1">
      {occurrences.slice(0, titleCount).map((occurrence) => (
        <EventTitle key={occurrence.id} occurrence={occurrence} />
      ))}
      {occurrences.length > titleCount && (
        <Text variant="tab" color="text-muted" className="px-1">
          +{occurrences.length - titleCount} more
        </Text>
      )}
    </View>
  );
}
