import { openAccountStorage } from './accountStorage';
import { createApiClient } from './client';
import { restoreQueryClient } from './queryClient';

/**
 * Opens everything that belongs to one account on this device.
 * @param {{ userId: string, token: string } | null} credentials Null for the guest.
 */
export async function openAccount(credentials, { storage, connection, onTokenRejected }) {
  const key = credentials?.userId ?? 'guest';
  const authHeaders = credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
  const accountStorage = await openAccountStorage(storage, key);
  const { queryClient, stopPersisting } = await restoreQueryClient(accountStorage);
  const stopRefetching = connection.subscribeToReconnect(() =>
    queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
  );

  return {
    userId: credentials?.userId ?? null,
    isGuest: !credentials,
    authHeaders,
    api: createApiClient({ connection, authHeaders, onTokenRejected }),
    storage: accountStorage,
    queryClient,
    close() {
      stopRefetching();
      stopPersisting();
      accountStorage.close();
      queryClient.clear();
    },
  };
}
