import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DeliveryError } from '../../src/adapters/deliveryError.js';
import { createApiServer } from '../../src/app.js';
import {
  createEmail,
  createPhone,
  createPhoneUser,
  getLastCode,
  getLastLink,
  getLastLinkToken,
  listMessages,
  PASSWORD,
  postAuth,
  submitPassword,
  verifyEmail,
  verifyPhone,
} from '../support/accounts.js';
import { createUser, GUEST, sendRequest } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function requestEmailCode(email) {
  const { flowToken } = (await postAuth(server, 'email', { email })).body;
  return {
    flowToken,
    code: getLastCode(server, email),
    linkToken: getLastLinkToken(server, email),
  };
}

function repeatRequest(count, sendOne) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendOne(index)));
}

function postWrongCodes({ flowToken }, count) {
  return repeatRequest(count, () => postAuth(server, 'code', { flowToken, code: 'wrong' }));
}

const countStatus = (responses, status) =>
  responses.filter(({ statusCode }) => statusCode === status).length;

/** Returns another API instance on the same database. */
async function createSecondServer(t, { config, adapters }) {
  const app = await createApiServer({
    config: { ...server.config, ...config },
    adapters: { ...server.adapters, ...adapters },
    pool: server.pool,
  });
  t.after(() => app.close());
  return { app };
}

test('an emailed code signs in', async () => {
  const user = await createUser(server);

  assert.equal((await verifyEmail(server, user.email)).user.id, user.id);
});

test('a texted code signs in', async () => {
  const user = await createPhoneUser(server);

  assert.equal((await verifyPhone(server, user.phone)).user.id, user.id);
});

test('of two simultaneous uses of a code, one succeeds', async () => {
  const challenge = await requestEmailCode(createEmail());

  const responses = await repeatRequest(2, () => postAuth(server, 'code', challenge));

  assert.equal(countStatus(responses, 200), 1);
});

test('a GET of an email link leaves it usable', async () => {
  const user = await createUser(server);
  const { linkToken } = await requestEmailCode(user.email);

  const page = await server.request(GUEST, 'GET', getLastLink(server, user.email));

  assert.ok(page.body.includes(`trestle://sign-in/link?token=${linkToken}`));
  assert.equal((await postAuth(server, 'link', { linkToken })).body.user.id, user.id);
});

test('a link works once', async () => {
  const { linkToken } = await requestEmailCode(createEmail());
  await postAuth(server, 'link', { linkToken });

  assert.equal((await postAuth(server, 'link', { linkToken })).body.code, 'LINK_EXPIRED');
});

test('a link opened under another account is refused and stays usable', async () => {
  const { linkToken } = await requestEmailCode(createEmail());

  const refusal = await server.request(await createUser(server), 'POST', '/v1/auth/link', {
    linkToken,
  });

  assert.equal(refusal.body.code, 'OTHER_ACCOUNT_SIGNED_IN');
  assert.equal((await postAuth(server, 'link', { linkToken })).statusCode, 200);
});

test('a code and its link expire after 10 minutes', async () => {
  const challenge = await requestEmailCode(createEmail());

  server.clock.setTime('2027-03-01T18:10:00Z');

  assert.equal((await postAuth(server, 'code', challenge)).body.code, 'CODE_NOT_ACCEPTED');
  assert.equal((await postAuth(server, 'link', challenge)).body.code, 'LINK_EXPIRED');
});

test('a registered and an unregistered address get the same response', async () => {
  const email = createEmail();
  const unregistered = await postAuth(server, 'email', { email });
  await createUser(server, { email });

  const registered = await postAuth(server, 'email', { email });

  assert.deepEqual({ ...registered.body, flowToken: '' }, { ...unregistered.body, flowToken: '' });
});

test('50 simultaneous wrong codes get 5 attempts', async () => {
  const responses = await postWrongCodes(await requestEmailCode(createEmail()), 50);

  assert.deepEqual([countStatus(responses, 401), countStatus(responses, 429)], [5, 45]);
});

test('requesting a new code does not end the lock', async () => {
  const email = createEmail();
  await postWrongCodes(await requestEmailCode(email), 5);

  const { body } = await postAuth(server, 'code', await requestEmailCode(email));

  assert.deepEqual([body.code, body.details], ['SIGN_IN_LOCKED', { retryAfterSeconds: 900 }]);
});

