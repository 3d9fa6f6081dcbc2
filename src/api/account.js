import { openAccountStorage } from './accountStorage';
import { createApiClient } from './client';
import { refetchOutdatedQueries, restoreQueryClient } from './queryClient';

/**
 * Opens everything that belongs to one account on this device.
 * @param {{ userId: string, token: string } | null} credentials Null for the guest.
 */
export async function openAccount(credentials, { storage, connection, onTokenRejected }) {
  const key = credentials?.userId ?? 'guest';
  const authHeaders = credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
  const accountStorage = await openAccountStorage(storage, key);
  const { queryClient, saveCache, stopPersisting } = await restoreQueryClient(accountStorage);
  let isClosed = false;
  const stopRefetching = connection.subscribeToReconnect(() => refetchOutdatedQueries(queryClient));

  return {
    userId: credentials?.userId ?? null,
    isGuest: !credentials,
    authHeaders,
    api: createApiClient({ connection, authHeaders, onTokenRejected }),
    storage: accountStorage,
    queryClient,
    saveCache,
    get isClosed() {
      return isClosed;
    },
    close() {
      isClosed = true;
      stopRefetching();
      stopPersisting();
      accountStorage.close();
      queryClient.clear();
    },
  };
}
