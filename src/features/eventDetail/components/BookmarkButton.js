import { useAccount } from '../../../api/SessionProvider';
import { IconButton } from '../../../components/ui/IconButton';
import { openSignIn } from '../../../components/ui/SignInPrompt';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useNow } from '../../../lib/useNow';
import { useEnqueueWrite, useOccurrenceWithQueue } from '../../occurrences/mutationQueue/store';
import { hasEnded } from '../../occurrences/schedule';

/** Absent once the occurrence has ended, when Bookmarks no longer lists it. */
export function BookmarkButton({ occurrence }) {
  const { isGuest } = useAccount();
  const { isBookmarked } = useOccurrenceWithQueue(occurrence);
  const enqueueWrite = useEnqueueWrite();
  const { reportSuccess } = useFeedback();
  const now = useNow();
  if (hasEnded(occurrence, now)) return null;

  function toggleBookmark() {
    enqueueWrite(occurrence, { type: 'bookmark', isBookmarked: !isBookmarked });
    reportSuccess();
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
      onPress={isGuest ? openSignIn : toggleBookmark}
    />
  );
}
