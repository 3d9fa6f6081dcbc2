import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

const discardMessage = () => {};

/** Applies the job queue's schema and the pending migrations; returns the applied names. */
export async function migrateDatabase(pool, maxMigrationCount = Infinity) {
  await runMigrations({ pgPool: pool, logger: new Logger(() => discardMessage) });

  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      count: maxMigrationCount,
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: discardMessage,
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}
