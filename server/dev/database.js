import pg from 'pg';

const UNDEFINED_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl, sql) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE_CODE) throw error;
    const sql = `create database ${getQuotedDatabaseName(databaseUrl)}`;
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
  }
}

export async function dropDatabase(databaseUrl) {
  const sql = `drop database if exists ${getQuotedDatabaseName(databaseUrl)} with (force)`;
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}
