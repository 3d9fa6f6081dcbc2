import assert from 'node:assert/strict';
import { text as readText } from 'node:stream/consumers';
import { test } from 'node:test';
import { exportPKCS8, generateKeyPair, jwtVerify, UnsecuredJWT } from 'jose';
import { createAppleTokenClient } from '../../src/adapters/appleTokenClient.js';
import { createEmail, postAuth, SIGN_UP_FIELDS } from '../support/accounts.js';
import { fetchBody } from '../support/fixtures.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { startTestServer } from '../support/testServer.js';

const { publicKey, privateKey } = await generateKeyPair('ES256', { extractable: true });
const server = await startTestServer({
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: (await exportPKCS8(privateKey)).replaceAll('\n', '\\n'),
});

/** Stands in for Apple, for which a code is its subject. Returns the revocation forms it gets. */
async function startAppleServer(t) {
  const revocations = [];
  const origin = await startLoopbackServer(t, async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await readText(request)));
    if (request.url === '/auth/revoke') {
      revocations.push(form);
      response.end();
    } else {
      const idToken = new UnsecuredJWT({ sub: form.code }).encode();
      response.end(JSON.stringify({ id_token: idToken, refresh_token: `refresh:${form.code}` }));
    }
  });
  server.adapters.appleTokenClient = createAppleTokenClient(server.config, origin);
  return revocations;
}

async function startSignUp(email) {
  const identity = { provider: 'apple', idToken: `verified:${email}`, authorizationCode: email };
  const { body } = await postAuth(server, 'platform', identity);
  await server.runQueuedJobs();
  return body;
}

async function signUp(email) {
  const { flowToken } = await startSignUp(email);
  return (await postAuth(server, 'sign-up', { flowToken, ...SIGN_UP_FIELDS })).body;
}

async function deleteAccount({ token }) {
  await fetchBody(server, { token }, 'DELETE', '/v1/me');
  await server.runQueuedJobs();
}

const listTokens = (revocations) => revocations.map(({ token }) => token);

test('deleting an account revokes its Apple authorization once', async (t) => {
  const revocations = await startAppleServer(t);
  const email = createEmail();

  await deleteAccount(await signUp(email));
  await server.runJob('revokeUnusedAppleAuthorizations');

  assert.deepEqual(listTokens(revocations), [`refresh:${email}`]);
});

test('a revocation is signed with the team’s key for the app’s client id', async (t) => {
  const revocations = await startAppleServer(t);

  await deleteAccount(await signUp(createEmail()));

  const { payload, protectedHeader } = await jwtVerify(revocations[0].client_secret, publicKey);
  assert.deepEqual(
    [protectedHeader.kid, payload.iss, payload.sub, payload.aud],
    ['KEY1234567', 'TEAM123456', 'org.trestle.app', 'https://appleid.apple.com'],
  );
});

test('the authorization of an account is kept', async (t) => {
  const revocations = await startAppleServer(t);
  await signUp(createEmail());

  await server.runJob('revokeUnusedAppleAuthorizations');

  assert.deepEqual(revocations, []);
});

test('the authorization of an unfinished sign-up is revoked only after it expires', async (t) => {
  const revocations = await startAppleServer(t);
  const email = createEmail();
  await startSignUp(email);

  await server.runJob('revokeUnusedAppleAuthorizations');
  assert.deepEqual(revocations, []);

  server.clock.setTime('2027-03-02T18:00:00Z');
  await server.runJob('revokeUnusedAppleAuthorizations');
  assert.deepEqual(listTokens(revocations), [`refresh:${email}`]);
});
