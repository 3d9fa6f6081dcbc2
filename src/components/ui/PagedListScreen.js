import { Button } from './Button';
import { ListScreen } from './ListScreen';
import { QueryFallback } from './QueryFallback';
import { SkeletonRows } from './Skeleton';

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) return <SkeletonRows rowCount={1} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Button label="Load more" icon="refresh" tone="surface" onPress={() => query.fetchNextPage()} />
  );
}

/** A ListScreen that loads the pages of the infinite `query` as it scrolls. */
export function PagedListScreen({ query, emptyState, skeleton, ...props }) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) query.fetchNextPage();
  }

  return (
    <ListScreen
      emptyState={query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      trailer={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      onRefresh={query.refetch}
      {...props}
    />
  );
}
