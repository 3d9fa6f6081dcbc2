import { useEffect } from 'react';
import { readBody } from '../../../api/client';
import { getErrorMessage } from '../../../api/errors';
import { OCCURRENCES_KEY } from '../../../api/queryKeys';
import { useAccount, useSession } from '../../../api/SessionProvider';
import { useFeedback } from '../../../components/ui/useFeedback';
import { storeOccurrence } from '../cache';
import { startQueueReplay } from './replay';
import { mutationQueue } from './store';

const REFUSAL_MESSAGES = {
  OCCURRENCE_CANCELLED: 'The event was cancelled.',
  OCCURRENCE_ENDED: 'The event has ended.',
};

function sendRsvp(api, { occurrenceId, userId, answer, guestCount }) {
  const path = '/v1/occurrences/{occurrenceId}/rsvps/{userId}';
  const params = { path: { occurrenceId, userId } };
  return answer
    ? api.PUT(path, { params, body: { answer, guestCount } })
    : api.DELETE(path, { params });
}

function sendBookmark(api, { occurrenceId, isBookmarked }) {
  const sendRequest = isBookmarked ? api.PUT : api.DELETE;
  return sendRequest('/v1/me/bookmarks/{occurrenceId}', { params: { path: { occurrenceId } } });
}

const ENTRY_TYPES = {
  rsvp: { noun: 'RSVP', sendRequest: sendRsvp },
  bookmark: { noun: 'bookmark', sendRequest: sendBookmark },
};

export function useQueueReplay() {
  const account = useAccount();
  const { connection } = useSession();
  const { reportFailure } = useFeedback();

  useEffect(() => {
    const replay = startQueueReplay({
      store: mutationQueue.getStore(account),
      sendEntry: (entry) => readBody(ENTRY_TYPES[entry.type].sendRequest(account.api, entry)),
      onAccepted: (occurrence) => storeOccurrence(account.queryClient, occurrence),
      onRefused({ type, title }, error) {
        const reason = getErrorMessage(error, REFUSAL_MESSAGES);
        reportFailure(`Your ${ENTRY_TYPES[type].noun} for “${title}” wasn’t saved. ${reason}`);
        account.queryClient.invalidateQueries({ queryKey: OCCURRENCES_KEY });
      },
    });
    const unsubscribe = connection.subscribeToReconnect(replay.retryNow);

    return () => {
      unsubscribe();
      replay.stop();
    };
  }, [account, connection, reportFailure]);
}
