import { Button } from '../../../components/ui/Button';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { formatCount, formatList } from '../../../lib/text';
import { useSignOut } from '../../auth/api';
import { useDraftCount } from '../../eventEditor/drafts';
import { useQueueLength } from '../../occurrences/mutationQueue/store';
import { useSuggestionDraftCount } from '../../suggestions/drafts';

/** What exists on this device only, and so is lost at sign-out. */
function useUnsentWork() {
  const queuedWrites = {
    count: useQueueLength(),
    noun: 'change',
    warning: 'Some of your RSVPs or bookmarks haven’t been sent yet. Go online first to keep them.',
  };
  const drafts = {
    count: useDraftCount(),
    noun: 'draft',
    warning: 'Event drafts are kept only on this device. Publish them first to keep them.',
  };
  const suggestions = {
    count: useSuggestionDraftCount(),
    noun: 'unsent suggestion',
    warning: 'To keep a suggestion, open its event and send it first.',
  };
  return [queuedWrites, drafts, suggestions].filter(({ count }) => count > 0);
}

function createConfirmation(unsentWork) {
  const losses = unsentWork.map(({ count, noun }) => formatCount(count, noun));
  return {
    title: `Sign out and lose ${formatList(losses)}?`,
    message: unsentWork.map(({ warning }) => warning).join(' '),
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}

export function SignOutButton() {
  const signOut = useSignOut();
  const unsentWork = useUnsentWork();
  const requestConfirmation = useConfirmation();

  async function confirmSignOut() {
    const isConfirmed =
      unsentWork.length === 0 || (await requestConfirmation(createConfirmation(unsentWork)));
    if (isConfirmed) signOut.mutate();
  }

  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      tone="surface"
      isLoading={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}
