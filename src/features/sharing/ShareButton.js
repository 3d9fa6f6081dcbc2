import { useAdapters } from '../../adapters/context';
import { IconButton } from '../../components/ui/IconButton';
import { useFeedback } from '../../components/ui/useFeedback';

/**
 * Returns a function that shares the web address of the app route `path`. The message is the link
 * alone, so the server decides what its preview reveals.
 */
export function useShareLink(path) {
  const { network, sharing } = useAdapters();
  const { reportFailure } = useFeedback();
  return () =>
    sharing
      .shareText(new URL(path, network.apiUrl).href)
      .catch(() => reportFailure('Sharing didn’t open. Try again.'));
}

export function ShareButton({ path }) {
  return <IconButton icon="share-outline" label="Share" onPress={useShareLink(path)} />;
}
