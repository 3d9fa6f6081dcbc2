import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { runTransaction } from '../src/database/transaction.js';
import { lockCalendar } from '../src/modules/calendars/repository.js';
import { createCalendarFixture } from '../test/support/fixtures.js';
import { waitForBlockedQuery, waitUntil } from '../test/support/waitUntil.js';
import { APPLICATION_NAME, sendRequest } from './cluster.js';

const CRASH_ROUND_COUNT = 2;
const FAULT_INTERVAL_MS = 1500;
const OUTAGE_DURATION_MS = 10_000;

function listStatuses({ apis }, path) {
  return Promise.all(apis.map(async (api) => (await sendRequest(api, { path })).status));
}

async function waitForRecovery(cluster) {
  await waitUntil('both API processes are healthy', async () => {
    for (const service of cluster.services) service.requireRunning();
    return (await listStatuses(cluster, '/health')).every((status) => status === 200);
  });
  await setTimeout(FAULT_INTERVAL_MS);
}

async function terminateBackends({ pool }) {
  await pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [APPLICATION_NAME],
  );
}

/** Kills each process in turn, and cuts all connections at the socket and at the server. */
export async function injectCrashes(cluster) {
  for (let roundIndex = 0; roundIndex < CRASH_ROUND_COUNT; roundIndex += 1) {
    for (const service of cluster.services) {
      await waitForRecovery(cluster);
      await service.stop('SIGKILL');
      await service.start();
      cluster.databaseProxy.cutConnections();
      await waitForRecovery(cluster);
      await terminateBackends(cluster);
    }
  }
}

export async function injectOutage(cluster) {
  await waitForRecovery(cluster);
  cluster.databaseProxy.stop();
  await setTimeout(OUTAGE_DURATION_MS);

  assert.deepEqual(await listStatuses(cluster, '/health'), [503, 503]);
  assert.deepEqual(await listStatuses(cluster, '/v1/calendars'), [503, 503]);

  await cluster.databaseProxy.restart();
  await waitForRecovery(cluster);
}

/** A worker's idle LISTEN connection stays stalled, and would hold up its exit for a minute. */
export async function endStall(cluster) {
  await waitForRecovery(cluster);
  cluster.databaseProxy.cutConnections();
  await waitForRecovery(cluster);
}

export async function terminateApiDuringRequest(cluster) {
  const { pool, apis } = cluster;
  const [api] = apis;
  const { calendarId, advisor } = await createCalendarFixture(cluster);
  const body = { baseVersion: 1, name: 'Renamed Chapter' };
  const request = { user: advisor, method: 'PUT', path: `/v1/calendars/${calendarId}`, body };

  // The lock keeps the request in flight until the process has stopped accepting others.
  const { response, exitCode } = await runTransaction(pool, async (client) => {
    await lockCalendar(client, calendarId);
    const response = sendRequest(api, request);
    await waitForBlockedQuery(pool);
    const exitCode = api.stop('SIGTERM');
    await waitUntil(
      'the API refuses connections',
      async () => (await sendRequest(api, { path: '/health' })).status === null,
    );
    return { response, exitCode };
  });

  assert.equal((await response).status, 200);
  assert.equal(await exitCode, 0);
}

export async function terminateWorkers({ workers }) {
  assert.deepEqual(await Promise.all(workers.map((worker) => worker.stop('SIGTERM'))), [0, 0]);
}
