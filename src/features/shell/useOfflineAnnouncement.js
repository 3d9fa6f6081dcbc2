import { useIsOffline } from '../../api/SessionProvider';
import { useAnnouncement } from '../../components/ui/useAnnouncement';

/** Speaks once for all mounted offline bars; iOS has no live regions. */
export function useOfflineAnnouncement() {
  useAnnouncement(useIsOffline() && 'You’re offline');
}
