import { getErrorMessage } from '../../api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

const REFUSAL_STATUSES = [401, 403, 404];

/** Stands in for a query that has no data: its error with Retry, or else `skeleton`. */
export function QueryFallback({ query, skeleton = <SkeletonRows /> }) {
  if (!query.isError) return skeleton;

  const isRefused = REFUSAL_STATUSES.includes(query.error.status);
  return (
    <EmptyState
      icon={isRefused ? 'lock-closed' : 'cloud-offline'}
      title={isRefused ? 'This isn’t available' : 'This didn’t load'}
      message={getErrorMessage(query.error)}
    >
      <Button
        label="Retry"
        icon="refresh"
        isLoading={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
