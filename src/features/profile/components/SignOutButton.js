import { Button } from '../../../components/ui/Button';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { formatCount } from '../../../lib/text';
import { useSignOut } from '../../auth/api';
import { useQueueLength } from '../../occurrences/mutationQueue/store';

export function SignOutButton() {
  const signOut = useSignOut();
  const queueLength = useQueueLength();
  const requestConfirmation = useConfirmation();

  async function confirmSignOut() {
    const isConfirmed =
      queueLength === 0 ||
      (await requestConfirmation({
        title: `Sign out and lose ${formatCount(queueLength, 'change')}?`,
        message:
          'Some of your RSVPs or bookmarks haven’t been sent yet. Go online first to keep them.',
        confirmLabel: 'Sign out anyway',
        isDestructive: true,
      }));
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
