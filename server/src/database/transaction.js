/** Runs `callback(client)` in a transaction, and rolls back if it rejects. */
export async function runTransaction(pool, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('begin');
    const result = await callback(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // Passing an error destroys the connection instead of returning it to the pool.
    client.release(rollbackError);
  }
}
