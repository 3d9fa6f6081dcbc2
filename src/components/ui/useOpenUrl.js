import { useAdapters } from '../../adapters/context';
import { useFeedback } from './useFeedback';

/** Returns `openUrl(url)`. It reports a device without a handler, as under parental controls. */
export function useOpenUrl() {
  const { links } = useAdapters();
  const { reportFailure } = useFeedback();
  return (url) =>
    links.openUrl(url).catch(() => reportFailure('No app on this device can open that link.'));
}
