import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fetchBody, GUEST } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await startTestServer({
  APPLE_TEAM_ID: 'A1B2C3D4E5',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
});

test('the iOS association file names the app and its paths', async () => {
  const { applinks } = await fetchBody(
    server,
    GUEST,
    'GET',
    '/.well-known/apple-app-site-association',
  );

  assert.deepEqual(applinks.details, [
    {
      appIDs: ['A1B2C3D4E5.org.trestle.app'],
      components: [
        { '/': '/occurrences/*' },
        { '/': '/calendars/*' },
        { '/': '/invite/*' },
        { '/': '/sign-in/link*' },
      ],
    },
  ]);
});

test('the Android association file names the app and its certificates', async () => {
  const [{ target }] = await fetchBody(server, GUEST, 'GET', '/.well-known/assetlinks.json');

  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'org.trestle.app',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});
