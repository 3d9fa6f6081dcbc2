const MAX_ATTEMPT_COUNT = 3;
// A deadlock, and a foreign key whose row another transaction deleted after this one read it.
const CONCURRENCY_ERROR_CODES = ['40P01', '23503'];

async function attemptTransaction(pool, callback) {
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

/**
 * Runs `callback(client)` in a transaction, and rolls back if it rejects. After a conflict with a
 * concurrent transaction it runs again, so `callback` must have no effect outside the database.
 */
export async function runTransaction(pool, callback) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(pool, callback);
    } catch (error) {
      const isRetryable = CONCURRENCY_ERROR_CODES.includes(error.code);
      if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
