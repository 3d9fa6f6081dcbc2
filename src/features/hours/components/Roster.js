import { useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../../adapters/context';
import { Card } from '../../../components/ui/Card';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListScreen } from '../../../components/ui/ListScreen';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SearchField } from '../../../components/ui/SearchField';
import { Stepper } from '../../../components/ui/Stepper';
import { Text } from '../../../components/ui/Text';
import { TopBar } from '../../../components/ui/TopBar';
import { useItemSheet } from '../../../components/ui/useItemSheet';
import { formatDateWithYear } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { useLayout } from '../../../theme/useLayout';
import { filterMembersByName } from '../../members/search';
import { useAttendanceMarks } from '../attendanceApi';
import { createRemovalConfirmation, HOURS_STEP, MAX_ENTRY_HOURS } from '../entries';
import { applyPendingMarks, createRosterRows } from '../roster';
import { EntrySheet } from './EntrySheet';
import { RosterRow } from './RosterRow';

function HoursPerMarkCard({ hours, onChange }) {
  const { isCompact } = useLayout();
  return (
    <Card className={isCompact ? 'flex-col items-start' : 'flex-row items-center'}>
      <View accessible className="shrink grow gap-0.5">
        <Text variant="headline">Hours each</Text>
        <Text variant="caption" color="text-muted">
          For those you mark next
        </Text>
      </View>
      <Stepper
        value={hours}
        min={HOURS_STEP}
        max={MAX_ENTRY_HOURS}
        step={HOURS_STEP}
        decreaseLabel="15 minutes less each"
        increaseLabel="15 minutes more each"
        onChange={onChange}
      />
    </Card>
  );
}

export function Roster({ occurrence, attendance, onRefresh }) {
  const [search, setSearch] = useState('');
  const [adjustedHours, setAdjustedHours] = useState();
  const [markedUserIds, setMarkedUserIds] = useState([]);
  const { haptics } = useAdapters();
  const requestConfirmation = useConfirmation();
  const entrySheet = useItemSheet();
  const { toggleMark, pendingMarks } = useAttendanceMarks(occurrence);

  const members = applyPendingMarks(attendance.roster, pendingMarks);
  const isServiceEvent = attendance.defaultHours > 0;
  const hoursPerMark = adjustedHours ?? attendance.defaultHours;

  async function toggleMember(member) {
    const { userId, entry, isSaving } = member;
    if (isSaving) return;
    // Any other removal asks, since a poll can show another recorder's mark just before the tap.
    const isUndo = markedUserIds.includes(userId) && entry?.hours === hoursPerMark;
    if (entry && !isUndo && !(await requestConfirmation(createRemovalConfirmation(entry)))) return;

    haptics.playSelection();
    setMarkedUserIds((ids) => (entry ? ids.filter((id) => id !== userId) : [...ids, userId]));
    toggleMark({ ...member, hours: adjustedHours });
  }

  const header = (
    <>
      <ScreenHeader
        overline={joinDetails(occurrence.title, formatDateWithYear(occurrence.startDate, 'MMM d'))}
        title="Attendance"
        subtitle={`${members.filter((member) => member.isPresent).length} of ${members.length} present`}
      />
      <OfflineBar message="Offline. Connect to take attendance." />
      {isServiceEvent && <HoursPerMarkCard hours={hoursPerMark} onChange={setAdjustedHours} />}
      <SearchField
        label="Search the roster"
        placeholder="Search the roster"
        value={search}
        onChangeText={setSearch}
      />
    </>
  );

  return (
    <>
      <ListScreen
        topBar={<TopBar />}
        header={header}
        data={createRosterRows(filterMembersByName(members, search))}
        renderItem={({ item }) => (
          <RosterRow
            row={item}
            isServiceEvent={isServiceEvent}
            onToggle={toggleMember}
            onSelectEntry={entrySheet.open}
          />
        )}
        keyExtractor={(row) => row.member.userId}
        emptyState={
          <EmptyState
            icon="search"
            title="No one by that name"
            message="Check the spelling, or clear the search."
          />
        }
        onRefresh={onRefresh}
      />
      <EntrySheet sheet={entrySheet} />
    </>
  );
}
