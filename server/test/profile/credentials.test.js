import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  changeEmail,
  createEmail,
  createPhoneUser,
  createTwoStepUser,
  listMessages,
  PASSWORD,
  postAuth,
  submitPassword,
  verifyEmail,
} from '../support/accounts.js';
import { createUser, fetchBody } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const NEW_PASSWORD = 'a brand new password';

const requestProfile = (user) => server.request(user, 'GET', '/v1/me');

for (const route of [
  'POST /v1/me/email-change',
  'POST /v1/me/phone-change',
  'DELETE /v1/me/phone',
  'DELETE /v1/me/platform-identities/apple',
  'PUT /v1/me/password',
  'PUT /v1/me/two-step',
  'DELETE /v1/me/two-step',
  'POST /v1/me/recovery-codes',
  'DELETE /v1/me',
]) {
  test(`${route} is refused 10 minutes after sign-in`, async () => {
    const user = await createUser(server);
    server.clock.setTime('2027-03-01T18:10:00Z');

    const { statusCode, body } = await server.request(user, ...route.split(' '));

    assert.deepEqual([statusCode, body.code], [403, 'RECENT_SIGN_IN_REQUIRED']);
  });
}

for (const [description, createAccount, isRecent] of [
  ['makes the device’s sign-in recent', createPhoneUser, true],
  ['is not enough with two-step on', createTwoStepUser, false],
]) {
  test(`entering the password again ${description}`, async () => {
    const user = await createAccount(server);
    server.clock.setTime('2027-03-02T18:00:00Z');

    await fetchBody(server, user, 'POST', '/v1/auth/password', {
      email: user.email,
      password: PASSWORD,
    });

    assert.deepEqual(await fetchBody(server, user, 'GET', '/v1/me/auth-sessions/current'), {
      hasRecentSignIn: isRecent,
    });
  });
}

test('a password change signs out the other devices only', async () => {
  const user = await createUser(server, { password: PASSWORD });
  const otherDevice = await submitPassword(server, user);

  await fetchBody(server, user, 'PUT', '/v1/me/password', { password: NEW_PASSWORD });

  assert.equal((await requestProfile(otherDevice)).statusCode, 401);
  assert.equal((await requestProfile(user)).statusCode, 200);
});

test('a password change ends a sign-in that waits at the second step', async () => {
  const user = await createTwoStepUser(server);
  const { flowToken } = await submitPassword(server, user);

  await fetchBody(server, user, 'PUT', '/v1/me/password', { password: NEW_PASSWORD });

  const response = await postAuth(server, 'code', { flowToken, code: user.recoveryCodes[0] });
  assert.equal(response.body.code, 'FLOW_EXPIRED');
});

test('a password reset replaces the password and signs out every earlier device', async () => {
  const user = await createUser(server, { password: PASSWORD });
  const { flowToken } = await verifyEmail(server, user.email, 'passwordReset');

  await postAuth(server, 'new-password', { flowToken, password: NEW_PASSWORD });

  assert.equal((await submitPassword(server, user)).code, 'INVALID_CREDENTIALS');
  assert.equal((await submitPassword(server, user, NEW_PASSWORD)).user.id, user.id);
  assert.equal((await requestProfile(user)).statusCode, 401);
});

test('an email change with a wrong code changes nothing', async () => {
  const user = await createUser(server);
  await fetchBody(server, user, 'POST', '/v1/me/email-change', { email: createEmail() });

  await server.request(user, 'POST', '/v1/me/contact-verification', { code: 'wrong' });

  assert.equal((await requestProfile(user)).body.email, user.email);
});

test('a confirmed email change applies and tells the old address', async () => {
  const [user, email] = [await createUser(server), createEmail()];

  await changeEmail(server, user, email);
  await server.runQueuedJobs();

  assert.equal((await requestProfile(user)).body.email, email);
  assert.equal(listMessages(server, user.email).at(-1).subject, 'Your Trestle email was changed');
});

test('another account’s address is refused only after its code is entered', async () => {
  const [user, otherUser] = [await createUser(server), await createUser(server)];

  assert.equal((await changeEmail(server, user, otherUser.email)).body.code, 'CONTACT_IN_USE');
});

test('a phone can be removed', async () => {
  const user = await createPhoneUser(server);

  await fetchBody(server, user, 'DELETE', '/v1/me/phone');

  assert.equal((await requestProfile(user)).body.phone, null);
});

test('a phone cannot be removed while two-step is on', async () => {
  const response = await server.request(await createTwoStepUser(server), 'DELETE', '/v1/me/phone');

  assert.equal(response.body.code, 'PHONE_REQUIRED');
});

test('a platform identity outlasts an email change until it is disconnected', async () => {
  const user = await createUser(server);
  const identity = { provider: 'google', idToken: `verified:${user.email}` };
  await postAuth(server, 'platform', identity);
  await changeEmail(server, user, createEmail());
  assert.deepEqual((await postAuth(server, 'platform', identity)).body.user.providers, ['google']);

  await fetchBody(server, user, 'DELETE', '/v1/me/platform-identities/google');

  assert.equal((await postAuth(server, 'platform', identity)).body.step, 'signUp');
});
