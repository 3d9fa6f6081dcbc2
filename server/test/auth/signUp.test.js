import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createEmail,
  createPhone,
  getLastLinkToken,
  listMessages,
  PASSWORD,
  postAuth,
  SIGN_UP_FIELDS,
  submitLastCode,
  submitPassword,
  verifyEmail,
  verifyPhone,
} from '../support/accounts.js';
import { createUser, GUEST } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const CHILD_BIRTH = { birthYear: 2014, birthMonth: 3 };

async function signUp({ flowToken }, overrides) {
  return (await postAuth(server, 'sign-up', { flowToken, ...SIGN_UP_FIELDS, ...overrides })).body;
}

async function submitIdToken(idToken) {
  return (await postAuth(server, 'platform', { provider: 'google', idToken })).body;
}

async function addEmail({ flowToken }, email) {
  return (await postAuth(server, 'sign-up/email', { flowToken, email })).body;
}

async function listTablesContaining(text) {
  const tables = [];
  for (const table of ['users', 'auth_flows', 'challenges', 'auth_attempts', 'send_counts']) {
    const { rowCount } = await server.pool.query(
      `select from ${table} t where strpos(t::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) tables.push(table);
  }
  return tables;
}

test('a verified address becomes an account whose password signs in', async () => {
  const email = createEmail();

  await signUp(await verifyEmail(server, email), { password: PASSWORD });

  const { user } = await submitPassword(server, { email });
  assert.deepEqual([user.displayName, user.isAdult], ['Nora Lind', false]);
});

test('signing up by phone verifies an email next', async () => {
  const [phone, email] = [createPhone(), createEmail()];
  const codeStep = await addEmail(await verifyPhone(server, phone), email);

  const { user } = await signUp(await submitLastCode(server, codeStep, email));

  assert.deepEqual([user.email, user.phone, user.phoneVerified], [email, phone, true]);
});

test('a verified phone alone cannot create an account', async () => {
  const emailStep = await verifyPhone(server, createPhone());

  assert.equal((await signUp(emailStep)).code, 'FLOW_EXPIRED');
});

test('a new phone followed by the code of a registered email joins that account', async () => {
  const [user, phone] = [await createUser(server), createPhone()];
  const codeStep = await addEmail(await verifyPhone(server, phone), user.email);

  const result = await submitLastCode(server, codeStep, user.email);

  assert.deepEqual([result.user.id, result.user.phone], [user.id, phone]);
});

test('under 13, sign-up is refused and the address is stored nowhere', async () => {
  const email = createEmail();

  const result = await signUp(await verifyEmail(server, email), CHILD_BIRTH);

  assert.equal(result.code, 'UNDER_MINIMUM_AGE');
  assert.deepEqual(await listTablesContaining(email), []);
});

test('under 13, an earlier request for a code is discarded too', async () => {
  const email = createEmail();
  await postAuth(server, 'email', { email });

  await signUp(await verifyEmail(server, email), CHILD_BIRTH);

  assert.deepEqual(await listTablesContaining(email), []);
});

test('under 13, the number of a sign-up by phone is stored nowhere', async () => {
  const [phone, email] = [createPhone(), createEmail()];
  const codeStep = await addEmail(await verifyPhone(server, phone), email);

  await signUp(await submitLastCode(server, codeStep, email), CHILD_BIRTH);

  assert.deepEqual(await listTablesContaining(phone), []);
});

test('under 13, the identity of a sign-up by platform is stored nowhere', async () => {
  const [subject, email] = [createEmail(), createEmail()];
  const codeStep = await addEmail(await submitIdToken(`unverified:${subject}`), email);

  await signUp(await submitLastCode(server, codeStep, email), CHILD_BIRTH);

  assert.deepEqual(await listTablesContaining(subject), []);
});

test('an abandoned sign-up is deleted by the hourly job', async () => {
  const email = createEmail();
  const { flowToken } = (await postAuth(server, 'email', { email })).body;
  await postAuth(server, 'code', { flowToken, code: 'wrong' });
  server.clock.setTime('2027-03-01T19:00:00Z');

  await server.runJob('deleteExpiredAuthRecords');

  assert.deepEqual(await listTablesContaining(email), []);
});

test('sign-up requires acceptance of the terms', async () => {
  const result = await signUp(await verifyEmail(server, createEmail()), {
    hasAcceptedTerms: false,
  });

  assert.match(result.message, /^hasAcceptedTerms/);
});

test('registering another person’s address first gains nothing when its owner signs in', async () => {
  const email = createEmail();
  const attackerStep = (await postAuth(server, 'email', { email })).body;
  const earlyAttempt = await signUp(attackerStep, { password: PASSWORD });

  const ownerStep = await postAuth(server, 'link', { linkToken: getLastLinkToken(server, email) });
  const lateAttempt = await signUp(attackerStep, { password: PASSWORD });
  const owner = await signUp(ownerStep.body);

  assert.deepEqual([earlyAttempt.code, lateAttempt.code], ['FLOW_EXPIRED', 'FLOW_EXPIRED']);
  assert.equal(owner.user.hasPassword, false);
});

test('naming another person’s address after a phone code attaches no phone to their account', async () => {
  const email = createEmail();
  await addEmail(await verifyPhone(server, createPhone()), email);

  const { user } = await signUp(await verifyEmail(server, email));

  assert.doesNotMatch(listMessages(server, email)[0].text, /http/);
  assert.equal(user.phone, null);
});

test('a platform identity with a verified email joins the account with that email', async () => {
  const user = await createUser(server);

  const result = await submitIdToken(`verified:${user.email.toUpperCase()}`);

  assert.equal(result.user.id, user.id);
});

test('a platform identity with an unverified email never joins an existing account', async () => {
  const { email } = await createUser(server);
  const idToken = `unverified:${email}`;

  await submitLastCode(server, await addEmail(await submitIdToken(idToken), email), email);

  assert.equal((await submitIdToken(idToken)).step, 'email');
});

test('a platform identity signs in to the account that it created', async () => {
  const [idToken, email] = [`unverified:${createEmail()}`, createEmail()];
  const codeStep = await addEmail(await submitIdToken(idToken), email);
  const { user } = await signUp(await submitLastCode(server, codeStep, email));

  assert.equal((await submitIdToken(idToken)).user.id, user.id);
});

test('an invalid ID token is refused', async () => {
  assert.equal((await submitIdToken('forged')).code, 'INVALID_ID_TOKEN');
});

for (const [path, title] of Object.entries({
  '/terms': 'Terms of Use',
  '/privacy': 'Privacy Policy',
})) {
  test(`${path} is served to a guest`, async () => {
    assert.ok((await server.request(GUEST, 'GET', path)).body.includes(`<h1>${title}</h1>`));
  });
}

test('a sign-up that fails in the database can be repeated with the same flowToken', async () => {
  const email = createEmail();
  const flow = await verifyEmail(server, email);
  await server.pool.query(
    'alter table users add constraint injected_fault check (false) not valid',
  );
  const failure = await signUp(flow);
  await server.pool.query('alter table users drop constraint injected_fault');

  const { user } = await signUp(flow);

  assert.deepEqual([failure.code, user.email], ['INTERNAL_ERROR', email]);
});
