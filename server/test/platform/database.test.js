import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiServer } from '../../src/app.js';
import { createPool } from '../../src/database/pool.js';
import { runTransaction } from '../../src/database/transaction.js';
import { saveRsvp } from '../../src/modules/rsvps/service.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createEventFixture, createUser } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import { waitForBlockedQuery, waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();

async function createHealthProbe(t, databaseUrl) {
  const config = { ...server.config, DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent' };
  const pool = createPool(config, { queryTimeoutMs: 2000 });
  const app = await createApiServer({ config, pool, adapters: server.adapters });
  t.after(() => pool.end());
  return async () => (await app.inject('/health')).statusCode;
}

test('a stalled connection gives 503 and is then replaced', async (t) => {
  const proxy = await startDatabaseProxy(server.config.DATABASE_URL);
  const getStatus = await createHealthProbe(t, proxy.url);
  t.after(() => proxy.stop());
  await getStatus();

  proxy.stallConnections();

  assert.deepEqual([await getStatus(), await getStatus()], [503, 200]);
});

test('a missing Unix socket gives 503', async (t) => {
  const databaseUrl = `postgres:///trestle?host=${server.config.MEDIA_DIRECTORY}`;
  const getStatus = await createHealthProbe(t, databaseUrl);

  assert.equal(await getStatus(), 503);
});

test('both transactions of a deadlock commit', async () => {
  const heldKeys = new Set();
  const lockInOrder = ([firstKey, secondKey]) =>
    runTransaction(server.pool, async (client) => {
      await client.query('select pg_advisory_xact_lock($1)', [firstKey]);
      heldKeys.add(firstKey);
      await waitUntil('both first locks are held', () => heldKeys.size === 2);
      await client.query('select pg_advisory_xact_lock($1)', [secondKey]);
      return 'committed';
    });

  const results = await Promise.all([lockInOrder([1, 2]), lockInOrder([2, 1])]);

  assert.deepEqual(results, ['committed', 'committed']);
});

test('a transaction runs again if a row that it references is deleted meanwhile', async () => {
  const { id } = await createUser(server);
  const insertSql = `insert into recovery_codes select id, 'hash' from users where id = $1`;

  const { insertion } = await runTransaction(server.pool, async (deletingClient) => {
    await deletingClient.query('delete from users where id = $1', [id]);
    const insertion = runTransaction(server.pool, (client) => client.query(insertSql, [id]));
    await waitForBlockedQuery(server.pool);
    return { insertion };
  });

  assert.equal((await insertion).rowCount, 0);
});

test('a cancellation waits for an RSVP in progress, and so includes it', async () => {
  const { advisor, member, occurrence } = await createEventFixture(server);
  const caller = { userId: member.id, now: server.clock.getTime() };
  const rsvp = { occurrenceId: occurrence.id, userId: member.id, answer: 'going', guestCount: 0 };
  const url = `/v1/occurrences/${occurrence.id}/cancel`;

  const { response } = await runTransaction(server.pool, async (client) => {
    await saveRsvp(client, caller, rsvp);
    const response = server.request(advisor, 'POST', url, { baseVersion: 1 });
    await waitForBlockedQuery(server.pool);
    return { response };
  });

  assert.equal((await response).body.goingCount, 1);
});

// No route or job deletes a calendar.
test('an index starts with a column of each foreign key to a deletable row', async () => {
  const { rows } = await server.pool.query(
    `select conname from pg_constraint
     where contype = 'f' and connamespace = 'public'::regnamespace
       and confrelid <> 'calendars'::regclass
       and not exists (select from pg_index where indrelid = conrelid and indkey[0] = any (conkey))`,
  );

  assert.deepEqual(rows, []);
});
