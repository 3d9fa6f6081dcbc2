import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

export const QUERY_CACHE_NAME = 'queryCache';
const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 60_000;

/** Spread into the options of a query that must open offline. 30 days would overflow a timer. */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } };

// A query whose last refetch failed still has data worth keeping.
function shouldDehydrateQuery({ meta, state }) {
  return Boolean(meta?.isPersisted) && Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
}

export async function restoreQueryClient(accountStorage) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The connection monitor refetches failed queries once the server answers again.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage: accountStorage, key: QUERY_CACHE_NAME }),
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };

  // The library removes a cache that it cannot parse and rethrows; the data is then fetched again.
  await persistQueryClientRestore(options).catch(() => {});
  await queryClient.invalidateQueries({ refetchType: 'none' });

  return { queryClient, stopPersisting: persistQueryClientSubscribe(options) };
}
