import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DeliveryError } from '../../src/adapters/deliveryError.js';
import {
  changeEmail,
  createEmail,
  createPhoneUser,
  createTwoStepUser,
  getLastLink,
  getLastLinkToken,
  PASSWORD,
  postAuth,
  submitLastCode,
  submitPassword,
  verifyEmail,
  verifyPhone,
} from '../support/accounts.js';
import { createUser, fetchBody, getProfile, GUEST } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function signInWithRecoveryCode(user, code) {
  const { flowToken } = await submitPassword(server, user);
  return postAuth(server, 'code', { flowToken, code });
}

async function getTwoStepAt(user, instant) {
  server.clock.setTime(instant);
  await server.runJob('applyTwoStepResets');
  return (await getProfile(server, user)).twoStep;
}

const FIRST_STEPS = {
  'a password': (user) => submitPassword(server, user),
  'an emailed code': (user) => verifyEmail(server, user.email),
  async 'an email link'({ email }) {
    await postAuth(server, 'email', { email });
    return (await postAuth(server, 'link', { linkToken: getLastLinkToken(server, email) })).body;
  },
  async 'a platform identity'({ email }) {
    return (await postAuth(server, 'platform', { provider: 'apple', idToken: `verified:${email}` }))
      .body;
  },
};

for (const [description, completeFirstStep] of Object.entries(FIRST_STEPS)) {
  test(`${description} is followed by a texted code`, async () => {
    const user = await createTwoStepUser(server);

    const result = await completeFirstStep(user);

    assert.deepEqual(
      [result.token, result.challenge],
      [undefined, { channel: 'sms', destinationHint: user.phone.slice(-4) }],
    );
    assert.equal((await submitLastCode(server, result, user.phone)).user.id, user.id);
  });
}

test('a phone sign-in is followed by an emailed code', async () => {
  const user = await createTwoStepUser(server, { email: 'maya@example.org' });

  const result = await verifyPhone(server, user.phone);

  assert.deepEqual(result.challenge, { channel: 'email', destinationHint: 'm•••@example.org' });
  assert.equal((await submitLastCode(server, result, user.email)).user.id, user.id);
});

test('a password reset takes no password before the second step', async () => {
  const user = await createTwoStepUser(server);
  const { flowToken } = await verifyEmail(server, user.email, 'passwordReset');

  const response = await postAuth(server, 'new-password', { flowToken, password: PASSWORD });

  assert.equal(response.body.code, 'FLOW_EXPIRED');
  assert.equal((await submitLastCode(server, { flowToken }, user.phone)).step, 'newPassword');
});

test('the token of the second step opens no route as a bearer token', async () => {
  const { flowToken } = await submitPassword(server, await createTwoStepUser(server));
  const requests = Object.entries(server.app.swagger().paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) =>
      server.request(
        { token: flowToken },
        method.toUpperCase(),
        path.replace(/\{\w+\}/g, crypto.randomUUID()),
      ),
    ),
  );

  const statusCodes = (await Promise.all(requests)).map(({ statusCode }) => statusCode);

  assert.deepEqual(new Set(statusCodes), new Set([401]));
});

test('turning two-step on returns 10 codes and stores their bcrypt hashes', async () => {
  const user = await createPhoneUser(server);

  const { recoveryCodes } = await fetchBody(server, user, 'PUT', '/v1/me/two-step');

  const { rows } = await server.pool.query(
    'select code_hash from recovery_codes where user_id = $1',
    [user.id],
  );
  assert.equal(new Set(recoveryCodes.filter((code) => /^[A-Z2-9]{10}$/.test(code))).size, 10);
  assert.equal(rows.filter((row) => row.code_hash.startsWith('$2b$10$')).length, 10);
});

test('two-step requires a verified phone', async () => {
  const response = await server.request(await createUser(server), 'PUT', '/v1/me/two-step');

  assert.equal(response.body.code, 'PHONE_REQUIRED');
});

