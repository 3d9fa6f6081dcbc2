import { parseDatabaseConfig } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { createPool } from '../database/pool.js';

const pool = createPool(parseDatabaseConfig(process.env));
const migrationNames = await migrateDatabase(pool);
await pool.end();

console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
