import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createPhoneUser,
  createTwoStepUser,
  getLastCode,
  listMessages,
  postAuth,
  postForm,
  submitLastCode,
  submitPassword,
  verifyEmail,
  verifyPhone,
} from '../support/accounts.js';
import { fetchBody, getProfile } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const SMS_WEBHOOK_SECRET = crypto.randomUUID();
// The fake text sender opens no connection.
const server = await startTestServer({
  SMS_GATEWAY_URL: 'http://unused.invalid',
  SMS_GATEWAY_USERNAME: 'unused',
  SMS_GATEWAY_PASSWORD: 'unused',
  SMS_FROM: '+13195550100',
  SMS_WEBHOOK_SECRET,
});

const createBasicHeaders = (secret) => ({ authorization: `Basic ${btoa(`gateway:${secret}`)}` });

function postReply({ phone }, text, headers = createBasicHeaders(SMS_WEBHOOK_SECRET)) {
  return postForm(server, '/v1/webhooks/sms', { From: phone, Body: text }, headers);
}

async function getTextSettings(user) {
  const { smsOptOut, twoStep } = await getProfile(server, user);
  return { smsOptOut, twoStep };
}

async function createStoppedUser() {
  const user = await createTwoStepUser(server);
  await postReply(user, 'STOP');
  return user;
}

for (const text of [
  'STOP',
  ' stop. ',
  'Stop all',
  'Unsubscribe',
  'cancel',
  'END',
  'quit',
  'opt-out',
]) {
  test(`"${text}" sets smsOptOut and turns two-step off`, async () => {
    const user = await createTwoStepUser(server);

    await postReply(user, text);

    assert.deepEqual(await getTextSettings(user), { smsOptOut: true, twoStep: false });
  });
}

test('a reply that merely contains a keyword changes nothing', async () => {
  const user = await createTwoStepUser(server);

  await postReply(user, 'Meet at the bus stop');

  assert.deepEqual(await getTextSettings(user), { smsOptOut: false, twoStep: true });
});

for (const [description, createHeaders] of Object.entries({
  'no credentials': () => ({}),
  'a wrong secret': () => createBasicHeaders('wrong'),
  'a user’s bearer token': (user) => ({ authorization: `Bearer ${user.token}` }),
})) {
  test(`a STOP with ${description} changes nothing`, async () => {
    const user = await createTwoStepUser(server);

    const response = await postReply(user, 'STOP', createHeaders(user));

    assert.equal(response.statusCode, 401);
    assert.deepEqual(await getTextSettings(user), { smsOptOut: false, twoStep: true });
  });
}

test('a repeated STOP emails the owner once', async () => {
  const user = await createStoppedUser();

  await postReply(user, 'STOP');
  await server.runQueuedJobs();

  assert.equal(
    listMessages(server, user.email).filter(({ text }) => text.includes('You replied STOP')).length,
    1,
  );
});

test('STOP ends a code that was already texted', async () => {
  const user = await createPhoneUser(server);
  const { flowToken } = (await postAuth(server, 'phone', { phone: user.phone })).body;

  await postReply(user, 'STOP');

  const response = await postAuth(server, 'code', {
    flowToken,
    code: getLastCode(server, user.phone),
  });
  assert.equal(response.statusCode, 401);
});

test('after STOP, phone sign-in responds as usual and texts nothing', async () => {
  const { phone } = await createStoppedUser();
  const messageCount = listMessages(server, phone).length;

  const { body } = await postAuth(server, 'phone', { phone });

  assert.deepEqual([body.step, listMessages(server, phone).length], ['code', messageCount]);
});

test('after STOP, a password is followed by an emailed code', async () => {
  const user = await createStoppedUser();

  const result = await submitPassword(server, user);

  assert.equal(result.step, 'secondStep');
  assert.equal((await submitLastCode(server, result, user.email)).user.id, user.id);
});

test('after STOP, recovery codes still work', async () => {
  const user = await createStoppedUser();
  const { flowToken } = await submitPassword(server, user);

  const { body } = await postAuth(server, 'code', { flowToken, code: user.recoveryCodes[0] });

  assert.equal(body.user.id, user.id);
});

test('after STOP, an emailed code is enough', async () => {
  const user = await createStoppedUser();

  assert.equal((await verifyEmail(server, user.email)).user.needsTwoStepReview, true);
});

test('once the owner leaves two-step off, a password is enough', async () => {
  const user = await createStoppedUser();

  await fetchBody(server, user, 'DELETE', '/v1/me/two-step');

  assert.equal((await submitPassword(server, user)).user.id, user.id);
});

test('two-step cannot be turned on while texts are off', async () => {
  const response = await server.request(await createStoppedUser(), 'PUT', '/v1/me/two-step');

  assert.equal(response.body.code, 'SMS_OPTED_OUT');
});

test('START clears smsOptOut', async () => {
  const user = await createStoppedUser();

  await postReply(user, 'Start');

  assert.deepEqual(await getTextSettings(user), { smsOptOut: false, twoStep: false });
});

test('STOP and START do not let the phone alone into a two-step account', async () => {
  const user = await createStoppedUser();
  await postReply(user, 'START');

  assert.equal((await verifyPhone(server, user.phone)).step, 'secondStep');
});
