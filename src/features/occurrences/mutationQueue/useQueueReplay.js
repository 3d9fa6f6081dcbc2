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

function sendRsvp(api, occurrenceId, { userId, answer, guestCount }) {
  const path = '/v1/occurrences/{occurrenceId}/rsvps/{userId}';
  const params = { path: { occurrenceId, userId } };
  return answer
    ? api.PUT(path, { params, body: { answer, guestCount } })
    : api.DELETE(path, { params });
}

function sendBookmark(api, occurrenceId, { isBookmarked }) {
  const sendRequest = isBookmarked ? api.PUT : api.DELETE;
  return sendRequest('/v1/me/bookmarks/{occurrenceId}', { params: { path: { occurrenceId } } });
}

function sendReminder(api, occurrenceId, { reminderOffsets }) {
  const path = '/v1/me/reminders/{occurrenceId}';
  const params = { path: { occurrenceId } };
  return reminderOffsets
    ? api.PUT(path, { params, body: { offsets: reminderOffsets } })
    : api.DELETE(path, { params });
}

const ENTRY_TYPES = {
  rsvp: { noun: 'RSVP', sendRequest: sendRsvp },
  bookmark: { noun: 'bookmark', sendRequest: sendBookmark },
  reminder: { noun: 'reminder', sendRequest: sendReminder },
};

function formatRefusal({ type, occurrence }, error) {
  const reason = getErrorMessage(error, REFUSAL_MESSAGES);
  return `Your ${ENTRY_TYPES[type].noun} for “${occurrence.title}” wasn’t saved. ${reason}`;
}

export function useQueueReplay() {
  const account = useAccount();
  const { connection } = useSession();
  const { reportFailure } = useFeedback();

  useEffect(() => {
    const store = mutationQueue.getStore(account);
    // A toast replaces the one before it, so each repeats the earlier refusals of the same replay.
    const refusalMessages = new Set();

    const replay = startQueueReplay({
      store,
      sendEntry: (entry) =>
        readBody(ENTRY_TYPES[entry.type].sendRequest(account.api, entry.occurrence.id, entry)),
      async onAccepted(occurrence) {
        await storeOccurrence(account.queryClient, occurrence);
        // The entry leaves the stored queue next, so the stored cache must hold its result by then.
        await account.saveCache();
      },
      onRefused(entry, error) {
        refusalMessages.add(formatRefusal(entry, error));
        reportFailure([...refusalMessages].join('\n'));
        account.queryClient.invalidateQueries({ queryKey: OCCURRENCES_KEY });
      },
      onDrained: () => refusalMessages.clear(),
    });
    const unsubscribe = connection.subscribeToReconnect(replay.retryNow);

    return () => {
      unsubscribe();
      replay.stop();
    };
  }, [account, connection, reportFailure]);
}
