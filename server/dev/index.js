import { registerShutdownHandler } from '../src/lib/shutdown.js';
import { createDevAdapters } from './adapters.js';
import { createDevConfig } from './config.js';
import { createDatabaseIfMissing } from './database.js';
import { startDevServer } from './devServer.js';
import { testLogins } from './testLogins.js';

const config = createDevConfig();

try {
  await createDatabaseIfMissing(config.DATABASE_URL);
} catch (error) {
  const { host } = new URL(config.DATABASE_URL);
  console.error(
    `Cannot use PostgreSQL at ${host} (${error.message || error.code}). ` +
      'Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:port/database.',
  );
  process.exit(1);
}

const adapters = createDevAdapters(config, { printMessage: console.log });
const server = await startDevServer({ config, adapters });
registerShutdownHandler(server.stop);

console.log(`Trestle API: ${config.PUBLIC_URL}\nTest logins:`);
console.table(testLogins);

// `npm run dev` in the repository root starts Expo on this message.
process.send?.({ port: config.PORT });