test('a resent code works once the 15-minute lock is over', async () => {
  const email = createEmail();
  const { flowToken } = await requestEmailCode(email);
  await postWrongCodes({ flowToken }, 5);
  server.clock.setTime('2027-03-01T18:15:00Z');

  await postAuth(server, 'resend', { flowToken });

  const response = await postAuth(server, 'code', { flowToken, code: getLastCode(server, email) });
  assert.equal(response.statusCode, 200);
});

test('a code that is resent after 25 minutes still works 9 minutes later', async () => {
  const email = createEmail();
  const { flowToken } = await requestEmailCode(email);
  server.clock.setTime('2027-03-01T18:25:00Z');
  await postAuth(server, 'resend', { flowToken });

  server.clock.setTime('2027-03-01T18:34:00Z');

  const response = await postAuth(server, 'code', { flowToken, code: getLastCode(server, email) });
  assert.equal(response.statusCode, 200);
});

test('a lock on codes leaves the password and signed-in devices working', async () => {
  const user = await createUser(server, { password: PASSWORD });

  await postWrongCodes(await requestEmailCode(user.email), 6);

  assert.equal((await submitPassword(server, user)).user.id, user.id);
  assert.equal((await server.request(user, 'GET', '/v1/me')).statusCode, 200);
});

for (const phone of ['(515) 555-0142', '515.555.0142', ' 1 515 555 0142 ', '+1 515-555-0142']) {
  test(`phone "${phone}" is texted in E.164`, async () => {
    const { statusCode } = await postAuth(server, 'phone', { phone });

    assert.deepEqual(
      [statusCode, server.adapters.smsSender.messages.at(-1).to],
      [200, '+15155550142'],
    );
  });
}

for (const [description, phone, expectedCode] of [
  ['premium', '900 555 0142', 'UNSUPPORTED_PHONE'],
  ['Canadian', '+1 613 555 0142', 'UNSUPPORTED_PHONE'],
  ['British', '+44 20 7946 0958', 'UNSUPPORTED_PHONE'],
  ['short', '555-0142', 'INVALID_PHONE'],
]) {
  test(`a ${description} number responds ${expectedCode}`, async () => {
    assert.equal((await postAuth(server, 'phone', { phone })).body.code, expectedCode);
  });
}

for (const [field, createDestination] of Object.entries({
  email: createEmail,
  phone: createPhone,
})) {
  test(`two API instances together send 5 codes to one ${field} in 15 minutes`, async (t) => {
    const servers = [server, await createSecondServer(t, {})];
    const destination = createDestination();

    await repeatRequest(12, (index) =>
      postAuth(servers[index % 2], field, { [field]: destination }),
    );

    assert.equal(listMessages(server, destination).length, 5);
  });
}

test('one address gets 15 codes in a day', async () => {
  const email = createEmail();

  for (const hour of [18, 19, 20, 21]) {
    server.clock.setTime(`2027-03-01T${hour}:00:00Z`);
    await repeatRequest(5, () => postAuth(server, 'email', { email }));
  }

  assert.equal(listMessages(server, email).length, 15);
});

test('DAILY_SMS_CODE_LIMIT caps the texts to all numbers', async (t) => {
  const limitedServer = await createSecondServer(t, { config: { DAILY_SMS_CODE_LIMIT: 2 } });
  server.clock.setTime('2027-03-05T18:00:00Z');

  const responses = await repeatRequest(4, () =>
    postAuth(limitedServer, 'phone', { phone: createPhone() }),
  );

  assert.equal(countStatus(responses, 200), 2);
});

test('a refused text responds DELIVERY_FAILED', async (t) => {
  t.mock.method(server.adapters.smsSender, 'sendText', () =>
    Promise.reject(new DeliveryError('Refused')),
  );

  const { statusCode, body } = await postAuth(server, 'phone', { phone: createPhone() });

  assert.deepEqual([statusCode, body.code], [424, 'DELIVERY_FAILED']);
});

test('without a gateway, texts are neither offered nor accepted', async (t) => {
  const mailOnlyServer = await createSecondServer(t, { adapters: { smsSender: null } });

  const methods = await sendRequest(mailOnlyServer, GUEST, 'GET', '/v1/auth/methods');
  const attempt = await postAuth(mailOnlyServer, 'phone', { phone: createPhone() });

  assert.deepEqual([methods.body.hasTexts, attempt.body.code], [false, 'METHOD_UNAVAILABLE']);
});
