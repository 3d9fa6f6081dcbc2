import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDevConfig } from '../../dev/config.js';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../dev/database.js';

/** Creates an empty database beside DATABASE_URL's and a media directory, and a config for both. */
export async function createTemporaryStorage(configOverrides = {}) {
  const databaseName = `trestle_test_${crypto.randomUUID().replaceAll('-', '')}`;
  const config = createDevConfig({
    DATABASE_URL: replaceDatabaseName(createDevConfig().DATABASE_URL, databaseName),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'trestle-media-')),
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...configOverrides,
  });
  await createDatabaseIfMissing(config.DATABASE_URL);

  async function removeStorage() {
    await dropDatabase(config.DATABASE_URL);
    await rm(config.MEDIA_DIRECTORY, { recursive: true });
  }
  return { config, removeStorage };
}
