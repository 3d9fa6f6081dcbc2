import { View } from 'react-native';
import { getErrorMessage } from '../../../api/errors';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { formatDate } from '../../../lib/dates';
import { FindCalendarsButton } from '../../follows/components/FindCalendarsButton';

const ERROR_TITLE = 'This month didn’t load';

/** Shorter than QueryFallback, so that Retry is in view below the grid. */
function MonthError({ query }) {
  useAnnouncement(ERROR_TITLE);
  return (
    <Banner
      tone="surface"
      icon="cloud-offline-outline"
      title={ERROR_TITLE}
      message={getErrorMessage(query.error)}
    >
      <Button label="Retry" icon="refresh" size="small" onPress={() => query.refetch()} />
    </Banner>
  );
}

function formatHint({ hasNoFollows, nextEventDate }) {
  if (nextEventDate) return `Next event: ${formatDate(nextEventDate, 'EEE, MMM d')}`;
  return hasNoFollows ? 'Follow a calendar to fill your month.' : 'The rest of the month is free.';
}

function EmptyDayContent({ query, hasNoFollows, nextEventDate, onSelectDate }) {
  if (!query.data) {
    return query.isError ? (
      <MonthError query={query} />
    ) : (
      <SkeletonRows hasThumbnail rowCount={2} />
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon="sunny-outline"
          title="Nothing planned"
          subtitle={formatHint({ hasNoFollows, nextEventDate })}
          onPress={nextEventDate && (() => onSelectDate(nextEventDate))}
        />
      </RowGroup>
      {hasNoFollows && <FindCalendarsButton />}
    </>
  );
}

export function EmptyDay(props) {
  return (
    <View className="-mt-3 gap-3">
      <EmptyDayContent {...props} />
    </View>
  );
}
