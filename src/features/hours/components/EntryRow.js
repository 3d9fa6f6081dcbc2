import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { formatDateWithYear } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { describeRecorder, formatHours } from '../entries';

export function EntryRow({ entry, hasCalendarName, onSelect }) {
  const { title, date, hours, calendarName } = entry;
  const details = joinDetails(
    formatDateWithYear(date, 'EEE, MMM d'),
    hasCalendarName && calendarName,
  );
  const subtitle = `${details}\n${describeRecorder(entry)}`;
  const buttonProps = onSelect && {
    label: `${title}, ${subtitle}, ${hours > 0 ? formatHours(hours) : 'Attended'}`,
    onPress: () => onSelect(entry),
  };

  const trailing = (
    <View className="flex-row items-center gap-3">
      {hours > 0 ? (
        <Text variant="headline" weight="bold">
          {hours} h
        </Text>
      ) : (
        <Badge label="Attended" />
      )}
      {onSelect && <Icon name="chevron-forward" size={18} />}
    </View>
  );

  return (
    <ListRow accessible title={title} subtitle={subtitle} trailing={trailing} {...buttonProps} />
  );
}
