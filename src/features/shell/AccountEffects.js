import { useQueueReplay } from '../occurrences/mutationQueue/useQueueReplay';
import { useOfflinePrefetch } from './useOfflinePrefetch';

/** Background work that runs for as long as an account is open. */
export function AccountEffects() {
  useQueueReplay();
  useOfflinePrefetch();
  return null;
}
