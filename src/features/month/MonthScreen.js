import { useState } from 'react';
import { useAdapters } from '../../adapters/context';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { useDetailSelection } from '../../components/ui/useDetailSelection';
import { addMonthsToDate, formatDate, getMonthStart } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import { useToday } from '../../lib/useNow';
import { useLayout } from '../../theme/useLayout';
import { OccurrenceListScreen } from '../eventDetail/components/OccurrenceListScreen';
import { useFollowedCalendarIds } from '../follows/api';
import { createDayRows } from '../occurrences/dayRows';
import { EmptyDay } from './components/EmptyDay';
import { MonthGrid } from './components/MonthGrid';
import { MonthHeader } from './components/MonthHeader';
import { findNextEventDate } from './monthGrid';
import { useMonth } from './useMonth';

export function MonthScreen() {
  const { screenReader } = useAdapters();
  const { hasRail, isSplit, isShort } = useLayout();
  const isWide = hasRail && !isSplit && !isShort;
  const calendarCount = useFollowedCalendarIds()?.length;
  const today = useToday();
  // Null follows the current date, since the tab can stay mounted for days.
  const [pickedDate, setPickedDate] = useState(null);
  const selectedDate = pickedDate ?? today;
  const monthStart = getMonthStart(selectedDate);

  const { query, occurrencesByDate, isLoaded } = useMonth(monthStart);
  const occurrences = occurrencesByDate.get(selectedDate);
  const note = occurrences.length > 0 ? formatCount(occurrences.length, 'event') : '';
  const selection = useDetailSelection('/occurrences', occurrences[0]?.id, selectedDate);

  function stepMonth(monthCount) {
    const targetMonthStart = addMonthsToDate(monthStart, monthCount);
    setPickedDate(targetMonthStart === getMonthStart(today) ? null : targetMonthStart);
    screenReader.announceMessage(formatDate(targetMonthStart, 'MMMM yyyy'));
  }

  const header = (
    <>
      <MonthHeader
        monthStart={monthStart}
        calendarCount={calendarCount}
        isWide={isWide}
        onToday={() => setPickedDate(null)}
        onStep={stepMonth}
      />
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      <MonthGrid
        monthStart={monthStart}
        today={today}
        selectedDate={selectedDate}
        occurrencesByDate={occurrencesByDate}
        isLoaded={isLoaded}
        isWide={isWide}
        onSelectDate={setPickedDate}
        onSwipe={stepMonth}
      />
    </>
  );
  const emptyDay = occurrences.length === 0 && (
    <EmptyDay
      query={query}
      hasNoFollows={calendarCount === 0}
      nextEventDate={findNextEventDate(occurrencesByDate, selectedDate)}
      onSelectDate={setPickedDate}
    />
  );

  return (
    <OccurrenceListScreen
      header={header}
      rows={createDayRows({ date: selectedDate, note, occurrences })}
      selection={selection}
      trailer={emptyDay}
    />
  );
}
