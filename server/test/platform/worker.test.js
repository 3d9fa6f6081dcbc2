import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { createPool } from '../../src/database/pool.js';
import { recoverAbandonedJobs } from '../../src/jobs/heartbeat.js';
import { startWorker } from '../../src/jobs/runner.js';
import { createLogger } from '../../src/lib/logger.js';
import { enqueueAccountNotice } from '../../src/modules/accountNotices/service.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createUser } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
const context = { ...server, logger: createLogger({ LOG_LEVEL: 'silent' }) };

afterEach(() => server.pool.query('delete from graphile_worker._private_jobs'));

function enqueueNotice(email) {
  return enqueueAccountNotice(server.pool, { email, type: 'passwordChanged' });
}

/** Returns the id of a job in a state that only a worker can produce. */
async function createJob(assignmentSql) {
  await enqueueNotice('maya@example.org');
  const { rows } = await server.pool.query(
    `update graphile_worker._private_jobs set ${assignmentSql} returning id`,
  );
  return rows[0].id;
}

function createLockedJob(lockAge) {
  return createJob(`locked_by = 'other-worker', locked_at = now() - interval '${lockAge}'`);
}

async function listLockHolders() {
  const { rows } = await server.pool.query('select locked_by from graphile_worker.jobs');
  return rows.map((row) => row.locked_by);
}

test('a job that is locked for over 30 seconds without a heartbeat is unlocked', async () => {
  await createLockedJob('31 seconds');

  await recoverAbandonedJobs(context, []);

  assert.deepEqual(await listLockHolders(), [null]);
});

test('a job that was just claimed stays locked', async () => {
  await createLockedJob('0 seconds');

  await recoverAbandonedJobs(context, []);

  assert.deepEqual(await listLockHolders(), ['other-worker']);
});

test('a long job stays locked while its worker reports it', async () => {
  const jobId = await createLockedJob('1 hour');
  await recoverAbandonedJobs(context, [jobId]);

  await recoverAbandonedJobs(context, []);

  assert.deepEqual(await listLockHolders(), ['other-worker']);
});

test('a worker that starts during a database outage runs jobs afterwards', async (t) => {
  const proxy = await startDatabaseProxy(server.config.DATABASE_URL);
  const pool = createPool({ ...server.config, DATABASE_URL: proxy.url });
  const logError = t.mock.method(context.logger, 'error');
  const { messages } = server.adapters.mailSender;
  await enqueueNotice('maya@example.org');
  proxy.stop();
  const worker = await startWorker({ ...context, pool });
  t.after(async () => {
    await worker.stop();
    await pool.end();
    proxy.stop();
  });
  await waitUntil('the worker reports the outage', () => logError.mock.callCount() > 0);

  await proxy.restart();

  await waitUntil('a mail is sent', () => messages.length > 0);
  assert.equal(messages[0].to, 'maya@example.org');
});

test('a job that failed every attempt is pruned', async () => {
  await createJob('attempts = max_attempts');

  await server.runJob('pruneFailedJobs');

  assert.deepEqual(await listLockHolders(), []);
});

test('a job with an attempt left is not pruned', async () => {
  await createJob('attempts = max_attempts - 1');

  await server.runJob('pruneFailedJobs');

  assert.deepEqual(await listLockHolders(), [null]);
});

test('an auth session is pruned once it has been idle for 180 days', async () => {
  await createUser(server);
  server.clock.setTime('2027-03-03T18:00:00Z');
  const recentUser = await createUser(server);
  server.clock.setTime('2027-08-29T18:00:00Z');

  await server.runJob('deleteExpiredAuthRecords');

  const { rows } = await server.pool.query('select user_id as id from auth_sessions');
  assert.deepEqual(rows, [{ id: recentUser.id }]);
});
