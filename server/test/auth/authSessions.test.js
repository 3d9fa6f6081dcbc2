import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeJwt } from 'jose';
import { createTokenSigner } from '../../src/modules/authSessions/tokenSigner.js';
import { getProfileStatus, PASSWORD, postAuth } from '../support/accounts.js';
import { createUser, fetchBody } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('a token fails as soon as its device signs out', async () => {
  const user = await createUser(server);

  await server.request(user, 'POST', '/v1/auth/sign-out');

  assert.equal(await getProfileStatus(server, user), 401);
});

test('simultaneous requests each get the user of their own token', async () => {
  const users = await Promise.all([createUser(server), createUser(server), createUser(server)]);
  const [first, signedOut, second] = users;
  await server.request(signedOut, 'POST', '/v1/auth/sign-out');

  const responses = await Promise.all(
    [second, signedOut, first, second].map((user) => server.request(user, 'GET', '/v1/me')),
  );

  assert.deepEqual(
    responses.map(({ body }) => body.id ?? body.code),
    [second.id, 'UNAUTHENTICATED', first.id, second.id],
  );
});

test('a token signed with another secret is rejected', async () => {
  const user = await createUser(server);
  const otherSigner = createTokenSigner('another secret');

  const token = otherSigner.signToken('authSession', decodeJwt(user.token));

  assert.equal(await getProfileStatus(server, { token }), 401);
});

test('an auth session expires after 180 idle days', async () => {
  const user = await createUser(server);

  server.clock.setTime('2027-08-29T18:00:00Z');

  assert.equal(await getProfileStatus(server, user), 401);
});

test('use restarts the idle timeout', async () => {
  const user = await createUser(server);
  server.clock.setTime('2027-08-01T00:00:00Z');
  await getProfileStatus(server, user);

  server.clock.setTime('2027-12-01T00:00:00Z');

  assert.equal(await getProfileStatus(server, user), 200);
});

async function createUserWithTablet() {
  const user = await createUser(server, { password: PASSWORD });
  const credentials = { email: user.email, password: PASSWORD, deviceName: 'iPad Air' };
  const { token } = (await postAuth(server, 'password', credentials)).body;
  return { user, tablet: { token, url: `/v1/me/auth-sessions/${decodeJwt(token).sid}` } };
}

test('the device list names the other devices', async () => {
  const { user } = await createUserWithTablet();

  const { items } = await fetchBody(server, user, 'GET', '/v1/me/auth-sessions');

  assert.deepEqual(
    items.filter((item) => !item.isCurrent).map((item) => item.deviceName),
    ['iPad Air'],
  );
});

test('a user signs out one of their devices', async () => {
  const { user, tablet } = await createUserWithTablet();

  await fetchBody(server, user, 'DELETE', tablet.url);

  assert.equal(await getProfileStatus(server, tablet), 401);
});

test('a user signs out all their other devices', async () => {
  const { user, tablet } = await createUserWithTablet();

  await fetchBody(server, user, 'DELETE', '/v1/me/auth-sessions');

  assert.deepEqual(
    [await getProfileStatus(server, user), await getProfileStatus(server, tablet)],
    [200, 401],
  );
});

test('another user’s device responds 404 and stays signed in', async () => {
  const { tablet } = await createUserWithTablet();

  const response = await server.request(await createUser(server), 'DELETE', tablet.url);

  assert.deepEqual([response.statusCode, await getProfileStatus(server, tablet)], [404, 200]);
});
