import { createApiServer } from '../src/app.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createPool } from '../src/database/pool.js';
import { startWorker } from '../src/jobs/runner.js';
import { seedEmptyDatabase } from './demo/seed.js';

/** Migrates the database, then runs the API and the worker in this process. */
export async function startDevServer({ config, adapters, hasDemoData = true }) {
  const pool = createPool(config);
  await migrateDatabase(pool);
  if (hasDemoData) await seedEmptyDatabase(pool, adapters);

  const app = await createApiServer({ config, pool, adapters });
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  const worker = await startWorker({ config, pool, adapters, logger: app.log });

  async function stopServer() {
    await app.close();
    await worker.stop();
    await pool.end();
  }
  return { app, config, pool, adapters, url, stop: stopServer };
}
