import { View } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { formatDate } from '../../../lib/dates';
import { FindCalendarsButton } from '../../follows/components/FindCalendarsButton';

function formatHint({ hasNoFollows, nextEventDate }) {
  if (nextEventDate) return `Next event: ${formatDate(nextEventDate, 'EEE, MMM d')}`;
  return hasNoFollows ? 'Follow a calendar to fill your month.' : 'Days with a dot have events.';
}

export function EmptyDay({ query, hasNoFollows, nextEventDate, onSelectDate }) {
  return (
    <View className="-mt-3 gap-3">
      {query.data ? (
        <RowGroup>
          <ListRow
            icon="sunny-outline"
            title="Nothing planned"
            subtitle={formatHint({ hasNoFollows, nextEventDate })}
            onPress={nextEventDate && (() => onSelectDate(nextEventDate))}
          />
        </RowGroup>
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows hasThumbnail rowCount={2} />} />
      )}
      {hasNoFollows && <FindCalendarsButton />}
    </View>
  );
}
