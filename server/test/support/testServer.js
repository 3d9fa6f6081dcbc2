import { after, beforeEach } from 'node:test';
import { runOnce } from 'graphile-worker';
import { createDevAdapters } from '../../dev/adapters.js';
import { createApiServer } from '../../src/app.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createPool } from '../../src/database/pool.js';
import { createWorkerOptions } from '../../src/jobs/runner.js';
import { sendRequest } from './fixtures.js';
import { createTemporaryStorage } from './temporaryStorage.js';

/** Monday noon in Chicago, two weeks before daylight saving time starts. */
const INITIAL_TIME = '2027-03-01T18:00:00Z';

function createFakeClock() {
  let time = new Date(INITIAL_TIME);
  return {
    getTime: () => time,
    setTime(instant) {
      time = new Date(instant);
    },
  };
}

/**
 * Builds the real app on a fresh database, for one test file. Each test starts at INITIAL_TIME.
 * `prepareDatabase(pool)` runs before the migrations.
 */
export async function startTestServer(configOverrides, prepareDatabase) {
  const { config, removeStorage } = await createTemporaryStorage(configOverrides);
  const pool = createPool(config);
  await prepareDatabase?.(pool);
  await migrateDatabase(pool);

  const clock = createFakeClock();
  const adapters = { ...createDevAdapters(config), clock };
  const app = await createApiServer({ config, pool, adapters });
  const workerOptions = await createWorkerOptions({ config, pool, adapters, logger: app.log });

  beforeEach(() => clock.setTime(INITIAL_TIME));
  after(async () => {
    await app.close();
    await pool.end();
    await removeStorage();
  });

  return {
    app,
    config,
    pool,
    adapters,
    clock,
    request: (user, method, url, body) => sendRequest({ app }, user, method, url, body),
    runJob: (jobName, payload) => workerOptions.taskList[jobName](payload),
    runQueuedJobs: () => runOnce({ ...workerOptions, concurrency: 1 }),
  };
}
