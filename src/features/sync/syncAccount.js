import { reconcileExports } from '../phoneCalendar/reconcile';
import { reconcileReminders } from '../reminders/reconcile';
import { claimDevice } from './deviceOwner';
import { enforceMemberAccess } from './memberAccess';
import { listSyncedQueries } from './syncedQueries';

/**
 * Fetches the account's data, then brings its stored cache, reminders and exported events up to
 * date. It needs no React tree. A fetch that fails leaves its cached data in use; only a failure of
 * an adapter rejects.
 */
export async function syncAccount(account, adapters) {
  const fetches = listSyncedQueries(account).map((options) =>
    account.queryClient.query({ ...options, staleTime: 0 }),
  );
  await Promise.all([Promise.allSettled(fetches), claimDevice(account, adapters)]);
  await enforceMemberAccess(account, adapters);
  await Promise.all([
    account.saveCache(),
    reconcileReminders(account, adapters),
    reconcileExports(account, adapters),
  ]);
}
