import { useMemo, useState } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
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
  const nextOccurrence = isSearching ? undefined : featuredOccurrence;
  const rows = useMemo(() => {
    const listedOccurrences = isFiltered
      ? occurrences
      : occurrences.filter(({ id }) => id !== nextOccurrence?.id);
    return createUpcomingRows(listedOccurrences, today);
  }, [occurrences, isFiltered, nextOccurrence, today]);
  const selection = useDetailSelection(
    '/occurrences',
    (featuredOccurrence ?? upcomingOccurrences[0])?.id,
  );

  function toggleSearch() {
    setIsSearching(!isSearching);
    setFilter({ ...filter, search: '' });
  }

  const header = (
    <>
      <FeedHeader
        greeting="Hello"
        subtitle={upcomingQuery.data && summarizeWeek(upcomingOccurrences, today)}
        actions={
          <IconButton
            icon={isSearching ? 'close' : 'search-outline'}
            label={isSearching ? 'Close search' : 'Search'}
            onPress={toggleSearch}
          />
        }
      />
      <OfflineBar updatedAt={upcomingQuery.dataUpdatedAt} />
      {isSearching && (
        <SearchField
          autoFocus
          label="Search events"
          placeholder="Event, place or chapter"
          value={filter.search}
          onChangeText={(search) => setFilter({ ...filter, search })}
        />
      )}
      {nextOccurrence && <UpNextCard occurrence={nextOccurrence} onOpen={selection.openDetail} />}
      {(isFiltered || occurrences.length > 0) && (
        <TypeFilter
          selectedType={filter.type}
          onChange={(type) => setFilter({ ...filter, type })}
        />
      )}
    </>
  );

  return (
    <OccurrenceListScreen
      header={header}
      rows={rows}
      selection={selection}
      emptyState={
        occurrences.length === 0 && (
          <FeedEmptyState
            feed={feed}
            isFiltered={isFiltered}
            onClearFilter={() => setFilter(NO_FILTER)}
          />
        )
      }
      trailer={occurrences.length > 0 && <LaterEventsStatus laterQuery={feed.laterQuery} />}
      onEndReached={feed.loadMore}
      onEndReachedThreshold={1}
    />
  );
}

export function FeedScreen() {
  const hasNoFollows = useFollowedCalendarIds()?.length === 0;
  if (!hasNoFollows) return <FollowedFeed />;

  return (
    <Screen>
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
