import NetInfo from '@react-native-community/netinfo';

/**
 * Resolves once the body has arrived, so that `signal` also ends a stalled download. On Android,
 * Expo's fetch resolves the body of an aborted request with the bytes that it has so far.
 */
async function fetchCompleteResponse(request, { signal }) {
  const response = await fetch(request, { signal });
  const { status, headers } = response;
  // React Native's Response would decode an ArrayBuffer as Latin-1.
  const isJson = headers.get('content-type')?.includes('json');
  const body = await (isJson ? response.text() : response.arrayBuffer());
  if (signal.aborted) throw new Error('Request was aborted before its body was complete');
  return new Response(status === 204 ? null : body, { status, headers });
}

export function createNetwork(apiUrl) {
  // The default reachability test polls a third party; the app measures its own API instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl: new URL(apiUrl).origin,
    fetch: fetchCompleteResponse,
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
