import { useState } from 'react';
import { RowGroupItem } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { ListScreen } from '../../components/ui/ListScreen';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { TopBar } from '../../components/ui/TopBar';
import { useItemSheet } from '../../components/ui/useItemSheet';
import { getGroupEdges } from '../../lib/collections';
import { filterBySearch } from '../../lib/search';
import { compareText } from '../../lib/text';
import { useCalendars } from '../calendars/api';
import { CalendarAvatar } from '../calendars/components/CalendarAvatar';
import { AppointmentSheet } from './components/AppointmentSheet';
import { describeGroup } from './messages';

const getSearchText = ({ name, city, state, region }) => `${name} ${city} ${state} ${region}`;

export function AppointAdvisorScreen() {
  const query = useCalendars();
  const sheet = useItemSheet();
  const [search, setSearch] = useState('');
  const calendars = [...filterBySearch(query.data ?? [], search, getSearchText)].sort((a, b) =>
    compareText(a.name, b.name),
  );

  const renderCalendar = ({ item: calendar, index }) => (
    <RowGroupItem {...getGroupEdges(calendars, index)}>
      <ListRow
        leading={<CalendarAvatar calendar={calendar} />}
        title={calendar.name}
        subtitle={describeGroup(calendar)}
        onPress={() => sheet.open(calendar)}
      />
    </RowGroupItem>
  );

  const header = (
    <>
      <ScreenHeader overline="Platform admin" title="Appoint an advisor" />
      <OfflineChangesBar />
      <SearchField
        label="Search calendars"
        placeholder="Name, city or state"
        value={search}
        onChangeText={setSearch}
      />
    </>
  );
  const emptyState = query.data ? (
    <EmptyState
      isAnnounced
      icon="search"
      title="No calendars found"
      message="Try the city or the state."
    />
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <>
      <ListScreen
        topBar={<TopBar />}
        header={header}
        data={calendars}
        renderItem={renderCalendar}
        keyExtractor={(calendar) => calendar.id}
        emptyState={emptyState}
        onRefresh={query.refetch}
      />
      <AppointmentSheet sheet={sheet} />
    </>
  );
}
