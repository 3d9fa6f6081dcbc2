import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createCalendarFixture, createUser, fetchBody, getProfile } from '../support/fixtures.js';
import { listTitles } from '../support/notificationFixtures.js';
import { createAdmin } from '../support/officeFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const admin = await createAdmin(server);

async function isQueued(calendarId) {
  const { items } = await fetchBody(server, admin, 'GET', '/v1/admin/calendars-without-advisor');
  return items.some(({ id }) => id === calendarId);
}

function appointAdvisor(calendarId, email) {
  return server.request(admin, 'POST', `/v1/admin/calendars/${calendarId}/advisors`, { email });
}

function markDeleted(user) {
  return server.pool.query('update users set deleted_at = now() where id = $1', [user.id]);
}

function runGrantAdmin(email) {
  const scriptPath = path.join(import.meta.dirname, '../../src/commands/grantAdmin.js');
  const env = { ...process.env, DATABASE_URL: server.config.DATABASE_URL };
  return promisify(execFile)(process.execPath, [scriptPath, email], { env });
}

test('a calendar is queued once the account of its last advisor is deleted', async () => {
  const { calendarId, advisor } = await createCalendarFixture(server);

  await markDeleted(advisor);

  assert.equal(await isQueued(calendarId), true);
});

test('appointing an advisor takes a calendar off the queue', async () => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  await markDeleted(advisor);

  await appointAdvisor(calendarId, (await createUser(server)).email);

  assert.equal(await isQueued(calendarId), false);
});

test('an admin can appoint a second advisor', async () => {
  const { calendarId } = await createCalendarFixture(server);
  const adult = await createUser(server);

  await appointAdvisor(calendarId, adult.email);

  assert.equal((await getProfile(server, adult)).memberships[0].isAdvisor, true);
});

test('an appointed advisor is notified once', async () => {
  const { calendarId } = await createCalendarFixture(server);
  const adult = await createUser(server);

  await appointAdvisor(calendarId, adult.email);
  await appointAdvisor(calendarId, adult.email);

  assert.deepEqual(await listTitles(server, adult), ['You’re now an advisor']);
});

test('an email without an account cannot be appointed', async () => {
  const { calendarId } = await createCalendarFixture(server);

  const { body } = await appointAdvisor(calendarId, 'unregistered@example.org');

  assert.equal(body.code, 'UNKNOWN_ACCOUNT');
});

test('grant-admin makes the account with that email an admin', async () => {
  const user = await createUser(server);

  await runGrantAdmin(user.email.toUpperCase());

  assert.equal((await getProfile(server, user)).isAdmin, true);
});

test('grant-admin fails for an email without an account', async () => {
  await assert.rejects(runGrantAdmin('unregistered@example.org'), {
    code: 1,
    stderr: /No account has the email unregistered@example\.org/,
  });
});
