import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { SkeletonBlock, SkeletonRows } from '../../../components/ui/Skeleton';
import { FindCalendarsButton } from '../../follows/components/FindCalendarsButton';

const SKELETON = (
  <>
    <SkeletonBlock className="mb-3 h-40 rounded-hero" />
    <SkeletonRows hasThumbnail />
  </>
);

export function FeedEmptyState({ feed: { upcomingQuery, laterQuery }, isFiltered, onClearFilter }) {
  if (!upcomingQuery.data) return <QueryFallback query={upcomingQuery} skeleton={SKELETON} />;
  if (upcomingQuery.isFetching || laterQuery.isLoading) return <SkeletonRows hasThumbnail />;

  if (isFiltered) {
    return (
      <EmptyState
        isAnnounced
        icon="search"
        title="No events match"
        message="Try other words or another type."
      >
        <Button label="Show all events" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="calendar" title="Nothing planned yet" message="New events will show up here.">
      <FindCalendarsButton />
    </EmptyState>
  );
}

export function LaterEventsStatus({ laterQuery }) {
  if (laterQuery.isLoading || laterQuery.isFetchingNextPage)
    return <SkeletonRows hasThumbnail rowCount={1} />;
  if (!laterQuery.isError) return null;

  const retryFetch = () =>
    laterQuery.hasNextPage ? laterQuery.fetchNextPage() : laterQuery.refetch();
  return <Button label="Load later events" icon="refresh" tone="surface" onPress={retryFetch} />;
}
