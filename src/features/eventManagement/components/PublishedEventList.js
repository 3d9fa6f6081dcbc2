import { View } from 'react-native';
import { RowGroupItem } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { PagedListScreen } from '../../../components/ui/PagedListScreen';
import { SectionTitle } from '../../../components/ui/Section';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { useItemSheet } from '../../../components/ui/useItemSheet';
import { formatDate, getMonthStart } from '../../../lib/dates';
import { OccurrenceActionsSheet } from '../../eventEditor/components/OccurrenceActionsSheet';
import { OccurrenceCard } from '../../occurrences/components/OccurrenceCard';
import { openOccurrence } from '../../occurrences/links';
import { useManagedOccurrences } from '../api';

const EMPTY_STATES = {
  upcoming: {
    icon: 'calendar',
    title: 'Nothing planned yet',
    message: 'Add one event, or paste or import your whole term plan at once.',
  },
  past: {
    icon: 'time',
    title: 'No past events',
    message: 'Events move here once they end, ready to duplicate for next time.',
  },
};

function isSameMonth(occurrence, other) {
  return Boolean(other) && getMonthStart(occurrence.startDate) === getMonthStart(other.startDate);
}

function OccurrenceRow({ occurrence, isFirst, isLast, onOpenActions }) {
  return (
    <View className={`gap-3 ${isLast ? 'pb-3' : 'pb-0'}`}>
      {isFirst && <SectionTitle>{formatDate(occurrence.startDate, 'MMMM yyyy')}</SectionTitle>}
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <View className="flex-row items-center pr-1">
          <View className="-mr-3 flex-1">
            <OccurrenceCard
              hasDate
              hasVenue
              hasGoingCount
              occurrence={occurrence}
              onOpen={openOccurrence}
            />
          </View>
          <IconButton
            icon="ellipsis-vertical"
            tone="plain"
            label={`Manage ${occurrence.title}, ${formatDate(occurrence.startDate, 'MMMM d')}`}
            onPress={() => onOpenActions(occurrence)}
          />
        </View>
      </RowGroupItem>
    </View>
  );
}

/** The occurrences of `period`, by month. Other props go to the list screen. */
export function PublishedEventList({ calendarId, period, ...props }) {
  const { query, items } = useManagedOccurrences(calendarId, period);
  const sheet = useItemSheet();

  const renderRow = ({ item, index }) => (
    <OccurrenceRow
      occurrence={item}
      isFirst={!isSameMonth(item, items[index - 1])}
      isLast={!isSameMonth(item, items[index + 1])}
      onOpenActions={sheet.open}
    />
  );

  return (
    <>
      <PagedListScreen
        query={query}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        skeleton={<SkeletonRows hasThumbnail />}
        emptyState={<EmptyState {...EMPTY_STATES[period]} />}
        {...props}
      />
      {sheet.item && (
        <OccurrenceActionsSheet
          occurrence={items.find(({ id }) => id === sheet.item.id) ?? sheet.item}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
