import { useResumePendingInvite } from '../invites/pendingInvite';
import { usePushEffects } from '../notifications/usePushEffects';
import { useQueueReplay } from '../occurrences/mutationQueue/useQueueReplay';
import { useAccountSync } from '../sync/useAccountSync';
import { useOfflinePrefetch } from './useOfflinePrefetch';

/** Background work that runs for as long as an account is open. */
export function AccountEffects() {
  useQueueReplay();
  useOfflinePrefetch();
  useAccountSync();
  usePushEffects();
  useResumePendingInvite();
  return null;
}
