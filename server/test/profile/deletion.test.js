import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertInstallationRecord } from '../../dev/records.js';
import {
  createTwoStepUser,
  getLastLink,
  getLastLinkToken,
  getProfileStatus,
  postForm,
  verifyEmail,
} from '../support/accounts.js';
import { addDependent } from '../support/familyFixtures.js';
import {
  createCalendarFixture,
  createEventFixture,
  createUser,
  fetchBody,
  getOccurrence,
  GUEST,
} from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const deleteAccount = (user) => fetchBody(server, user, 'DELETE', '/v1/me');

async function fetchJsonText(user, url) {
  return JSON.stringify(await fetchBody(server, user, 'GET', url));
}

async function confirmOnWebPage({ email }) {
  await postForm(server, '/delete-account', { email });
  return postForm(server, '/delete-account/confirm', {
    linkToken: getLastLinkToken(server, email),
  });
}

test('a deleted account’s token fails at once', async () => {
  const user = await createUser(server);

  await deleteAccount(user);

  assert.equal(await getProfileStatus(server, user), 401);
});

test('a deleted account’s address can sign up again at once', async () => {
  const user = await createUser(server);

  await deleteAccount(user);

  assert.equal((await verifyEmail(server, user.email)).step, 'signUp');
});

test('a deleted member leaves the going count at once', async () => {
  const { advisor, member, occurrence } = await createEventFixture(server);
  await fetchBody(server, member, 'PUT', `/v1/occurrences/${occurrence.id}/rsvps/${member.id}`, {
    answer: 'going',
    guestCount: 2,
  });

  await deleteAccount(member);

  assert.equal((await getOccurrence(server, advisor, occurrence.id)).goingCount, 0);
});

for (const listName of ['members', 'offices']) {
  test(`a deleted member leaves the list of ${listName} at once`, async () => {
    const { calendarId, advisor, member } = await createCalendarFixture(server);
    await insertInstallationRecord(server.pool, {
      calendarId,
      userId: member.id,
      termStart: '2027-01-01',
      termEnd: '2027-06-30',
    });
    const url = `/v1/calendars/${calendarId}/${listName}`;
    assert.match(await fetchJsonText(advisor, url), /Max Meyer/);

    await deleteAccount(member);

    assert.doesNotMatch(await fetchJsonText(advisor, url), /Max/);
  });
}

test('the purge removes the user and keeps their events', async () => {
  const { advisor, member, occurrence } = await createEventFixture(server);
  await deleteAccount(advisor);

  await server.runQueuedJobs();

  const { rowCount } = await server.pool.query('select from users where id = $1', [advisor.id]);
  assert.equal(rowCount, 0);
  assert.equal((await getOccurrence(server, member, occurrence.id)).title, 'Pancake Breakfast');
});

test('a dependent without another guardian is purged with the account', async () => {
  const guardian = await createUser(server);
  await addDependent(server, guardian);

  await deleteAccount(guardian);
  await server.runQueuedJobs();

  assert.equal((await server.pool.query('select from users where is_dependent')).rowCount, 0);
});

test('no foreign key can block the purge', async () => {
  const { rows } = await server.pool.query(
    `select conname from pg_constraint
     where confrelid in ('users'::regclass, 'memberships'::regclass) and confdeltype in ('a', 'r')`,
  );

  assert.deepEqual(rows, []);
});

test('the web page deletes an account through its emailed link', async () => {
  const user = await createUser(server);

  const page = await confirmOnWebPage(user);

  assert.match(page.body, /Your account is deleted/);
  assert.equal(await getProfileStatus(server, user), 401);
});

test('a GET of the deletion link deletes nothing', async () => {
  const user = await createUser(server);
  await postForm(server, '/delete-account', { email: user.email });

  await fetchBody(server, GUEST, 'GET', getLastLink(server, user.email));

  assert.equal(await getProfileStatus(server, user), 200);
});

test('the web page deletes a two-step account only after its second step', async () => {
  const user = await createTwoStepUser(server);
  const [, flowToken] = (await confirmOnWebPage(user)).body.match(/name="flowToken" value="(.+?)"/);

  const refusal = await postForm(server, '/delete-account/code', { flowToken, code: 'wrong' });
  assert.match(refusal.body, /Code not accepted/);
  assert.equal(await getProfileStatus(server, user), 200);

  await postForm(server, '/delete-account/code', { flowToken, code: user.recoveryCodes[0] });
  assert.equal(await getProfileStatus(server, user), 401);
});

test('the web page returns an invalid address escaped, in its form', async () => {
  const page = await postForm(server, '/delete-account', { email: '"><b>' });

  assert.equal(page.statusCode, 400);
  assert.match(page.body, /value="&quot;&gt;&lt;b&gt;"/);
});
