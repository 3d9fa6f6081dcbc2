/** Waits for any other transaction that holds `key`, and holds it until this one ends. */
export async function acquireAdvisoryLock(client, key) {
  await client.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}
