import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Text } from '../../../components/ui/Text';
import { formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import { useLayout } from '../../../theme/useLayout';

// On a phone, a name of this length fits beside the year and the buttons from this window width.
const SHORT_NAME_LENGTH = 5;
const SHORT_NAME_MIN_WIDTH = 375;

function MonthTitle({ monthStart, isWide }) {
  const { width, fontScale } = useWindowDimensions();
  const fullName = formatDate(monthStart, 'MMMM');
  const fitsFullName =
    isWide || (fullName.length <= SHORT_NAME_LENGTH && width / fontScale >= SHORT_NAME_MIN_WIDTH);

  return (
    <>
      {fitsFullName ? fullName : formatDate(monthStart, 'MMM')}{' '}
      <Text variant="display" weight="light">
        {formatDate(monthStart, 'yyyy')}
      </Text>
    </>
  );
}

export function MonthHeader({ monthStart, calendarCount, isWide, onToday, onStep }) {
  const { isCompact } = useLayout();
  const overline = calendarCount ? formatCount(calendarCount, 'calendar') : 'Month';
  const title = <MonthTitle monthStart={monthStart} isWide={isWide} />;

  return (
    <ScreenHeader
      overline={isCompact ? formatDate(monthStart, 'yyyy') : overline}
      title={isCompact ? formatDate(monthStart, 'MMM') : title}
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
