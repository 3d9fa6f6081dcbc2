import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiUrl) {
  // The default reachability test polls a third party; the app measures its own API instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl,
    fetch: (request, options) => fetch(request, options),
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
