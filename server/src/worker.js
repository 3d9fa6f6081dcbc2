import { createProductionAdapters } from './adapters/index.js';
import { parseConfig } from './config.js';
import { createPool } from './database/pool.js';
import { startWorker } from './jobs/runner.js';
import { createLogger } from './lib/logger.js';
import { registerShutdownHandler } from './lib/shutdown.js';

const config = parseConfig(process.env);
const pool = createPool(config);
const adapters = createProductionAdapters(config);
const worker = await startWorker({ config, pool, adapters, logger: createLogger(config) });

registerShutdownHandler(async () => {
  await worker.stop();
  await pool.end();
});
