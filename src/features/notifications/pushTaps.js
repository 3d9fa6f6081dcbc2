import { defineAccountStore } from '../../api/accountStore';

const MAX_RECORDED_TAP_COUNT = 50;

const pushTaps = defineAccountStore({ name: 'pushTaps', initialState: { notificationIds: [] } });

/**
 * Returns false if the tap was recorded before. Android repeats the tap that launched the app each
 * time it recreates the activity, as when the app is reopened from Recents.
 */
export function recordPushTap(account, notificationId) {
  const store = pushTaps.getStore(account);
  const { notificationIds } = store.getState();
  if (notificationIds.includes(notificationId)) return false;

  store.setState({
    notificationIds: [...notificationIds, notificationId].slice(-MAX_RECORDED_TAP_COUNT),
  });
  return true;
}
