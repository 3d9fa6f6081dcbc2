import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatDateWithYear } from '../../../lib/dates';
import { joinDetails, joinPhrases } from '../../../lib/text';
import { describeRecorder, formatHours } from '../entries';

const ROW_CLASS = 'flex-row items-center gap-3 px-4 py-3.5';

function HoursValue({ hours }) {
  if (hours === 0) return <Badge label="Attended" />;
  return (
    <Text variant="headline" weight="bold">
      {hours} h
    </Text>
  );
}

/** With `onSelect`, the row is a button. */
export function EntryRow({ entry, hasCalendarName, onSelect }) {
  const { title, date, hours, calendarName } = entry;
  const details = [
    joinDetails(formatDateWithYear(date, 'EEE, MMM d'), hasCalendarName && calendarName),
    describeRecorder(entry),
  ];
  const label = joinPhrases([title, hours > 0 ? formatHours(hours) : 'Attended', ...details]);
  const content = (
    <View className="flex-1 gap-0.5">
      <View className="flex-row flex-wrap items-start gap-x-3 gap-y-1">
        <Text variant="headline" className="grow basis-1/2">
          {title}
        </Text>
        <HoursValue hours={hours} />
      </View>
      <Text variant="caption" color="text-muted">
        {details.join('\n')}
      </Text>
    </View>
  );

  if (!onSelect) {
    return (
      <View accessible role="group" aria-label={label} className={ROW_CLASS}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} className={ROW_CLASS} onPress={() => onSelect(entry)}>
      {content}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}
