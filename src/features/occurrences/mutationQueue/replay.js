import { isTransientError } from '../../../api/errors';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

const isRefusal = (error) => error.status >= 400 && !isTransientError(error);

/**
 * Sends the entries of `store` one at a time, in order. A transient failure retries with backoff, a
 * 401 pauses until the account is opened again, and any other refusal drops the entry.
 */
export function startQueueReplay({ store, sendEntry, onAccepted, onRefused, onDrained }) {
  let isSending = false;
  let isStopped = false;
  let retryTimeout;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function finishEntry() {
    isSending = false;
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    // The store's subscription then sends the next entry.
    store.setState(({ entries }) => ({ entries: entries.slice(1) }));
    if (store.getState().entries.length === 0) onDrained();
  }

  function handleFailure(entry, error) {
    if (isStopped || error.code === 'UNAUTHENTICATED') return;

    if (isRefusal(error)) {
      onRefused(entry, error);
      finishEntry();
    } else {
      isSending = false;
      retryTimeout = setTimeout(sendNextEntry, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  async function handleSuccess(occurrence) {
    if (isStopped) return;
    await onAccepted(occurrence);
    finishEntry();
  }

  function sendNextEntry() {
    const [entry] = store.getState().entries;
    if (!entry || isSending || isStopped) return;

    clearTimeout(retryTimeout);
    isSending = true;
    sendEntry(entry).then(handleSuccess, (error) => handleFailure(entry, error));
  }

  const unsubscribe = store.subscribe(sendNextEntry);
  sendNextEntry();

  return {
    retryNow: sendNextEntry,
    stop() {
      isStopped = true;
      clearTimeout(retryTimeout);
      unsubscribe();
    },
  };
}
