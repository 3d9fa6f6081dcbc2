import { URL as NodeUrl } from 'node:url';
import { getVariant, requireApiUrl } from '../buildSettings';

// The config runs in Node, and the preset installs Expo's URL.
beforeAll(() => {
  globalThis.URL = NodeUrl;
});

test('a build without settings is the development variant', () => {
  expect(getVariant({})).toMatchObject({ applicationId: 'org.trestle.app.dev', isRelease: false });
});

test('an unknown variant is refused', () => {
  expect(() => getVariant({ APP_VARIANT: 'prod' })).toThrow('APP_VARIANT is "prod"');
});

test.each([undefined, 'trestle.example.org', 'http://example.org', 'https://example.org/api'])(
  'a release build refuses the API address %s',
  (apiUrl) => {
    expect(() => requireApiUrl({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow('expects an https origin');
  },
);

test('a release build accepts an https origin with a trailing slash', () => {
  expect(requireApiUrl({ EXPO_PUBLIC_API_URL: 'https://example.org/' }).hostname).toBe(
    'example.org',
  );
});
