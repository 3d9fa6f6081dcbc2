import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Text } from '../../../components/ui/Text';
import { formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import { useLayout } from '../../../theme/useLayout';

// A longer name does not fit on one line beside the buttons.
const MAX_MONTH_NAME_LENGTH = 5;

export function MonthHeader({ monthStart, calendarCount, onToday, onStep }) {
  const { isCompact } = useLayout();
  const monthName = formatDate(monthStart, 'MMMM');

  const title = (
    <>
      {monthName.length > MAX_MONTH_NAME_LENGTH && !isCompact
        ? formatDate(monthStart, 'MMM')
        : monthName}{' '}
      <Text variant="display" weight="light">
        {formatDate(monthStart, 'yyyy')}
      </Text>
    </>
  );
  const controls = (
    <>
      <Button label="Today" size="small" tone="surface" onPress={onToday} />
      <IconButton icon="chevron-back" label="Previous month" onPress={() => onStep(-1)} />
      <IconButton icon="chevron-forward" label="Next month" onPress={() => onStep(1)} />
    </>
  );

  return (
    <>
      <ScreenHeader
        overline={calendarCount ? formatCount(calendarCount, 'calendar') : 'Month'}
        title={title}
        actions={!isCompact && controls}
      />
      {isCompact && <View className="flex-row items-center justify-end gap-1.5">{controls}</View>}
    </>
  );
}
