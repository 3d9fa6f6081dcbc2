import { createProductionAdapters } from './adapters/index.js';
import { createApiServer } from './app.js';
import { parseConfig } from './config.js';
import { createPool } from './database/pool.js';
import { registerShutdownHandler } from './lib/shutdown.js';

const QUERY_TIMEOUT_MS = 30_000;

const config = parseConfig(process.env);
const pool = createPool(config, { queryTimeoutMs: QUERY_TIMEOUT_MS });
const app = await createApiServer({ config, pool, adapters: createProductionAdapters(config) });

await app.listen({ host: config.HOST, port: config.PORT });

registerShutdownHandler(async () => {
  await app.close();
  await pool.end();
});
