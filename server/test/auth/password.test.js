import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../support/accounts.js';
import { createUser, GUEST } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function postCredentials(email, password) {
  return server.request(GUEST, 'POST', '/v1/auth/password', { email, password });
}

function postWrongPasswords(email, count) {
  return Promise.all(Array.from({ length: count }, () => postCredentials(email, 'wrong')));
}

test('the right password returns a token for that user', async () => {
  const user = await createUser(server, { password: PASSWORD });

  const { body } = await postCredentials(user.email, PASSWORD);

  const profile = await server.request(body, 'GET', '/v1/me');
  assert.deepEqual([body.user.id, profile.body.id], [user.id, user.id]);
});

test('email is compared without case or outer spaces', async () => {
  const user = await createUser(server, { password: PASSWORD });

  const response = await postCredentials(` ${user.email.toUpperCase()} `, PASSWORD);

  assert.equal(response.statusCode, 200);
});

test('a wrong password and an unknown email get the same 401', async () => {
  const user = await createUser(server, { password: PASSWORD });

  const wrongPassword = await postCredentials(user.email, 'wrong');
  const unknownEmail = await postCredentials('unregistered@example.org', 'wrong');

  assert.equal(wrongPassword.statusCode, 401);
  assert.deepEqual(unknownEmail.body, wrongPassword.body);
});

test('of 20 simultaneous wrong passwords, 5 are checked', async () => {
  const user = await createUser(server, { password: PASSWORD });

  const responses = await postWrongPasswords(user.email, 20);

  assert.equal(responses.filter(({ statusCode }) => statusCode === 401).length, 5);
});

test('5 failures lock out the right password for 15 minutes', async () => {
  const user = await createUser(server, { password: PASSWORD });
  await postWrongPasswords(user.email, 5);

  const response = await postCredentials(user.email, PASSWORD);

  assert.deepEqual([response.statusCode, response.headers['retry-after']], [429, '900']);
});

test('the lock ends after 15 minutes', async () => {
  const user = await createUser(server, { password: PASSWORD });
  await postWrongPasswords(user.email, 6);

  server.clock.setTime('2027-03-01T18:15:00Z');

  assert.equal((await postCredentials(user.email, PASSWORD)).statusCode, 200);
});
