import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../adapters/context';
import { useAccount } from '../../api/SessionProvider';
import { useFeedback } from '../../components/ui/useFeedback';
import { useNotificationPermission } from '../notificationPermission/useNotificationPermission';
import { openOccurrence } from '../occurrences/links';
import { mutationQueue } from '../occurrences/mutationQueue/store';
import { readExpectedReminders, reconcileReminders } from './reconcile';

// One response or accepted write updates several queries at once.
const DEBOUNCE_MS = 50;
const DATA_ACTION_TYPES = ['success', 'setState'];

/** Calls `listener` once at first, then after each change to cached data or to the queue. */
function subscribeToAccountData(account, listener) {
  let timeout;
  function scheduleCall() {
    clearTimeout(timeout);
    timeout = setTimeout(listener, DEBOUNCE_MS);
  }

  const unsubscribeFromQueue = mutationQueue.getStore(account).subscribe(scheduleCall);
  const unsubscribeFromCache = account.queryClient.getQueryCache().subscribe(({ action }) => {
    if (DATA_ACTION_TYPES.includes(action?.type)) scheduleCall();
  });
  scheduleCall();

  return () => {
    clearTimeout(timeout);
    unsubscribeFromQueue();
    unsubscribeFromCache();
  };
}

/** Keeps reminders in step with the data, asks for permission when first needed, and opens taps. */
export function useReminderEffects() {
  const account = useAccount();
  const adapters = useAdapters();
  const { reportFailure } = useFeedback();
  const { canPrompt, requestPermission } = useNotificationPermission();
  const [hasReminders, setHasReminders] = useState(false);

  // The permission status is cached data too, so a grant schedules the reminders.
  useEffect(
    () =>
      subscribeToAccountData(account, () => {
        setHasReminders(readExpectedReminders(account)?.length > 0);
        reconcileReminders(account, adapters).catch(() =>
          reportFailure('Your reminders couldn’t be updated on this device.'),
        );
      }),
    [account, adapters, reportFailure],
  );

  const promptForPermission = useEffectEvent(requestPermission);
  useEffect(() => {
    if (hasReminders && canPrompt) promptForPermission();
  }, [hasReminders, canPrompt]);

  useEffect(() => adapters.notifications.subscribeToReminderTaps(openOccurrence), [adapters]);
}
