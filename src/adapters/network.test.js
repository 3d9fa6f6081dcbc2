import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example.org';

/** Sends a request whose JSON body is read by `readText(controller)`. */
function sendRequest(readText) {
  const controller = new AbortController();
  globalThis.fetch = async () => ({
    status: 200,
    headers: new Headers({ 'content-type': 'application/json; charset=utf-8' }),
    text: async () => readText(controller),
  });
  return createNetwork(API_URL).fetch(new Request(API_URL), { signal: controller.signal });
}

test('a trailing slash in the API address is dropped', () => {
  expect(createNetwork(`${API_URL}/`).apiUrl).toBe(API_URL);
});

test('a complete body is passed on', async () => {
  const response = await sendRequest(() => '{"name":"Job’s Daughters"}');

  expect(await response.json()).toEqual({ name: 'Job’s Daughters' });
});

test('a body that an abort truncates rejects the request', async () => {
  const response = sendRequest((controller) => {
    controller.abort();
    return '{"na';
  });

  await expect(response).rejects.toThrow('aborted');
});
