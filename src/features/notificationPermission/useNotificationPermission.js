import { useDevicePermission } from '../../adapters/useDevicePermission';
import { defineAccountStore } from '../../api/accountStore';
import { useAccount } from '../../api/SessionProvider';

// After one refusal, Android still reports that it can ask.
const promptHistory = defineAccountStore({
  name: 'notificationPrompt',
  initialState: { wasRefused: false },
});

/** The one permission behind reminders and push notifications. */
export function useNotificationPermission() {
  const store = promptHistory.getStore(useAccount());
  const wasRefused = promptHistory.useStoreState((state) => state.wasRefused);
  const { status, requestPermission } = useDevicePermission('notifications');

  return {
    isGranted: status === 'granted',
    isDenied: status === 'blocked' || (status === 'undetermined' && wasRefused),
    canPrompt: status === 'undetermined' && !wasRefused,
    async requestPermission() {
      store.setState({ wasRefused: !(await requestPermission()) });
    },
  };
}
