import { createStore } from 'zustand';
import { ApiError } from './errors';

const SLOW_READ_MS = 4000;
const READ_TIMEOUT_MS = 20_000;
const WRITE_TIMEOUT_MS = 60_000;
const HEALTH_CHECK_INTERVAL_MS = 5000;
const UNAVAILABLE_STATUSES = [502, 503, 504];

export function selectIsOffline({ hasNetwork, isServerReachable, slowReadCount }) {
  return !hasNetwork || !isServerReachable || slowReadCount > 0;
}

/** Sends every API request, and tracks from their outcomes whether the server can be reached. */
export function createConnection(network) {
  const store = createStore(() => ({
    hasNetwork: true,
    isServerReachable: true,
    slowReadCount: 0,
  }));
  const slowReads = new Set();

  function markSlow(request) {
    slowReads.add(request);
    store.setState({ slowReadCount: slowReads.size });
  }

  function recordOutcome(request, isServerReachable) {
    slowReads.delete(request);
    store.setState({ isServerReachable, slowReadCount: slowReads.size });
  }

  async function sendRequest(request) {
    const isRead = request.method === 'GET';
    const hadNetwork = store.getState().hasNetwork;
    const controller = new AbortController();
    const abortTimeout = setTimeout(
      () => controller.abort(),
      isRead ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
    );
    const slowTimeout = isRead ? setTimeout(() => markSlow(request), SLOW_READ_MS) : undefined;

    try {
      const response = await network.fetch(request, { signal: controller.signal });
      recordOutcome(request, !UNAVAILABLE_STATUSES.includes(response.status));
      // iOS can omit the event for a network that returned while the app was suspended.
      if (!hadNetwork) store.setState({ hasNetwork: true });
      return response;
    } catch (error) {
      recordOutcome(request, false);
      throw new ApiError(0, { code: 'NETWORK_ERROR', message: error.message });
    } finally {
      clearTimeout(abortTimeout);
      clearTimeout(slowTimeout);
    }
  }

  function checkHealth() {
    const { hasNetwork, isServerReachable } = store.getState();
    if (!hasNetwork || isServerReachable) return;
    // sendRequest records the outcome in the store.
    sendRequest(new Request(`${network.apiUrl}/health`)).catch(() => {});
  }

  /** Returns the function that stops monitoring. */
  function startMonitoring() {
    const interval = setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);
    const unsubscribe = network.subscribeToConnectivity((hasNetwork) => {
      store.setState({ hasNetwork });
      checkHealth();
    });
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }

  function subscribeToReconnect(listener) {
    return store.subscribe((state, previousState) => {
      if (selectIsOffline(previousState) && !selectIsOffline(state)) listener();
    });
  }

  return { apiUrl: network.apiUrl, store, sendRequest, startMonitoring, subscribeToReconnect };
}
