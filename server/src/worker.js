import { createProductionAdapters } from './adapters/index.js';
import { parseConfig } from './config.js';
import { createPool } from './database/pool.js';
import { startWorker } from './jobs/runner.js';
import { createLogger } from './lib/logger.js';
import { registerShutdownHandler } from './lib/shutdown.js';

const QUERY_TIMEOUT_MS = 60_000;

const config = parseConfig(process.env);
const pool = createPool(config, { queryTimeoutMs: QUERY_TIMEOUT_MS });
const adapters = createProductionAdapters(config);
const logger = createLogger(config);

// graphile-worker does not await the query that records a job's result, so a lost connection would
// end the process. The job stays locked until its heartbeat times out, and then runs again.
process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

const worker = await startWorker({ config, pool, adapters, logger });

registerShutdownHandler(async () => {
  await worker.stop();
  await pool.end();
});
