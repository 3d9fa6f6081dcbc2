export function createNetwork(apiPort) {
  return {
    // End-to-end tests set TRESTLE_API_URL, because each starts its server on a free port.
    apiUrl: window.TRESTLE_API_URL ?? `http://${window.location.hostname}:${apiPort}`,
    fetch: (request, options) => window.fetch(request, options),
    subscribeToConnectivity(listener) {
      const notifyListener = () => listener(navigator.onLine);
      const controller = new AbortController();
      window.addEventListener('online', notifyListener, { signal: controller.signal });
      window.addEventListener('offline', notifyListener, { signal: controller.signal });
      notifyListener();
      return () => controller.abort();
    },
  };
}
