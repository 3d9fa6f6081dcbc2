import { useAccount } from '../../../api/SessionProvider';
import { IconButton } from '../../../components/ui/IconButton';
import { openSignIn } from '../../../components/ui/SignInPrompt';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useEnqueueWrite, useOccurrenceWithQueue } from '../../occurrences/mutationQueue/store';

export function BookmarkButton({ occurrence }) {
  const { isGuest } = useAccount();
  const { isBookmarked } = useOccurrenceWithQueue(occurrence);
  const enqueueWrite = useEnqueueWrite();
  const { reportSuccess } = useFeedback();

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
