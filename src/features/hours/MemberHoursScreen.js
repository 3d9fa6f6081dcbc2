import { router, useLocalSearchParams } from 'expo-router';
import { useIsOffline } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useItemSheet } from '../../components/ui/useItemSheet';
import { useCalendarEntries, useCalendarHourTotals } from './api';
import { EntryListScreen } from './components/EntryListScreen';
import { EntrySheet } from './components/EntrySheet';
import { formatHours } from './entries';
import { formatRange } from './ranges';

// The totals omit a former member once their last entry is removed.
const UNLISTED_MEMBER = { displayName: 'Former member', hours: 0, isActive: false };

export function MemberHoursScreen() {
  const { calendarId, userId, fromDate, toDate } = useLocalSearchParams();
  const isOffline = useIsOffline();
  const entrySheet = useItemSheet();
  const totalsQuery = useCalendarHourTotals(calendarId, { fromDate, toDate });
  const entriesQuery = useCalendarEntries(calendarId, { userId, fromDate, toDate });
  const totals = totalsQuery.data;
  if (!totals) return <QueryFallbackScreen query={totalsQuery} />;

  const member = totals.members.find((other) => other.userId === userId) ?? UNLISTED_MEMBER;
  const header = (
    <>
      <ScreenHeader
        overline={formatRange(totals)}
        title={member.displayName}
        subtitle={formatHours(member.hours)}
      />
      <OfflineChangesBar />
    </>
  );
  const footer = member.isActive && (
    <Button
      label="Add hours"
      icon="add"
      isDisabled={isOffline}
      onPress={() => router.push(`/calendars/${calendarId}/manage/hours/new?userId=${userId}`)}
    />
  );

  return (
    <>
      <EntryListScreen
        query={entriesQuery}
        header={header}
        footer={footer}
        emptyMessage="Nothing is recorded for these dates."
        onSelectEntry={entrySheet.open}
      />
      <EntrySheet sheet={entrySheet} />
    </>
  );
}
