import { useAdapters } from '../../adapters/context';
import { IconButton } from '../../components/ui/IconButton';
import { useFeedback } from '../../components/ui/useFeedback';

/**
 * Shares the web address of the app route `path`. The message is the link alone, so the server
 * decides what its preview reveals.
 */
export function ShareButton({ path, ...props }) {
  const { network, sharing } = useAdapters();
  const { reportFailure } = useFeedback();

  const shareLink = () =>
    sharing
      .shareText(new URL(path, network.apiUrl).href)
      .catch(() => reportFailure('Sharing didn’t open. Try again.'));

  return <IconButton icon="share-outline" label="Share" onPress={shareLink} {...props} />;
}
