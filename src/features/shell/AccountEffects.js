import { useResumePendingInvite } from '../invites/pendingInvite';
import { usePushEffects } from '../notifications/usePushEffects';
import { useQueueReplay } from '../occurrences/mutationQueue/useQueueReplay';
import { useAccountSync } from '../sync/useAccountSync';
import { useOfflineAnnouncement } from './useOfflineAnnouncement';
import { useOfflinePrefetch } from './useOfflinePrefetch';

/** Background work that runs for as long as an account is open. */
export function AccountEffects() {
  useQueueReplay();
  useOfflinePrefetch();
  useOfflineAnnouncement();
  useAccountSync();
  usePushEffects();
  useResumePendingInvite();
  return null;
}
