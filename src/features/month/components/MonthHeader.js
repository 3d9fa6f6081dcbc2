import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Text } from '../../../components/ui/Text';
import { formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import { useLayout } from '../../../theme/useLayout';

// A longer name does not fit on one line beside the buttons.
const MAX_MONTH_NAME_LENGTH = 5;

function MonthTitle({ monthStart }) {
  const monthName = formatDate(monthStart, 'MMMM');
  return (
    <>
      {monthName.length > MAX_MONTH_NAME_LENGTH ? formatDate(monthStart, 'MMM') : monthName}{' '}
      <Text variant="display" weight="light">
        {formatDate(monthStart, 'yyyy')}
      </Text>
    </>
  );
}

export function MonthHeader({ monthStart, calendarCount, onToday, onStep }) {
  const { isCompact } = useLayout();
  const overline = calendarCount ? formatCount(calendarCount, 'calendar') : 'Month';

  return (
    <ScreenHeader
      overline={isCompact ? formatDate(monthStart, 'yyyy') : overline}
      title={isCompact ? formatDate(monthStart, 'MMM') : <MonthTitle monthStart={monthStart} />}
      actions={
        <>
          <Button label="Today" size="small" tone="surface" onPress={onToday} />
          <IconButton icon="chevron-back" label="Previous month" onPress={() => onStep(-1)} />
          <IconButton icon="chevron-forward" label="Next month" onPress={() => onStep(1)} />
        </>
      }
    />
  );
}
