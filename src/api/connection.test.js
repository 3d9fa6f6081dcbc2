import { createConnection, selectIsOffline } from './connection';

const API_URL = 'https://api.example.org';

function createTestConnection() {
  const fetch = jest.fn(async () => new Response('{}'));
  const connection = createConnection({
    apiUrl: API_URL,
    fetch,
    subscribeToConnectivity: () => () => {},
  });
  return {
    fetch,
    connection,
    sendRead: () => connection.sendRequest(new Request(`${API_URL}/v1/me`)),
    isOffline: () => selectIsOffline(connection.store.getState()),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow read counts as offline until it ends, whatever other reads do', async () => {
  const { fetch, sendRead, isOffline } = createTestConnection();
  let resolveResponse;
  fetch.mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  const slowRead = sendRead();

  jest.advanceTimersByTime(4000);
  await sendRead();
  expect(isOffline()).toBe(true);

  resolveResponse(new Response('{}'));
  await slowRead;
  expect(isOffline()).toBe(false);
});

test.each([
  [503, true],
  [404, false],
])('after the status %d, offline is %s', async (status, expected) => {
  const { fetch, sendRead, isOffline } = createTestConnection();
  fetch.mockResolvedValueOnce(new Response('', { status }));

  await sendRead();

  expect(isOffline()).toBe(expected);
});

test('a health check notices that the server is back', async () => {
  const { fetch, connection, sendRead } = createTestConnection();
  const onReconnect = jest.fn();
  connection.subscribeToReconnect(onReconnect);
  connection.startMonitoring();
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  await expect(sendRead()).rejects.toMatchObject({ code: 'NETWORK_ERROR' });

  await jest.advanceTimersByTimeAsync(5000);

  expect(onReconnect).toHaveBeenCalledTimes(1);
});

test('a response corrects a stale report that there is no network', async () => {
  const { connection, sendRead, isOffline } = createTestConnection();
  connection.store.setState({ hasNetwork: false });

  await sendRead();

  expect(isOffline()).toBe(false);
});

test('a response to a request from before the loss of the network changes nothing', async () => {
  const { connection, sendRead, isOffline } = createTestConnection();
  const read = sendRead();
  connection.store.setState({ hasNetwork: false });

  await read;

  expect(isOffline()).toBe(true);
});
