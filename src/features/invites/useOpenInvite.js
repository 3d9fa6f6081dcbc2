import { router } from 'expo-router';
import { useFeedback } from '../../components/ui/useFeedback';
import { useInviteLookup } from './api';

/** `openInvite(text)` replaces the screen with the invite of typed or scanned text, if it is valid. */
export function useOpenInvite() {
  const lookup = useInviteLookup();
  const { reportSuccess, reportFailure } = useFeedback();

  function openInvite(text) {
    lookup.mutate(text, {
      onSuccess({ code }) {
        reportSuccess();
        router.replace(`/invite/${code}`);
      },
      onError: () => reportFailure(),
    });
  }
  return { lookup, openInvite };
}
