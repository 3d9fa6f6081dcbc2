import { useAdapters } from '../../adapters/context';
import { useFeedback } from '../../components/ui/useFeedback';

export function useOpenAddress() {
  const { maps } = useAdapters();
  const { reportFailure } = useFeedback();
  return (address) =>
    maps.openAddress(address).catch(() => reportFailure('This device has no maps app.'));
}
