import { useCallback, useMemo, useState } from 'react';
import { OCCURRENCES_KEY, PROFILE_KEY } from '../../api/queryKeys';
import { useRefreshQueries } from '../../api/useRefreshQueries';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { Screen } from '../../components/ui/Screen';
import { useDetailSelection } from '../../components/ui/useDetailSelection';
import { addDaysToDate } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import { useToday } from '../../lib/useNow';
import { OccurrenceListScreen } from '../eventDetail/components/OccurrenceListScreen';
import { useFollowedCalendarIds } from '../follows/api';
import { FindCalendarsButton } from '../follows/components/FindCalendarsButton';
import { createUpcomingRows } from '../occurrences/dayRows';
import { isScheduled } from '../occurrences/schedule';
import { FeedHeader } from './components/FeedHeader';
import { FeedEmptyState, LaterEventsStatus } from './components/FeedStates';
import { SearchHeader } from './components/SearchHeader';
import { TypeFilter } from './components/TypeFilter';
import { UpNextCard } from './components/UpNextCard';
import { findFeaturedOccurrence } from './featuredOccurrence';
import { useFeed } from './useFeed';

const NO_FILTER = { type: null, search: '' };

function summarizeWeek(occurrences, today) {
  const lastDate = addDaysToDate(today, 6);
  const count = occurrences.filter(
    (occurrence) => isScheduled(occurrence) && occurrence.startDate <= lastDate,
  ).length;
  return count === 0 ? 'A quiet week ahead' : `${formatCount(count, 'event')} this week`;
}

function FollowedFeed() {
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const feed = useFeed(filter);
  const { occurrences, upcomingOccurrences, upcomingQuery } = feed;
  const isFiltered = filter.type !== null || filter.search !== '';

  // The card ignores the type filter, so that the chips below it stay where they are.
  const featuredOccurrence = findFeaturedOccurrence(upcomingOccurrences, today);
  const omittedId = isSearching || isFiltered ? undefined : featuredOccurrence?.id;
  const rows = useMemo(() => {
    const listedOccurrences = occurrences.filter(({ id }) => id !== omittedId);
    return createUpcomingRows(listedOccurrences, today);
  }, [occurrences, omittedId, today]);
  const defaultOccurrence = isFiltered ? occurrences[0] : (featuredOccurrence ?? occurrences[0]);
  const selection = useDetailSelection('/occurrences', defaultOccurrence?.id);

  const closeSearch = useCallback(() => {
    setIsSearching(false);
    setFilter(({ type }) => ({ type, search: '' }));
  }, []);

  const header = (
    <>
      {isSearching ? (
        <SearchHeader
          search={filter.search}
          onChangeSearch={(search) => setFilter({ ...filter, search })}
          onClose={closeSearch}
        />
      ) : (
        <FeedHeader
          greeting="Hello"
          subtitle={upcomingQuery.data && summarizeWeek(upcomingOccurrences, today)}
          actions={
            <IconButton icon="search-outline" label="Search" onPress={() => setIsSearching(true)} />
          }
        />
      )}
      <OfflineBar updatedAt={upcomingQuery.dataUpdatedAt} />
      {featuredOccurrence && !isSearching && (
        <UpNextCard occurrence={featuredOccurrence} onOpen={selection.openDetail} />
      )}
      {(isFiltered || rows.length > 0) && (
        <TypeFilter
          selectedType={filter.type}
          onChange={(type) => setFilter({ ...filter, type })}
        />
      )}
    </>
  );
  const emptyState = occurrences.length === 0 && (
    <FeedEmptyState
      feed={feed}
      isFiltered={isFiltered}
      onClearFilter={() => setFilter(NO_FILTER)}
    />
  );

  return (
    <OccurrenceListScreen
      header={header}
      rows={rows}
      selection={selection}
      emptyState={emptyState}
      trailer={occurrences.length > 0 && <LaterEventsStatus laterQuery={feed.laterQuery} />}
      onEndReached={feed.loadMore}
      onEndReachedThreshold={1}
    />
  );
}

function EmptyFeed() {
  const refreshQueries = useRefreshQueries(OCCURRENCES_KEY, PROFILE_KEY);
  return (
    <Screen onRefresh={refreshQueries}>
      <FeedHeader greeting="Welcome" />
      <EmptyState
        title="Follow a calendar to see events"
        message="Meetings, service projects and socials from your chapters will show up here."
      >
        <FindCalendarsButton />
      </EmptyState>
    </Screen>
  );
}

export function FeedScreen() {
  const hasNoFollows = useFollowedCalendarIds()?.length === 0;
  return hasNoFollows ? <EmptyFeed /> : <FollowedFeed />;
}
