import { useAdapters } from '../../adapters/context';
import { useFeedback } from '../../components/ui/useFeedback';

/** Returns `shareText(text)`, which reports a share sheet that does not open. */
export function useShareText() {
  const { sharing } = useAdapters();
  const { reportFailure } = useFeedback();
  return (text) =>
    sharing.shareText(text).catch(() => reportFailure('Sharing didn’t open. Try again.'));
}

/**
 * Returns a function that shares the web address of the app route `path`. The message is the link
 * alone, so the server decides what its preview reveals.
 */
export function useShareLink(path) {
  const { apiUrl } = useAdapters().network;
  const shareText = useShareText();
  return () => shareText(new URL(path, apiUrl).href);
}