test('a recovery code ignores case, spaces and hyphens', async () => {
  const user = await createTwoStepUser(server);
  const typedCode = user.recoveryCodes[0].toLowerCase().replace(/^.{5}/, ' $& - ');

  const { body } = await signInWithRecoveryCode(user, typedCode);

  assert.equal(body.user.recoveryCodeCount, user.recoveryCodes.length - 1);
});

test('two simultaneous uses of one recovery code admit one', async () => {
  const user = await createTwoStepUser(server);
  const steps = [await submitPassword(server, user), await submitPassword(server, user)];

  const responses = await Promise.all(
    steps.map(({ flowToken }) =>
      postAuth(server, 'code', { flowToken, code: user.recoveryCodes[0] }),
    ),
  );

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 401]);
});

test('a recovery code is not accepted as the first step', async () => {
  const user = await createTwoStepUser(server);
  const { flowToken } = (await postAuth(server, 'email', { email: user.email })).body;

  const response = await postAuth(server, 'code', { flowToken, code: user.recoveryCodes[0] });

  assert.equal(response.statusCode, 401);
});

test('a recovery code works while the text gateway fails', async (t) => {
  const user = await createTwoStepUser(server);
  t.mock.method(server.adapters.smsSender, 'sendText', () =>
    Promise.reject(new DeliveryError('Timeout')),
  );

  assert.equal((await signInWithRecoveryCode(user, user.recoveryCodes[0])).statusCode, 200);
});

test('regenerating replaces the recovery codes', async () => {
  const user = await createTwoStepUser(server);

  const { recoveryCodes } = await fetchBody(server, user, 'POST', '/v1/me/recovery-codes');

  assert.equal((await signInWithRecoveryCode(user, user.recoveryCodes[0])).statusCode, 401);
  assert.equal((await signInWithRecoveryCode(user, recoveryCodes[9])).statusCode, 200);
});

test('a requested reset turns two-step off after 72 hours and no sooner', async () => {
  const user = await createTwoStepUser(server);

  const result = await verifyEmail(server, user.email, 'twoStepReset');

  assert.deepEqual(result, {
    step: 'twoStepResetScheduled',
    twoStepResetAt: '2027-03-04T18:00:00.000Z',
  });
  assert.equal(await getTwoStepAt(user, '2027-03-04T17:59:00Z'), true);
  assert.equal(await getTwoStepAt(user, '2027-03-04T18:00:00Z'), false);
});

for (const field of ['email', 'phone']) {
  test(`the link sent to the owner’s ${field} cancels a reset`, async () => {
    const user = await createTwoStepUser(server);
    await verifyEmail(server, user.email, 'twoStepReset');
    await server.runQueuedJobs();

    await server.request(GUEST, 'POST', getLastLink(server, user[field]));

    assert.equal(await getTwoStepAt(user, '2027-03-05T18:00:00Z'), true);
  });
}

test('a GET of the cancellation link cancels nothing', async () => {
  const user = await createTwoStepUser(server);
  await verifyEmail(server, user.email, 'twoStepReset');
  await server.runQueuedJobs();

  await fetchBody(server, GUEST, 'GET', getLastLink(server, user.email));

  assert.equal(await getTwoStepAt(user, '2027-03-05T18:00:00Z'), false);
});

test('changing the email cancels a reset that was requested from the old address', async () => {
  const user = await createTwoStepUser(server);
  await verifyEmail(server, user.email, 'twoStepReset');

  await changeEmail(server, user, createEmail());

  assert.equal(await getTwoStepAt(user, '2027-03-05T18:00:00Z'), true);
});

test('a signed-in device cancels a reset without a recent sign-in', async () => {
  const user = await createTwoStepUser(server);
  await verifyEmail(server, user.email, 'twoStepReset');
  server.clock.setTime('2027-03-02T18:00:00Z');

  await fetchBody(server, user, 'DELETE', '/v1/me/two-step-reset');

  assert.equal(await getTwoStepAt(user, '2027-03-05T18:00:00Z'), true);
});
