import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { CALENDARS_KEY, PROFILE_KEY } from '../../api/queryKeys';
import { useRefreshQueries } from '../../api/useRefreshQueries';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { ListScreen } from '../../components/ui/ListScreen';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { SectionTitle } from '../../components/ui/Section';
import { SplitView } from '../../components/ui/SplitView';
import { useDetailSelection } from '../../components/ui/useDetailSelection';
import { useItemSheet } from '../../components/ui/useItemSheet';
import { formatCity } from '../../lib/text';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { AddCalendarCard } from '../calendarRequests/components/AddCalendarCard';
import { CalendarRequestStatusRow } from '../calendarRequests/components/CalendarRequestStatusRow';
import { useCalendars } from '../calendars/api';
import { useFollowedCalendarIds } from '../follows/api';
import { createCalendarRows, sortCalendars } from './calendarRows';
import { CalendarPage } from './components/CalendarPage';
import { CalendarRow } from './components/CalendarRow';
import { HeaderAction } from './components/HeaderAction';
import { LocationBanner } from './components/LocationBanner';
import { NoCalendars } from './components/NoCalendars';
import { OrganizationFilter } from './components/OrganizationFilter';
import { OriginSheet } from './components/OriginSheet';
import { useOrigin } from './useOrigin';

const NO_FILTER = { search: '', scope: null };

function getOverline({ point }) {
  if (!point) return 'Find your chapter';
  return point.city ? `Near ${formatCity(point)}` : 'Near you';
}

export function CalendarsScreen() {
  const calendarsQuery = useCalendars();
  const origin = useOrigin();
  const followedIds = useFollowedCalendarIds() ?? [];
  const refreshQueries = useRefreshQueries(CALENDARS_KEY, PROFILE_KEY);
  const [filter, setFilter] = useState(NO_FILTER);
  const [prefersNearest, setPrefersNearest] = useState(true);
  const originSheet = useItemSheet();
  const isNearestFirst = prefersNearest && origin.point !== null;

  const entries = useMemo(
    () => sortCalendars(calendarsQuery.data ?? [], { origin: origin.point, isNearestFirst }),
    [calendarsQuery.data, origin.point, isNearestFirst],
  );
  const rows = useMemo(() => createCalendarRows(entries, filter), [entries, filter]);
  const firstMatchId = useDebouncedValue(rows.find(({ type }) => type === 'calendar')?.calendar.id);
  const { selectedId, openDetail } = useDetailSelection('/calendars', firstMatchId);

  const sortByDistance = () => setPrefersNearest(true);
  const openOriginSheet = () => originSheet.open(null);

  // `followedIds` is fixed at this point, so a row that is unfollowed by mistake stays in view.
  const selectScope = (scope) => setFilter({ ...filter, scope, followedIds });

  function selectZipCode(zipCode) {
    setFilter({ ...filter, search: '' });
    originSheet.open(zipCode);
  }

  function renderRow({ item: { key, type, ...row }, index }) {
    if (type === 'calendar')
      return (
        <CalendarRow {...row} isSelected={row.calendar.id === selectedId} onOpen={openDetail} />
      );
    return (
      <View className={index === 0 ? 'pb-3' : 'py-3'}>
        <SectionTitle>{row.title}</SectionTitle>
      </View>
    );
  }

  const header = (
    <>
      <ScreenHeader
        overline={getOverline(origin)}
        title="Calendars"
        actions={
          <>
            <IconButton icon="location-outline" label="Change location" onPress={openOriginSheet} />
            <HeaderAction label="Scan QR" icon="qr-code-outline" path="/scan" />
          </>
        }
      />
      <OfflineBar updatedAt={calendarsQuery.dataUpdatedAt} />
      <SearchField
        label="Search calendars"
        placeholder="Name, city or state"
        value={filter.search}
        onChangeText={(search) => setFilter({ ...filter, search })}
      />
      <View className="flex-row flex-wrap justify-between gap-2">
        <ChipGroup label="Sort order">
          <Chip
            label="Nearest"
            icon="navigate"
            isSelected={isNearestFirst}
            onPress={origin.point ? sortByDistance : openOriginSheet}
          />
          <Chip label="A–Z" isSelected={!isNearestFirst} onPress={() => setPrefersNearest(false)} />
        </ChipGroup>
        <OrganizationFilter scope={filter.scope} onChange={selectScope} />
      </View>
      {!origin.point && !origin.isLoading && filter.search === '' && (
        <LocationBanner
          origin={origin}
          onLocated={sortByDistance}
          onEnterZipCode={openOriginSheet}
        />
      )}
      <CalendarRequestStatusRow />
    </>
  );

  const emptyState = calendarsQuery.data ? (
    <NoCalendars
      filter={filter}
      onClearFilter={() => setFilter(NO_FILTER)}
      onSelectZipCode={selectZipCode}
    />
  ) : (
    <QueryFallback query={calendarsQuery} />
  );

  return (
    <SplitView detail={selectedId && <CalendarPage key={selectedId} calendarId={selectedId} />}>
      <ListScreen
        header={header}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        emptyState={emptyState}
        trailer={calendarsQuery.data && <AddCalendarCard />}
        onRefresh={refreshQueries}
      />
      <OriginSheet
        origin={origin}
        zipCode={originSheet.item}
        isOpen={originSheet.isOpen}
        onLocated={sortByDistance}
        onClose={originSheet.close}
      />
    </SplitView>
  );
}
