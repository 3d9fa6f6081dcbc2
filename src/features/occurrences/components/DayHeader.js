import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { formatDate, formatDateWithYear } from '../../../lib/dates';
import { joinPhrases } from '../../../lib/text';

export function DayHeader({ date, note }) {
  const label = joinPhrases([formatDateWithYear(date, 'EEEE, MMMM d'), note]);
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={label}
      className="flex-row flex-wrap items-center gap-x-2.5 px-1"
    >
      <Text variant="title">{formatDate(date, 'd')}</Text>
      <Text variant="headline" className="grow">
        {formatDate(date, 'EEEE')}
        <Text variant="caption" color="text-muted">
          {' '}
          · {formatDateWithYear(date, 'MMM').replace(',', '')}
        </Text>
      </Text>
      <Text variant="caption" color="text-muted">
        {note}
      </Text>
    </View>
  );
}
