import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAdapters } from '../../adapters/context';
import { useAccount, useSession } from '../../api/SessionProvider';
import { useNotificationPermission } from '../notificationPermission/useNotificationPermission';
import { syncAccount } from '../sync/syncAccount';
import { useMarkRead } from './api';
import { registerDevice } from './deviceRegistration';

/** A push can concern any server data, except what is declared never to go stale. */
function refreshQueries({ queryClient }) {
  return queryClient.invalidateQueries({
    predicate: ({ options }) => options.staleTime !== Infinity,
  });
}

/** Repeating the registration retries a failure, and picks up a new token, zone or permission. */
function useDeviceRegistration() {
  const account = useAccount();
  const adapters = useAdapters();
  const { connection } = useSession();
  const { isGranted } = useNotificationPermission();

  useEffect(() => {
    const runRegistration = () => registerDevice(account, adapters);
    runRegistration();
    const unsubscribeFromReconnect = connection.subscribeToReconnect(runRegistration);
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) runRegistration();
    });
    return () => {
      unsubscribeFromReconnect();
      unsubscribeFromFocus();
    };
  }, [account, adapters, connection, isGranted]);
}

/** Keeps the device registered, refreshes data on a push, and opens the screen of a tapped one. */
export function usePushEffects() {
  const account = useAccount();
  const adapters = useAdapters();
  const { mutate: markRead } = useMarkRead();
  useDeviceRegistration();

  useEffect(
    () =>
      adapters.pushGateway.onReceive(() =>
        Promise.allSettled([refreshQueries(account), syncAccount(account, adapters)]),
      ),
    [account, adapters],
  );

  useEffect(
    () =>
      adapters.pushGateway.onTap(({ notificationId, userId, path }) => {
        if (userId !== account.userId) return;
        refreshQueries(account);
        markRead(notificationId);
        router.navigate(path);
      }),
    [account, adapters, markRead],
  );
}
