import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { isAccessError } from './errors';
import { createSegmentedStorage } from './segmentedStorage';

const QUERY_CACHE_NAME = 'queryCache';
const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 60_000;

/** Spread into the options of a query that must open offline. 30 days would overflow a timer. */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } };

// A query whose last refetch failed still has data worth keeping.
function shouldDehydrateQuery({ meta, state }) {
  return Boolean(meta?.isPersisted) && Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
}

/** Cached data must not outlive its deletion or the loss of access to it. */
function dropRefusedData(error, query) {
  if (isAccessError(error)) query.setState({ data: undefined, dataUpdatedAt: 0 });
}

/** Skips recent data even at `staleTime` 0, or two slow queries would refetch each other forever. */
export function refetchOutdatedQueries(queryClient) {
  const isOutdated = (query) =>
    query.state.status === 'error' || query.isStaleByTime(STALE_TIME_MS);
  return queryClient.refetchQueries(
    { type: 'active', stale: true, predicate: isOutdated },
    { cancelRefetch: false },
  );
}

export function removeStoredCache(accountStorage) {
  return createSegmentedStorage(accountStorage, QUERY_CACHE_NAME).removeValue();
}

/** The segmented storage takes the cache unserialized, to see which of its parts have changed. */
function createPersisterOptions(accountStorage) {
  const cacheStorage = createSegmentedStorage(accountStorage, QUERY_CACHE_NAME, {
    inlineKeys: ['queries'],
  });
  return {
    storage: {
      getItem: cacheStorage.readValue,
      setItem: (key, cache) => cacheStorage.writeValue(cache),
      removeItem: cacheStorage.removeValue,
    },
    serialize: (cache) => cache,
    deserialize: (cache) => cache,
  };
}

export async function restoreQueryClient(accountStorage) {
  const persisterOptions = createPersisterOptions(accountStorage);
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: dropRefusedData }),
    defaultOptions: {
      // The connection monitor refetches failed queries once the server answers again.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const options = {
    queryClient,
    persister: createAsyncStoragePersister(persisterOptions),
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };

  // The library removes a cache that it cannot parse and rethrows; the data is then fetched again.
  await persistQueryClientRestore(options).catch(() => {});
  await queryClient.invalidateQueries({ refetchType: 'none' });

  // A persister delays every write after its first by up to a second, so a new one writes at once.
  const saveCache = () =>
    persistQueryClientSave({
      ...options,
      persister: createAsyncStoragePersister(persisterOptions),
    });

  return { queryClient, saveCache, stopPersisting: persistQueryClientSubscribe(options) };
}
