import { matchQuery } from '@tanstack/react-query';
import { defineAccountStore } from '../../api/accountStore';
import { CALENDAR_LIST_KEY, PROFILE_KEY } from '../../api/queryKeys';
import { listSyncedQueries } from './syncedQueries';

/** The calendars whose members-only data the cache may hold. */
const memberAccess = defineAccountStore({
  name: 'memberAccess',
  initialState: { calendarIds: [] },
});

/** A query that no screen shows is never refetched, so it would keep what it has for 30 days. */
async function purgeCache(account, { imageCache }) {
  const { queryClient } = account;
  const retainedKeys = [
    CALENDAR_LIST_KEY,
    ...listSyncedQueries(account).map((query) => query.queryKey),
  ];
  queryClient.removeQueries({
    type: 'inactive',
    predicate: (query) =>
      !retainedKeys.some((queryKey) => matchQuery({ queryKey, exact: true }, query)),
  });
  await imageCache.clear();
  await queryClient.refetchQueries({ type: 'active' });
  await account.saveCache();
}

/** Drops members-only data if the cached profile shows that access to a calendar has ended. */
export async function enforceMemberAccess(account, adapters) {
  const calendarIds = account.queryClient.getQueryData(PROFILE_KEY)?.memberCalendarIds;
  if (!calendarIds) return;

  const store = memberAccess.getStore(account);
  const hasLostAccess = store.getState().calendarIds.some((id) => !calendarIds.includes(id));
  if (hasLostAccess) await purgeCache(account, adapters);
  store.setState({ calendarIds });
}
