import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { RowGroupItem } from '../../components/ui/Card';
import { ListScreen } from '../../components/ui/ListScreen';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { SectionTitle } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { getGroupEdges } from '../../lib/collections';
import { formatCount } from '../../lib/text';
import { ManageHeader } from '../calendars/components/ManageHeader';
import { useCalendarHourTotals } from './api';
import { ExportButton } from './components/ExportButton';
import { MemberTotalRow } from './components/MemberTotalRow';
import { RangePicker } from './components/RangePicker';
import { RecentEventsButton } from './components/RecentEventsButton';
import { TotalCard } from './components/TotalCard';
import { formatRange } from './ranges';

function CalendarTotalCard({ calendarId, totals }) {
  const contributorCount = totals.members.filter((member) => member.hours > 0).length;
  const buttonProps = { size: 'medium', className: 'grow', isDisabled: useIsOffline() };

  return (
    <TotalCard overline={formatRange(totals)} hours={totals.totalHours}>
      <Text color="on-hero-muted" className="-mt-2">
        {contributorCount > 0
          ? `Served by ${formatCount(contributorCount, 'member')}`
          : 'No service hours in this period'}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <RecentEventsButton calendarId={calendarId} {...buttonProps} />
        <Button
          label="Add hours"
          icon="add"
          tone="hero"
          onPress={() => router.push(`/calendars/${calendarId}/manage/hours/new`)}
          {...buttonProps}
        />
      </View>
    </TotalCard>
  );
}

export function ManageHoursScreen() {
  const { calendarId } = useLocalSearchParams();
  const [selection, setSelection] = useState({ preset: 'term' });
  const query = useCalendarHourTotals(calendarId, selection.range);
  const totals = query.data;
  const members = totals?.members ?? [];
  const range = totals && { fromDate: totals.fromDate, toDate: totals.toDate };

  function openMember({ userId }) {
    router.push({ pathname: `/calendars/${calendarId}/manage/hours/${userId}`, params: range });
  }

  const renderMember = ({ item: member, index }) => (
    <RowGroupItem {...getGroupEdges(members, index)}>
      <MemberTotalRow
        member={member}
        maxHours={members[0].hours}
        onPress={() => openMember(member)}
      />
    </RowGroupItem>
  );

  const header = (
    <>
      <ManageHeader calendarId={calendarId} title="Hours" />
      <RangePicker selection={selection} shownRange={range} onChange={setSelection} />
      {totals && <CalendarTotalCard calendarId={calendarId} totals={totals} />}
      {totals && <SectionTitle>By member</SectionTitle>}
    </>
  );

  return (
    <ListScreen
      topBar={<TopBar>{range && <ExportButton calendarId={calendarId} range={range} />}</TopBar>}
      header={header}
      data={members}
      renderItem={renderMember}
      keyExtractor={(member) => member.userId}
      emptyState={<QueryFallback query={query} />}
      onRefresh={query.refetch}
    />
  );
}
