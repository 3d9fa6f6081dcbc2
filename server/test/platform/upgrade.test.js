import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createAuthSession } from '../../src/modules/authSessions/service.js';
import { getProfile, GUEST, listOccurrences } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const RELEASED_MIGRATION_COUNT = 16;
const RELEASED_ROWS_URL = new URL('releasedDatabases/1.0.0.sql', import.meta.url);

async function restoreReleasedDatabase(pool) {
  await migrateDatabase(pool, RELEASED_MIGRATION_COUNT);
  await pool.query(await readFile(RELEASED_ROWS_URL, 'utf8'));
}

const server = await startTestServer({}, restoreReleasedDatabase);

async function signInStoredUser(displayName) {
  const { app, pool, clock } = server;
  const { rows } = await pool.query('select id from users where display_name = $1', [displayName]);
  const authSession = { userId: rows[0].id, now: clock.getTime() };
  return { token: await createAuthSession(pool, app.tokenSigner, authSession) };
}

async function listTitles(user, query) {
  return (await listOccurrences(server, user, query)).map(({ title }) => title);
}

test('a member of release 1.0.0 still sees every occurrence', async () => {
  const titles = await listTitles(await signInStoredUser('Max Member'));

  assert.deepEqual(titles, ['Stated Meeting', 'Stated Meeting', 'Pool Party']);
});

test('a members-only event of release 1.0.0 stays hidden from a guest', async () => {
  const { followedCalendarIds } = await getProfile(server, await signInStoredUser('Max Member'));

  const titles = await listTitles(GUEST, { calendarIds: followedCalendarIds });

  assert.deepEqual(titles, ['Stated Meeting', 'Stated Meeting']);
});

test('an occurrence of release 1.0.0 keeps its RSVP and bookmark', async () => {
  const member = await signInStoredUser('Max Member');

  const [{ goingCount, rsvps, isBookmarked }] = await listOccurrences(server, member);

  assert.deepEqual([goingCount, rsvps[0].guestCount, isBookmarked], [3, 2, true]);
});

test('an advisor of release 1.0.0 keeps the role', async () => {
  const { memberships } = await getProfile(server, await signInStoredUser('Ada Advisor'));

  assert.equal(memberships[0].isAdvisor, true);
});
