import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeJwt } from 'jose';
import { createTokenSigner } from '../../src/modules/authSessions/tokenSigner.js';
import { createUser } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function getProfileStatus(user) {
  return (await server.request(user, 'GET', '/v1/me')).statusCode;
}

test('a token fails as soon as its device signs out', async () => {
  const user = await createUser(server);

  await server.request(user, 'POST', '/v1/auth/sign-out');

  assert.equal(await getProfileStatus(user), 401);
});

test('a token signed with another secret is rejected', async () => {
  const user = await createUser(server);
  const otherSigner = await createTokenSigner('another secret');

  const token = await otherSigner.signToken('authSession', decodeJwt(user.token));

  assert.equal(await getProfileStatus({ token }), 401);
});

test('an auth session expires after 180 idle days', async () => {
  const user = await createUser(server);

  server.clock.setTime('2027-08-29T18:00:00Z');

  assert.equal(await getProfileStatus(user), 401);
});

test('use restarts the idle timeout', async () => {
  const user = await createUser(server);
  server.clock.setTime('2027-08-01T00:00:00Z');
  await getProfileStatus(user);

  server.clock.setTime('2027-12-01T00:00:00Z');

  assert.equal(await getProfileStatus(user), 200);
});
