import { writeFileSync } from 'node:fs';
import { createApiServer } from '../src/app.js';
import { parseConfig } from '../src/config.js';

// Registering routes reads the config and uses neither the pool nor an adapter.
const config = parseConfig({
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'http://localhost',
  JWT_SECRET: crypto.randomUUID(),
  MEDIA_DIRECTORY: 'unused',
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'unused@example.org',
  LOG_LEVEL: 'silent',
});
const app = await createApiServer({ config, pool: {}, adapters: {} });
await app.ready();

const outputUrl = new URL('../openapi.json', import.meta.url);
writeFileSync(outputUrl, `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
