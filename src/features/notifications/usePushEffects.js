import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../../adapters/context';
import { subscribeToForeground } from '../../api/foreground';
import { useAccount, useSession } from '../../api/SessionProvider';
import { useNotificationPermission } from '../notificationPermission/useNotificationPermission';
import { syncAccount } from '../sync/syncAccount';
import { refreshServerData, useOpenNotification } from './api';
import { registerDevice } from './deviceRegistration';
import { recordPushTap } from './pushTaps';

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
    const unsubscribeFromFocus = subscribeToForeground(runRegistration);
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
  const openNotification = useEffectEvent(useOpenNotification());
  useDeviceRegistration();

  useEffect(
    () =>
      adapters.pushGateway.onReceive(() =>
        Promise.allSettled([refreshServerData(account), syncAccount(account, adapters)]),
      ),
    [account, adapters],
  );

  useEffect(
    () =>
      adapters.pushGateway.onTap(({ notificationId, userId, path }) => {
        if (userId === account.userId && recordPushTap(account, notificationId)) {
          openNotification({ id: notificationId, path });
        }
      }),
    [account, adapters],
  );
}
