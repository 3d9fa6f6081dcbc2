import { useEffect } from 'react';
import { useAdapters } from '../../adapters/context';
import { subscribeToForeground } from '../../api/foreground';
import { useAccount } from '../../api/SessionProvider';
import { useFeedback } from '../../components/ui/useFeedback';
import { useProfile } from '../currentUser/api';
import { useExportEffects } from '../phoneCalendar/api';
import { useReminderEffects } from '../reminders/useReminderEffects';
import { enforceMemberAccess } from './memberAccess';
import { syncAccount } from './syncAccount';

/** Syncs at launch and on each return to the foreground, and follows the fetches in between. */
export function useAccountSync() {
  const account = useAccount();
  const adapters = useAdapters();
  const memberCalendarIds = useProfile().data?.memberCalendarIds;
  const { reportFailure } = useFeedback();

  useEffect(() => {
    function runSync() {
      syncAccount(account, adapters).catch(() =>
        reportFailure('Your reminders or phone calendar couldn’t be updated on this device.'),
      );
    }
    runSync();
    return subscribeToForeground(runSync);
  }, [account, adapters, reportFailure]);

  useEffect(() => {
    enforceMemberAccess(account, adapters);
  }, [account, adapters, memberCalendarIds]);

  useReminderEffects();
  useExportEffects();
}
