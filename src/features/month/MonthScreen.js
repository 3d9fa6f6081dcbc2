import { useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useDetailSelection } from '../../components/ui/useDetailSelection';
import { addMonthsToDate, formatDate, getMonthStart } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import { useToday } from '../../lib/useNow';
import { OccurrenceListScreen } from '../eventDetail/components/OccurrenceListScreen';
import { useFollowedCalendarIds } from '../follows/api';
import { FindCalendarsButton } from '../follows/components/FindCalendarsButton';
import { useMonthOccurrences } from '../occurrences/api';
import { createDayRows } from '../occurrences/dayRows';
import { useOccurrencesOrSaved } from '../occurrences/savedOccurrences';
import { MonthGrid } from './components/MonthGrid';
import { MonthHeader } from './components/MonthHeader';
import { groupOccurrencesByDate } from './monthGrid';

function EmptyDay({ query, hasNoFollows }) {
  if (!query.data)
    return <QueryFallback query={query} skeleton={<SkeletonRows hasThumbnail rowCount={2} />} />;

  return (
    <View className="-mt-3 gap-3">
      <RowGroup>
        <ListRow
          icon="sunny-outline"
          title="Nothing planned"
          subtitle={
            hasNoFollows ? 'Follow a calendar to fill your month.' : 'Days with a dot have events.'
          }
        />
      </RowGroup>
      {hasNoFollows && <FindCalendarsButton />}
    </View>
  );
}

export function MonthScreen() {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const monthStart = getMonthStart(selectedDate);
  const query = useMonthOccurrences(monthStart);
  const calendarCount = useFollowedCalendarIds()?.length;

  const loadedOccurrences = useOccurrencesOrSaved(query);
  const occurrencesByDate = useMemo(
    () => groupOccurrencesByDate(loadedOccurrences, monthStart),
    [loadedOccurrences, monthStart],
  );
  const occurrences = occurrencesByDate.get(selectedDate);
  const note = occurrences.length > 0 ? formatCount(occurrences.length, 'event') : '';
  const selection = useDetailSelection('/occurrences', occurrences[0]?.id, selectedDate);

  function stepMonth(monthCount) {
    const targetMonthStart = addMonthsToDate(monthStart, monthCount);
    setSelectedDate(targetMonthStart === getMonthStart(today) ? today : targetMonthStart);
    AccessibilityInfo.announceForAccessibility(formatDate(targetMonthStart, 'MMMM yyyy'));
  }

  const header = (
    <>
      <MonthHeader
        monthStart={monthStart}
        calendarCount={calendarCount}
        onToday={() => setSelectedDate(today)}
        onStep={stepMonth}
      />
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      <MonthGrid
        monthStart={monthStart}
        occurrencesByDate={occurrencesByDate}
        today={today}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
        onSwipe={stepMonth}
      />
    </>
  );

  return (
    <OccurrenceListScreen
      header={header}
      rows={createDayRows({ date: selectedDate, note, occurrences })}
      selection={selection}
      trailer={
        occurrences.length === 0 && <EmptyDay query={query} hasNoFollows={calendarCount === 0} />
      }
    />
  );
}
