import { getErrorMessage } from '../../api/errors';
import { useAccount } from '../../api/SessionProvider';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SignInPrompt } from './SignInPrompt';
import { SkeletonRows } from './Skeleton';

const REFUSAL_STATUSES = [401, 403, 404];

// The only unchecked input of a read is the id in a link.
const ERROR_MESSAGES = { VALIDATION_FAILED: 'The link may be mistyped or cut short.' };

function GuestRefusal() {
  return (
    <SignInPrompt
      icon="lock-closed"
      title="Sign in to see this"
      message="It’s for members only, or it was removed."
    />
  );
}

/** Stands in for a query that has no data: its error with the next step, or else `skeleton`. */
export function QueryFallback({ query, skeleton = <SkeletonRows /> }) {
  const { isGuest } = useAccount();
  if (!query.isError) return skeleton;

  const isRefused = REFUSAL_STATUSES.includes(query.error.status);
  if (isRefused && isGuest) return <GuestRefusal />;
  return (
    <EmptyState
      isAnnounced
      icon={isRefused ? 'lock-closed' : 'cloud-offline'}
      title={isRefused ? 'This isn’t available' : 'This didn’t load'}
      message={getErrorMessage(query.error, ERROR_MESSAGES)}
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
